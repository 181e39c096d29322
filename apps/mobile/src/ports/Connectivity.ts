export interface Connectivity {
  isOnline: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
  /** Tests the connection again, and notifies the listeners if it changed. */
  refresh: () => Promise<void>;
}
