import type { Connectivity } from '../../src/ports/Connectivity';
import type { Network } from '../../src/ports/Network';
import { createListenerSet } from './listenerSet';

/** `stall` holds a request until `clearFaults`. `lose_response` fails it after the server has handled it. */
type FaultMode = 'fail' | 'stall' | 'lose_response';

/** A real network that can go offline and fail chosen requests. */
export interface FakeNetwork extends Network, Connectivity {
  /** Each request so far, as `METHOD /path?query`. */
  requestLines: string[];
  setOnline: (isOnline: boolean) => void;
  /** Applies `mode` to the requests whose line matches `pattern`. */
  injectFault: (pattern: RegExp, mode: FaultMode) => void;
  /** Removes every fault, and resumes the stalled requests. */
  clearFaults: () => void;
  closeSockets: () => void;
  /** Resolves once each socket that was created so far has received its first frame, or has closed. */
  waitForHandshakes: () => Promise<unknown>;
}

function waitForHandshake(socket: WebSocket): Promise<unknown> {
  return new Promise((resolve) => {
    socket.addEventListener('message', resolve);
    socket.addEventListener('close', resolve);
  });
}

export function createFakeNetwork(serverUrl: string): FakeNetwork {
  const connectivityListeners = createListenerSet<boolean>();
  const faults: { pattern: RegExp; mode: FaultMode }[] = [];
  const resumeCallbacks: (() => void)[] = [];
  const sockets: WebSocket[] = [];
  const handshakes: Promise<unknown>[] = [];
  const requestLines: string[] = [];
  let isOnline = true;

  function closeSockets(): void {
    for (const socket of sockets.splice(0)) socket.close();
  }

  const network: FakeNetwork = {
    serverUrl,
    requestLines,
    closeSockets,
    waitForHandshakes: () => Promise.all(handshakes),
    isOnline: () => isOnline,
    subscribe: connectivityListeners.subscribe,
    refresh: () => Promise.resolve(),
    setOnline(value) {
      isOnline = value;
      if (!isOnline) closeSockets();
      connectivityListeners.emit(isOnline);
    },
    injectFault(pattern, mode) {
      faults.push({ pattern, mode });
    },
    clearFaults() {
      faults.splice(0);
      for (const resumeRequest of resumeCallbacks.splice(0)) resumeRequest();
    },
    async fetch(url, init) {
      const requestLine = `${init.method} ${url.slice(serverUrl.length)}`;
      const fault = faults.find(({ pattern }) => pattern.test(requestLine));
      requestLines.push(requestLine);
      if (fault?.mode === 'stall') await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
      if (!isOnline || fault?.mode === 'fail') throw new TypeError('Network request failed');

      const response = await fetch(url, init);
      if (fault?.mode === 'lose_response') throw new TypeError('Network request failed');
      return response;
    },
    uploadFile: ({ url, headers, file }) => network.fetch(url, { method: 'POST', headers, body: file }),
    createWebSocket(url) {
      const socket = new WebSocket(url);
      sockets.push(socket);
      handshakes.push(waitForHandshake(socket));
      if (!isOnline) closeSockets();
      return socket;
    },
  };
  return network;
}
