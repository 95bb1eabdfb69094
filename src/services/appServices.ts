import type { LocaleSettings } from '../core/locale';
import type { ApiClient } from './api/apiClient';
import type {
  AppStateMonitor,
  DocumentPicker,
  FileSharer,
  Haptics,
  LinkOpener,
  LocationProvider,
  NetworkMonitor,
  NotificationScheduler,
  PdfPrinter,
  PhotoPicker,
} from './deviceServices';
import type { NativeViews } from './nativeViews';
import type { FileStorage, KeyValueStorage, TokenStorage } from './storageServices';

export interface Clock {
  getCurrentTime: () => Date;
}

/** Everything that touches the device, the network or the clock. The entry point supplies it. */
export interface AppServices {
  apiClient: ApiClient;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  appStateMonitor: AppStateMonitor;
  notificationScheduler: NotificationScheduler;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  fileSharer: FileSharer;
  linkOpener: LinkOpener;
  haptics: Haptics;
  nativeViews: NativeViews;
  clock: Clock;
  locale: LocaleSettings;
  appVersion: string;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Writes an unexpected error to the device log. */
  logError: (error: unknown) => void;
  hideSplashScreen: () => void;
  /** Themes what the system draws: the keyboard, pickers and the window behind the app. */
  setSystemAppearance: (appearance: 'system' | 'light' | 'dark', pageColor: string) => void;
}
