import type { Ports } from '../../src/ports/Ports';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeErrorReporter } from './fakeErrorReporter';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocalization } from './fakeLocalization';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';
import { createFakeVideoCall } from './fakeVideoCall';

/** A device in Berlin that talks to the real server at `serverUrl`. */
export function createFakePorts(serverUrl: string): Ports {
  const network = createFakeNetwork(serverUrl);
  return {
    appLifecycle: createFakeAppLifecycle(),
    connectivity: network,
    errorReporter: createFakeErrorReporter(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    localization: createFakeLocalization(),
    network,
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary(),
    secureStorage: createFakeSecureStorage(createFakeStorage()),
    splashScreen: { hide: () => undefined },
    storage: createFakeStorage(),
    videoCall: createFakeVideoCall(),
  };
}
