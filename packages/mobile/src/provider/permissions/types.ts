export interface CameraPermission {
  /** Asks, if the system still lets the app ask. `reason` is shown where the system shows one. */
  request(reason: string): Promise<'granted' | 'denied' | 'unavailable'>;
  /** Opens the app's page in the system settings. Null in a browser, which has no such link. */
  openSettings: (() => Promise<void>) | null;
}
