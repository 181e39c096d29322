export interface Network {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
}
