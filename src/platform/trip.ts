export interface TripNotice {
  /** The name of the notification channel in the system settings. */
  channelName: string;
  title: string;
  body: string;
}

/** Keeps the app running while the screen is off. Android shows `notice` as an ongoing notification. */
export interface TripBackgroundService {
  /** Call it in the foreground, with the location permission. A later call updates the notice. */
  show(notice: TripNotice): Promise<void>;
  stop(): Promise<void>;
}

export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}

export interface TripAdapters {
  tripBackgroundService: TripBackgroundService;
  screenWakeLock: ScreenWakeLock;
}
