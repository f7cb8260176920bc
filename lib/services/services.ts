import type { AppLifecycle } from './appLifecycle';
import type { AppSwitcherCover, Authenticator } from './appLock';
import type { CameraPermission, DocumentScanner } from './camera';
import type { Clock } from './clock';
import type { CodeDetector } from './codeDetector';
import type { DiagnosticsSink } from './diagnosticsSink';
import type { FileStore } from './fileStore';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ImageProcessor } from './imageProcessor';
import type { Logger } from './logger';
import type { PdfRenderer } from './pdfRenderer';
import type { FilePicker, PhotoPicker } from './pickers';
import type { ScreenBrightness } from './screenBrightness';
import type { SettingsStore } from './settingsStore';
import type { Clipboard, LinkOpener, ShareReceiver, ShareSheet } from './sharing';
import type { SqlDriver } from './sqlDriver';
import type { TextRecognizer } from './textRecognizer';
import type { WatchLink } from './watchLink';

/** Every device capability that the app uses. An entry point creates them and passes them in. */
export interface Services {
  appLifecycle: AppLifecycle;
  appSwitcherCover: AppSwitcherCover;
  authenticator: Authenticator;
  cameraPermission: CameraPermission;
  clipboard: Clipboard;
  clock: Clock;
  codeDetector: CodeDetector;
  diagnosticsSink: DiagnosticsSink;
  documentScanner: DocumentScanner;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imageProcessor: ImageProcessor;
  linkOpener: LinkOpener;
  logger: Logger;
  pdfRenderer: PdfRenderer;
  photoPicker: PhotoPicker;
  screenBrightness: ScreenBrightness;
  settingsStore: SettingsStore;
  shareReceiver: ShareReceiver;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
  textRecognizer: TextRecognizer;
  watchLink: WatchLink;
}
