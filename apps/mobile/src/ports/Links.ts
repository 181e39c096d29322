export interface Links {
  openUrl: (url: string) => Promise<void>;
  /** Opens the phone's share sheet. */
  shareUrl: (url: string, title: string) => Promise<void>;
  /** Returns the link that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports the links that are opened while the app runs. Returns the function that unsubscribes. */
  subscribe: (listener: (url: string) => void) => () => void;
}
