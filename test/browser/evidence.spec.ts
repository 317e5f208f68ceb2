import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { chooseFile, type PreviewWindow } from './support/evidence';
import { expect, test } from './support/fixtures';
import { clickButton, openTab } from './support/pageActions';

async function attachPhoto(page: Page) {
  const create = { width: 1600, height: 1000, channels: 3, background: '#2150C8' } as const;
  const buffer = await sharp({ create }).jpeg().toBuffer();
  await clickButton(page, /Basic life support/);
  await clickButton(page, 'Add evidence');
  await chooseFile(page, /^Choose a photo/, { name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  await clickButton(page, 'Save evidence');
  await clickButton(page, /^card\.jpg Version 1/);
  return buffer;
}

test.beforeEach(({ openApp }) => openApp({ scenario: 'single-holder' }));

test('an attached photo is shown full screen', async ({ page }) => {
  await attachPhoto(page);
  await clickButton(page, 'View full screen');

  const image = page.getByRole('img', { name: 'card.jpg' }).locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1600);
});

test('a double tap zooms, and a drag stops at the edge of the photo', async ({ page }) => {
  await attachPhoto(page);
  await clickButton(page, 'View full screen');
  const viewport = page.getByRole('img', { name: 'card.jpg' });

  await viewport.dblclick({ delay: 30 });
  await expect(page.getByText('300%')).toBeVisible();
  await page.mouse.move(5, 400);
  for (let dragCount = 0; dragCount < 2; dragCount += 1) {
    await page.mouse.down();
    await page.mouse.move(385, 400, { steps: 10 });
    await page.mouse.up();
    await page.mouse.move(5, 400);
  }

  await expect.poll(async () => (await viewport.locator('img').boundingBox())?.x).toBeCloseTo(0, 0);
});

test('a shared photo has the attached bytes', async ({ page }) => {
  const expectedBytes = await attachPhoto(page);
  const download = page.waitForEvent('download');

  await clickButton(page, 'Share');

  expect(await readFile(await (await download).path())).toEqual(expectedBytes);
});

test('the keyboard reaches nothing beneath the app lock', async ({ page }) => {
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await page.getByText('App lock is on').waitFor();
  await page.evaluate(() =>
    (window as PreviewWindow).lanyardServices.appLifecycle.emit('background'),
  );
  await page.getByText('Lanyard is locked').waitFor();

  const focusedTexts = new Set<string>();
  for (let pressCount = 0; pressCount < 6; pressCount += 1) {
    await page.keyboard.press('Tab');
    for (const text of await page.locator(':focus').allInnerTexts()) focusedTexts.add(text);
  }

  expect(focusedTexts).toContain('Unlock');
  expect([...focusedTexts].filter((text) => !text.includes('Unlock'))).toEqual([]);
});
