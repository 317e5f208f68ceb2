import type { Page } from '@playwright/test';
import { clickButton } from './pageActions';

export async function chooseFile(page: Page, buttonName: string, name: string, bytes: Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(bytes) });
}
