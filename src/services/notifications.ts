/** "denied" means that only the system Settings app can grant the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Shows the notification at once, also while the app is in the foreground. */
  send(notification: LocalNotification): Promise<void>;
  /**
   * Calls listener once for each tap, including the tap that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
