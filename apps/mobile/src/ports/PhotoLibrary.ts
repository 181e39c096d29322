export interface PhotoLibrary {
  /** Opens the system's picker. Resolves to null if the user cancels. */
  pickPhoto: () => Promise<Blob | null>;
}
