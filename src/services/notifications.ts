export interface NotificationText {
  title: string;
  body: string;
}

export interface TripAlert extends NotificationText {
  /** An alert replaces an earlier or scheduled one with the same id. */
  id: string;
  /** A muted alert still shows and vibrates. */
  isMuted: boolean;
}

/** The names under which Android's settings list the app's notifications. */
export type ChannelNames = Record<'status' | 'alerts' | 'mutedAlerts', string>;

export interface NotificationService {
  /** Registers the channels and asks for permission. */
  prepare(channelNames: ChannelNames): Promise<void>;
  /** Whether the system shows the app's alerts. The user can change this in the settings at any time. */
  isPermitted(): Promise<boolean>;
  /**
   * On Android, starts or updates the foreground service that keeps location updates and timers running in the
   * background. The first call needs the location permission and the app in the foreground.
   */
  showTripStatus(status: NotificationText): Promise<void>;
  /** Stops the foreground service. */
  hideTripStatus(): Promise<void>;
  showAlert(alert: TripAlert): Promise<void>;
  /** The system shows `alert` after `delayMs`, even when the app is no longer running. */
  scheduleAlert(alert: TripAlert, delayMs: number): Promise<void>;
  cancelAlert(id: string): Promise<void>;
  /** Removes every shown and scheduled alert. */
  cancelAllAlerts(): Promise<void>;
}
