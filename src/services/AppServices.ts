import type { Backend } from './backend';
import type { BillingService } from './billing';
import type { ClipboardService } from './clipboard';
import type { ConnectivityService } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { KeepAwakeService } from './keepAwake';
import type { LocationService } from './location';
import type { MapComponents } from './map';
import type { NotificationService } from './notifications';
import type { SharingService } from './sharing';

export interface Clock {
  getTimeMs(): number;
}

export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  languageCodes: string[];
  uses24HourClock: boolean;
}

/** Everything that the app takes from the platform. Each entry point builds one and hands it to `App`. */
export interface AppServices {
  backend: Backend;
  billing: BillingService;
  clipboard: ClipboardService;
  clock: Clock;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  DateTimePicker: DateTimePickerComponent;
  files: FileService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  locale: DeviceLocale;
  location: LocationService;
  map: MapComponents;
  notifications: NotificationService;
  sharing: SharingService;
}
