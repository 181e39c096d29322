import { expect } from '@playwright/test';
import { openTab, pressButton } from './actions.ts';

/** Runs in the page. Keeps the peer connections and sockets that the app creates, for tests to inspect. */
function recordConnections(extraConfiguration) {
  window.peerConnections = [];
  window.sockets = [];
  window.RTCPeerConnection = class extends window.RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, ...extraConfiguration });
      window.peerConnections.push(this);
    }

    setConfiguration(configuration) {
      super.setConfiguration({ ...configuration, ...extraConfiguration });
    }
  };
  window.WebSocket = class extends window.WebSocket {
    constructor(url) {
      super(url);
      window.sockets.push(this);
    }
  };
}

/** Presses Join on the user's only booking. */
export async function pressJoin(page) {
  await openTab(page, 'Bookings');
  await pressButton(page, /Salsa On2 from step one.*Confirmed/);
  await pressButton(page, 'Join lesson');
}

export async function joinFromLobby(page) {
  await page.getByRole('heading', { name: 'Camera check' }).waitFor();
  await pressButton(page, 'Join lesson');
}

export async function joinCall(page, extraConfiguration = {}) {
  await page.evaluate(recordConnections, extraConfiguration);
  await pressJoin(page);
  await joinFromLobby(page);
  await page.getByRole('button', { name: 'Leave' }).waitFor();
  return page;
}

/** Returns the statistics of `type` of the page's newest peer connection. */
export async function listStats(page, type) {
  const entries = await page.evaluate(async () => [
    ...((await window.peerConnections.at(-1)?.getStats())?.values() ?? []),
  ]);
  return entries.filter((entry) => entry.type === type);
}

async function countDecodedFrames(page) {
  return (await listStats(page, 'inbound-rtp')).find(({ kind }) => kind === 'video')?.framesDecoded ?? 0;
}

/** Passes once the page has decoded ten more frames of the other party's video. */
export async function expectVideoToPlay(page) {
  const initialCount = await countDecodedFrames(page);
  await expect.poll(() => countDecodedFrames(page), { timeout: 40_000 }).toBeGreaterThan(initialCount + 10);
}
