// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';
import { createPromotionAdGate } from '../promotionAdGate';
import type { Services } from '../Services';
import { createAppLifecycle } from './appLifecycle';
import { createAuthenticator } from './authenticator';
import { createBilling } from './billing';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createDateTimePickers } from './dateTimePickers';
import { createDocumentViewer } from './documentViewer';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createKeyValueStore } from './keyValueStore';
import { createNotifier } from './notifier';
import { createPdfRenderer } from './pdfRenderer';
import { createShareSheet } from './shareSheet';
import { createSplashScreen } from './splashScreen';
import { createZipArchive } from './zipArchive';

function createId(): string {
  return createUuid();
}

export function createNativeServices(): Services {
  const clock = createClock();
  const fileStore = createFileStore();
  return {
    adGate: createPromotionAdGate(),
    appLifecycle: createAppLifecycle(),
    authenticator: createAuthenticator(),
    billing: createBilling(clock),
    clipboard: createClipboard(),
    clock,
    createId,
    dateTimePickers: createDateTimePickers(),
    documentViewer: createDocumentViewer(),
    filePicker: createFilePicker(fileStore, createId),
    fileStore,
    keyValueStore: createKeyValueStore(),
    notifier: createNotifier(),
    pdfRenderer: createPdfRenderer(fileStore, createId),
    shareSheet: createShareSheet(),
    splashScreen: createSplashScreen(),
    zipArchive: createZipArchive(fileStore),
  };
}
