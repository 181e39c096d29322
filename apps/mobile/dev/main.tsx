// Entry point of the browser preview. sessionStorage makes each tab a device of its own.
import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { createNativeNetwork } from '../src/adapters/nativeNetwork';
import { App } from '../src/app/App';
import type { Ports } from '../src/ports/Ports';
import { createBrowserConnectivity } from './browser/browserConnectivity';
import { createBrowserLinks } from './browser/browserLinks';
import { browserLocalization } from './browser/browserLocalization';
import { createBrowserNotifications } from './browser/browserNotifications';
import { browserPhotoLibrary } from './browser/browserPhotoLibrary';
import { createBrowserVideoCall } from './browser/browserVideoCall';
import { createFakePorts } from './fakes/fakePorts';
import { createFakeSecureStorage } from './fakes/fakeStorage';

const ports: Ports = {
  ...createFakePorts(window.location.origin),
  connectivity: createBrowserConnectivity(),
  errorReporter: { report: console.error },
  links: createBrowserLinks(),
  localization: browserLocalization,
  network: createNativeNetwork(window.location.origin),
  notifications: createBrowserNotifications(),
  photoLibrary: browserPhotoLibrary,
  secureStorage: createFakeSecureStorage(window.sessionStorage),
  storage: window.sessionStorage,
  videoCall: createBrowserVideoCall(),
};

AppRegistry.registerComponent(appName, () => App);
// react-native-web takes an element where React Native takes a numeric tag.
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root') as never,
  initialProps: { ports },
});
