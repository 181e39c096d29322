import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import MirrorIcon from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { LocalMedia } from '../../call/localMedia';
import type { Control } from './CallControl';

/** Returns the controls that the lobby and the call share, and whether the other party's picture is mirrored. */
export function useDeviceControls(media: LocalMedia): { controls: Control[]; isMirrored: boolean } {
  const { isMicrophoneOn, isCameraOn, isMusicMode } = useStore(media.store);
  const [isMirrored, setIsMirrored] = useState(false);
  const controls: Control[] = [
    {
      icon: isMicrophoneOn ? Mic : MicOff,
      label: 'Mute',
      toggledLabel: isMicrophoneOn ? undefined : 'Muted',
      onPress: media.toggleMicrophone,
    },
    {
      icon: isCameraOn ? Video : VideoOff,
      label: 'Camera',
      toggledLabel: isCameraOn ? undefined : 'Cam off',
      onPress: media.toggleCamera,
    },
    { icon: SwitchCamera, label: 'Flip', onPress: media.flipCamera },
    {
      icon: MirrorIcon,
      label: 'Mirror',
      toggledLabel: isMirrored ? 'Mirrored' : undefined,
      onPress: () => setIsMirrored(!isMirrored),
    },
    {
      icon: Music,
      label: 'Music',
      toggledLabel: isMusicMode ? 'Music on' : undefined,
      onPress: media.toggleMusicMode,
    },
  ];
  return { controls, isMirrored };
}
