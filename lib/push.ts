export type PushPermission = 'granted' | 'denied' | 'undetermined';

interface PushListener {
  /** Called for a push that arrives while the app is in the foreground. `show` decides its banner. */
  onArrival: (path: unknown) => { show: boolean };
  onTap: (path: unknown) => void;
}

/** The device side of push notifications. */
export interface DevicePush {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Requires the permission `granted`. */
  getToken(): Promise<string>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribe(listener: PushListener): () => void;
  /** Dismisses delivered notifications and invalidates the token, without calling our server. */
  unregisterDevice(): Promise<void>;
}
