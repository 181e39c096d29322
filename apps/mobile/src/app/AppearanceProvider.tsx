import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearance } from '../data/appearance';
import { ThemeProvider } from '../ui/theme/ThemeProvider';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const { appearance } = useAppearance();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return <ThemeProvider isDark={isDark}>{children}</ThemeProvider>;
}
