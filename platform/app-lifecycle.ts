export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the function that removes it. */
  addListener(listener: (isActive: boolean) => void): () => void;
}
