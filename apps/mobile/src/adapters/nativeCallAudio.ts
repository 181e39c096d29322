import { AppState, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

export interface CallAudio {
  /** Routes audio to a headset or else the loudspeaker, and keeps the screen awake. */
  start: () => void;
  stop: () => void;
  restoreRoute: () => void;
}

/** After a phone call, the Android module still takes its route for current. Only a restart applies it again. */
function restartOnFocusGain({ eventText }: { eventText?: string }): void {
  if (eventText !== 'AUDIOFOCUS_GAIN') return;
  InCallManager.stop();
  InCallManager.start({ media: 'video' });
}

export function createNativeCallAudio(): CallAudio {
  // The iOS module sends events only to listeners that it has counted. The Android module has no such count.
  const audioEvents = new NativeEventEmitter(Platform.OS === 'ios' ? NativeModules.InCallManager : undefined);
  let subscriptions: { remove: () => void }[] = [];

  function restoreRoute(): void {
    if (subscriptions.length === 0) return;
    // Null, which the library documents but its types omit, selects a video call's default route.
    // `true` would select the loudspeaker even with a headset.
    InCallManager.setForceSpeakerphoneOn(null as never);
  }

  return {
    restoreRoute,
    start() {
      InCallManager.start({ media: 'video' });
      subscriptions = [
        audioEvents.addListener('WiredHeadset', restoreRoute),
        // A phone call or another app may have changed the route.
        AppState.addEventListener('change', (state) => state === 'active' && restoreRoute()),
      ];
      if (Platform.OS === 'android') {
        subscriptions.push(audioEvents.addListener('onAudioFocusChange', restartOnFocusGain));
      }
    },
    stop() {
      for (const subscription of subscriptions.splice(0)) subscription.remove();
      InCallManager.stop();
    },
  };
}
