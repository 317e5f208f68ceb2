import type { Page } from '@playwright/test';
import type { FakeServices } from '../../../dev/createFakeServices';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export type PreviewWindow = Window & typeof globalThis & { lanyardServices: FakeServices };

/** Presses the last match, which is the one on the topmost screen or sheet. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses a row of the source list, and answers the browser's file dialog with `file`. */
export async function chooseFile(page: Page, sourceName: RegExp, file: ChosenFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, sourceName);
  await (await fileChooser).setFiles(file);
}
