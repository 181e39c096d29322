// SCAFFOLD
import type { VideoCall } from '../../src/ports/VideoCall';

export function createFakeVideoCall(): VideoCall {
  return {};
}
