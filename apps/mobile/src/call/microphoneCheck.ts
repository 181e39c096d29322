import type { VideoCall } from '../ports/VideoCall';
import type { MediaStream } from '../ports/WebRtc';
import { getTrack } from './localMedia';
import { getStat, readStats } from './mediaStats';
import { createNegotiator, type Negotiator } from './negotiator';
import { createTaskQueue } from './taskQueue';

interface MicrophoneCheckOptions {
  videoCall: VideoCall;
  microphone: MediaStream;
  onSound: () => void;
  reportError: (error: unknown) => void;
}

const POLL_INTERVAL_MS = 200;
const MIN_AUDIO_LEVEL = 0.01;

/**
 * Calls `onSound` whenever the microphone picks up sound. Returns the function that stops the check.
 * WebRTC measures a track only while it is being sent, so the check sends it to a second, silent connection.
 */
export function startMicrophoneCheck({
  videoCall,
  microphone,
  onSound,
  reportError,
}: MicrophoneCheckOptions): () => void {
  let isStopped = false;
  const enqueueTask = createTaskQueue((error) => !isStopped && reportError(error));
  const sender = videoCall.createPeerConnection({ iceServers: [] });
  const receiver = videoCall.createPeerConnection({ iceServers: [] });
  const offerer: Negotiator = createNegotiator(sender, (signal) =>
    enqueueTask(() => answerer.receiveSignal(signal)),
  );
  const answerer = createNegotiator(receiver, (signal) => enqueueTask(() => offerer.receiveSignal(signal)));

  async function checkAudioLevel(): Promise<void> {
    const audioLevel = getStat(await readStats(sender), 'media-source', 'audio', 'audioLevel');
    if (audioLevel >= MIN_AUDIO_LEVEL) onSound();
  }

  receiver.ontrack = ({ track }) => {
    track.enabled = false;
  };
  sender.addTrack(getTrack(microphone), microphone);
  enqueueTask(offerer.sendOffer);
  const pollTimer = setInterval(() => enqueueTask(checkAudioLevel), POLL_INTERVAL_MS);

  return () => {
    isStopped = true;
    clearInterval(pollTimer);
    sender.close();
    receiver.close();
  };
}
