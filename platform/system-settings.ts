export interface SystemSettings {
  /** Opens the system page on which the user grants this app's permissions. */
  openAppSettings(): Promise<void>;
}
