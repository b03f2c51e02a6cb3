/** The system prompt can still grant a `requestable` permission; only Settings a `blocked` one. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface AlertNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

export interface PushGateway {
  /** Starts delivery to this device, whose random UUID is `token`. */
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `requestable`. */
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: AlertNotification) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes `listener`. */
  addTapListener: (listener: (url: string) => void) => () => void;
}
