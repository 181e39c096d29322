// SCAFFOLD
import type { VideoCall } from '../../src/ports/VideoCall';

export function createBrowserVideoCall(): VideoCall {
  return {};
}
