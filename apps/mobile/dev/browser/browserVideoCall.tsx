import { useEffect, useRef, type ReactNode } from 'react';
import type { MediaPermissions, VideoCall, VideoViewProps } from '../../src/ports/VideoCall';
import type { PeerConnection } from '../../src/ports/WebRtc';

function VideoView({ stream, isMirrored, fit = 'contain' }: VideoViewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
  }, [stream]);
  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function checkPermissions(): Promise<MediaPermissions> {
  const camera = await navigator.permissions.query({ name: 'camera' });
  const microphone = await navigator.permissions.query({ name: 'microphone' });
  return { isCameraGranted: camera.state === 'granted', isMicrophoneGranted: microphone.state === 'granted' };
}

/** A browser prompts only when a page opens the devices. */
async function requestPermissions(): Promise<MediaPermissions> {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true, video: true }));
    return { isCameraGranted: true, isMicrophoneGranted: true };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return checkPermissions();
    throw error;
  }
}

export function createBrowserVideoCall(): VideoCall {
  return {
    VideoView,
    requestPermissions,
    checkPermissions,
    openSettings: async () => window.alert('Allow the camera and microphone in the browser’s site settings.'),
    unfilteredAudioConstraints: { echoCancellation: true, noiseSuppression: false, autoGainControl: false },
    getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
    releaseStream: (stream) => stopTracks(stream as MediaStream),
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration) as PeerConnection,
    // A browser routes audio by itself, and stays awake while a video plays.
    startDeviceSession: async () => undefined,
    stopDeviceSession: async () => undefined,
  };
}
