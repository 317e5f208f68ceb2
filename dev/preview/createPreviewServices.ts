import type { CalendarDate } from '../../src/domain/date/types';
import { createFakeAppLifecycle, type FakeAppLifecycle } from '../appLifecycle.fake';
import { createFakeClock, type FakeClock } from '../clock.fake';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { fakeDateTimePickers } from '../dateTimePickers.fake';
import { createPreviewFilePicker } from './filePicker';
import {
  createPreviewClipboard,
  createPreviewDocumentViewer,
  createPreviewPdfRenderer,
  createPreviewShareSheet,
} from './output';
import { createMemoryStorage, loadPersistentStorage } from './storage';

interface PreviewOptions {
  /** Keeps records and files across reloads. */
  isPersistent: boolean;
  /** Starts the clock at 08:00 local time on this date, in place of the real time. */
  currentDate?: CalendarDate | null;
}

function createPreviewClock(currentDate: PreviewOptions['currentDate']): FakeClock {
  return createFakeClock({
    now: currentDate ? `${currentDate}T08:00:00` : Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    isTicking: true,
  });
}

function createPreviewAppLifecycle(): FakeAppLifecycle {
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    appLifecycle.emit(document.hidden ? 'background' : 'active'),
  );
  return appLifecycle;
}

/** Returns the fakes, connected to the browser's storage, file dialog, downloads and tabs. */
export async function createPreviewServices(options: PreviewOptions): Promise<FakeServices> {
  const { fileStore, keyValueStore } = options.isPersistent
    ? await loadPersistentStorage()
    : createMemoryStorage();
  return createFakeServices({
    appLifecycle: createPreviewAppLifecycle(),
    clipboard: createPreviewClipboard(),
    clock: createPreviewClock(options.currentDate),
    createId: () => crypto.randomUUID(),
    dateTimePickers: fakeDateTimePickers,
    documentViewer: createPreviewDocumentViewer(fileStore),
    filePicker: createPreviewFilePicker(fileStore),
    fileStore,
    keyValueStore,
    pdfRenderer: createPreviewPdfRenderer(fileStore),
    shareSheet: createPreviewShareSheet(fileStore),
  });
}
