import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { loadServices, ServicesContext, type Services } from '../data/services';
import { PortsContext, type Ports } from '../ports/Ports';
import { createModalQueue, ModalQueueContext } from '../ui/modalQueue';
import { AccountProvider } from './AccountProvider';
import { AppearanceProvider } from './AppearanceProvider';
import { DeepLinkProvider } from './DeepLinkProvider';
import { DeviceSync } from './DeviceSync';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

export function App({ ports }: { ports: Ports }): ReactNode {
  const [services, setServices] = useState<Services>();
  const [modalQueue] = useState(createModalQueue);
  useEffect(() => void loadServices(ports).then(setServices), [ports]);

  // The splash screen is visible until the navigator is ready.
  if (!services) return null;
  return (
    <PortsContext value={ports}>
      <ServicesContext value={services}>
        <DeviceSync />
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <AppearanceProvider>
                <DeepLinkProvider>
                  <ErrorBoundary ports={ports}>
                    <AccountProvider>
                      <ModalQueueContext value={modalQueue}>
                        <RootNavigator />
                      </ModalQueueContext>
                    </AccountProvider>
                  </ErrorBoundary>
                </DeepLinkProvider>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    </PortsContext>
  );
}
