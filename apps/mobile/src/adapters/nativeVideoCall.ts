// SCAFFOLD
import type { VideoCall } from '../ports/VideoCall';

export function createNativeVideoCall(): VideoCall {
  return {};
}
