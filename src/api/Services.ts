import type { AdGate } from './AdGate';
import type { AppLifecycle } from './AppLifecycle';
import type { Authenticator } from './Authenticator';
import type { Billing } from './Billing';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DateTimePickers } from './DateTimePickers';
import type { DocumentViewer } from './DocumentViewer';
import type { FilePicker } from './FilePicker';
import type { FileStore } from './FileStore';
import type { KeyValueStore } from './KeyValueStore';
import type { Notifier } from './Notifier';
import type { PdfRenderer } from './PdfRenderer';
import type { ShareSheet } from './ShareSheet';
import type { SplashScreen } from './SplashScreen';
import type { ZipArchive } from './ZipArchive';

/** Everything outside the app. The entry point passes an implementation to `App`. */
export interface Services {
  adGate: AdGate;
  appLifecycle: AppLifecycle;
  authenticator: Authenticator;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  dateTimePickers: DateTimePickers;
  documentViewer: DocumentViewer;
  filePicker: FilePicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  notifier: Notifier;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  zipArchive: ZipArchive;
}
