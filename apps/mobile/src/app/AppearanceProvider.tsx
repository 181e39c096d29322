import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../data/services';
import { ThemeProvider } from '../ui/theme/ThemeProvider';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useStore(useServices().preferenceStore, (preferences) => preferences.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return <ThemeProvider isDark={isDark}>{children}</ThemeProvider>;
}
