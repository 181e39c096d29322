import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';

export function useStackOptions(): NativeStackNavigationOptions {
  // On iOS the stack's view controllers set the status bar's style, not the StatusBar component.
  return {
    headerShown: false,
    orientation: 'portrait_up',
    statusBarStyle: useTheme().dark ? 'light' : 'dark',
  };
}
