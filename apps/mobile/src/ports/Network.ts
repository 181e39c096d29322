export interface Upload {
  url: string;
  headers: Record<string, string>;
  file: Blob;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface Network {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  uploadFile: (upload: Upload) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
}
