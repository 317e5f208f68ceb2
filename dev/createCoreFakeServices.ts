import type { DateTimePickers } from '../src/api/DateTimePickers';
import type { Services } from '../src/api/Services';
import { createFakeAdGate, type FakeAdGate } from './adgate.fake';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './appLifecycle.fake';
import { createFakeAuthenticator, type FakeAuthenticator } from './authenticator.fake';
import { createFakeBilling, type FakeBilling } from './billing.fake';
import { createFakeClipboard, type FakeClipboard } from './clipboard.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import { createFakeIdGenerator } from './createId.fake';
import { createFakeDocumentViewer, type FakeDocumentViewer } from './documentViewer.fake';
import { createFakeFilePicker, type FakeFilePicker } from './filePicker.fake';
import { createFakeFileStore, type FakeFileStore } from './fileStore.fake';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './keyValueStore.fake';
import { createFakeNotifier, type FakeNotifier } from './notifier.fake';
import { createFakePdfRenderer, type FakePdfRenderer } from './pdfRenderer.fake';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet.fake';
import { createFakeSplashScreen, type FakeSplashScreen } from './splashScreen.fake';

export interface CoreFakeServices extends Omit<Services, 'zipArchive'> {
  adGate: FakeAdGate;
  appLifecycle: FakeAppLifecycle;
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  documentViewer: FakeDocumentViewer;
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  keyValueStore: FakeKeyValueStore;
  notifier: FakeNotifier;
  pdfRenderer: FakePdfRenderer;
  shareSheet: FakeShareSheet;
  splashScreen: FakeSplashScreen;
}

function MissingPicker(): never {
  throw new Error('Rendering a picker requires overrides.dateTimePickers.');
}

/** The default, so that this module does not import React Native. */
const MISSING_PICKERS: DateTimePickers = {
  presentation: 'inline',
  DatePicker: MissingPicker,
  TimePicker: MissingPicker,
};

/**
 * Returns every fake that runs on Hermes: all but `zipArchive`, whose library Metro cannot bundle.
 * The default fakes use `overrides.clock` and `overrides.fileStore` when they are given.
 */
export function createCoreFakeServices(overrides: Partial<CoreFakeServices>): CoreFakeServices {
  const { clock = createFakeClock(), fileStore = createFakeFileStore() } = overrides;
  return {
    adGate: createFakeAdGate(),
    appLifecycle: createFakeAppLifecycle(),
    authenticator: createFakeAuthenticator(),
    billing: createFakeBilling(clock),
    clipboard: createFakeClipboard(),
    clock,
    createId: createFakeIdGenerator(),
    dateTimePickers: MISSING_PICKERS,
    documentViewer: createFakeDocumentViewer(fileStore),
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    keyValueStore: createFakeKeyValueStore(),
    notifier: createFakeNotifier(clock),
    pdfRenderer: createFakePdfRenderer(fileStore),
    shareSheet: createFakeShareSheet(fileStore),
    splashScreen: createFakeSplashScreen(),
    ...overrides,
  };
}
