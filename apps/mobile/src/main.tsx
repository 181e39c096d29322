// Entry point of the phone app.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { sentryDsn, serverUrl } from '../build-config.json';
import { keychainSecureStorage } from './adapters/keychainSecureStorage';
import { createMmkvStorage } from './adapters/mmkvStorage';
import { createNativeAppLifecycle } from './adapters/nativeAppLifecycle';
import { nativeHaptics } from './adapters/nativeHaptics';
import { nativeLinks } from './adapters/nativeLinks';
import { nativeLocalization } from './adapters/nativeLocalization';
import { createNativeNetwork } from './adapters/nativeNetwork';
import { createNativeNotifications } from './adapters/nativeNotifications';
import { nativePhotoLibrary } from './adapters/nativePhotoLibrary';
import { nativeSplashScreen } from './adapters/nativeSplashScreen';
import { createNativeVideoCall } from './adapters/nativeVideoCall';
import { createNetInfoConnectivity } from './adapters/netInfoConnectivity';
import { createSentryErrorReporter } from './adapters/sentryErrorReporter';
import { App } from './app/App';
import { registerBackgroundPushHandler } from './app/registerBackgroundPushHandler';
import type { Ports } from './ports/Ports';

const ports: Ports = {
  errorReporter: createSentryErrorReporter(sentryDsn),
  appLifecycle: createNativeAppLifecycle(),
  connectivity: createNetInfoConnectivity(serverUrl),
  haptics: nativeHaptics,
  links: nativeLinks,
  localization: nativeLocalization,
  network: createNativeNetwork(serverUrl),
  notifications: createNativeNotifications(),
  photoLibrary: nativePhotoLibrary,
  secureStorage: keychainSecureStorage,
  splashScreen: nativeSplashScreen,
  storage: createMmkvStorage(),
  videoCall: createNativeVideoCall(),
};

registerBackgroundPushHandler(ports);
AppRegistry.registerComponent(appName, () => () => <App ports={ports} />);
