import { createContext, use } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Connectivity } from './Connectivity';
import type { ErrorReporter } from './ErrorReporter';
import type { Haptics } from './Haptics';
import type { Links } from './Links';
import type { Localization } from './Localization';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { PhotoLibrary } from './PhotoLibrary';
import type { SecureStorage } from './SecureStorage';
import type { SplashScreen } from './SplashScreen';
import type { Storage } from './Storage';
import type { VideoCall } from './VideoCall';

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Ports {
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
  errorReporter: ErrorReporter;
  haptics: Haptics;
  links: Links;
  localization: Localization;
  network: Network;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  secureStorage: SecureStorage;
  splashScreen: SplashScreen;
  storage: Storage;
  videoCall: VideoCall;
}

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  if (!ports) throw new Error('usePorts requires a PortsContext provider');
  return ports;
}
