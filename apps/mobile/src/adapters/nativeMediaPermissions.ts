import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type { MediaPermissions, VideoCall } from '../ports/VideoCall';

const IS_ANDROID = Platform.OS === 'android';
const CAMERA = IS_ANDROID ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA;
const MICROPHONE = IS_ANDROID ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
/** Android needs this for wireless earbuds. The call works without it. */
const OPTIONAL_PERMISSIONS: Permission[] = IS_ANDROID ? [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT] : [];

async function checkPermissions(): Promise<MediaPermissions> {
  const statuses = await checkMultiple([CAMERA, MICROPHONE]);
  return {
    isCameraGranted: statuses[CAMERA] === RESULTS.GRANTED,
    isMicrophoneGranted: statuses[MICROPHONE] === RESULTS.GRANTED,
  };
}

export const nativeMediaPermissions: Pick<
  VideoCall,
  'requestPermissions' | 'checkPermissions' | 'openSettings'
> = {
  checkPermissions,
  async requestPermissions() {
    await requestMultiple([CAMERA, MICROPHONE, ...OPTIONAL_PERMISSIONS]);
    return checkPermissions();
  },
  openSettings: () => openSettings('application'),
};
