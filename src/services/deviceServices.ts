import type { IsoInstant } from '../domain/dates';

export type Unsubscribe = () => void;

/** `undetermined` means that the system can still show its prompt; `denied` needs Settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface NetworkMonitor {
  /** Calls `listener` with the current state soon after subscribing, then at each change. */
  subscribeToConnection: (listener: (isConnected: boolean) => void) => Unsubscribe;
}

export interface AppStateMonitor {
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface ScheduledNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  triggerAt: IsoInstant;
  /** What a tap opens. */
  target: NotificationTarget;
}

export type NotificationTarget =
  { screen: 'job'; id: string } | { screen: 'gearItem'; id: string } | { screen: 'gearList' };

export interface NotificationScheduler {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  listScheduledNotifications: () => Promise<ScheduledNotification[]>;
  /** Rejects when `triggerAt` is in the past. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also delivers, once, the tap that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
  /** Opens Android's "Alarms & reminders" setting. Null on systems that do not have one. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export type LocationResult =
  { kind: 'located'; coordinates: Coordinates } | { kind: 'denied' } | { kind: 'unavailable' };

export interface LocationProvider {
  getPermissionStatus: () => Promise<PermissionStatus>;
  /** Asks for foreground permission if needed. Returns `unavailable` after a timeout. */
  getCurrentLocation: () => Promise<LocationResult>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { kind: 'picked'; jpegBytes: Uint8Array<ArrayBuffer> }
  | { kind: 'cancelled' }
  | { kind: 'denied' };

export interface PhotoPicker {
  /** Asks for permission if needed. The JPEG has no EXIF data and fits `MAX_PHOTO_BYTES`. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
}

export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface PdfRequest {
  /** A whole HTML document without page margins, which the printer adds. */
  html: string;
  fileName: string;
  pageWidthPt: number;
  pageHeightPt: number;
  marginPt: number;
}

export interface PdfPrinter {
  /** Writes a PDF to the cache, replacing a file of that name, and returns its URI. */
  createPdfFile: (request: PdfRequest) => Promise<string>;
  /** Opens the system preview. Also resolves when the user closes it without printing. */
  previewPdfFile: (uri: string) => Promise<void>;
}

/** The system share sheet. It does not report whether the user sent or cancelled. */
export interface FileSharer {
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface LinkOpener {
  /** Rejects when no app handles `url`, such as a `tel:` URL on a tablet. */
  openUrl: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
}

export interface Haptics {
  playSuccess: () => void;
  playWarning: () => void;
  playSelection: () => void;
}
