import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useOptionalUser } from '../data/session';
import { usePorts } from '../ports/Ports';
import { useColors } from '../ui/theme/useColors';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export function RootNavigator(): ReactNode {
  const { splashScreen } = usePorts();
  const { background } = useColors();
  const user = useOptionalUser();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={splashScreen.hide}
    >
      {user && user.roles.length > 0 ? <MainNavigator /> : <AuthNavigator isSignedIn={user !== undefined} />}
    </NavigationContainer>
  );
}
