import type { Page } from '@playwright/test';
import type { FakeServices } from '../../../dev/createFakeServices';
import { clickButton } from './pageActions';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export type PreviewWindow = Window & typeof globalThis & { lanyardServices: FakeServices };

/** Presses the last match, which is the one on the topmost screen or sheet. */
/** Presses a row of the source list, and answers the browser's file dialog with `file`. */
export async function chooseFile(page: Page, sourceName: RegExp, file: ChosenFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, sourceName);
  await (await fileChooser).setFiles(file);
}
