import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useOptionalUser } from '../data/session';
import type { StackParams } from '../navigation/params';
import { usePorts } from '../ports/Ports';
import { useColors } from '../ui/theme/useColors';
import { AuthNavigator } from './AuthNavigator';
import { DeepLinkOpener } from './DeepLinkOpener';
import { MainNavigator } from './MainNavigator';
import { NotificationCleanup } from './NotificationCleanup';

export function RootNavigator(): ReactNode {
  const { splashScreen } = usePorts();
  const { background } = useColors();
  const user = useOptionalUser();
  const navigation = useNavigationContainerRef<StackParams>();
  const [isMainNavigatorReady, setIsMainNavigatorReady] = useState(false);

  function handleStateChange(): void {
    setIsMainNavigatorReady(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  }

  function handleReady(): void {
    handleStateChange();
    splashScreen.hide();
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onReady={handleReady}
      onStateChange={handleStateChange}
    >
      {user && user.roles.length > 0 ? <MainNavigator /> : <AuthNavigator isSignedIn={user !== undefined} />}
      {isMainNavigatorReady && <DeepLinkOpener navigation={navigation} />}
      {!user && <NotificationCleanup />}
    </NavigationContainer>
  );
}
