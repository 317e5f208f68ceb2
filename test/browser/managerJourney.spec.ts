import type { Page } from '@playwright/test';
import { chooseFile, pressButton, type PreviewWindow } from './support/evidence';
import { expect, test } from './support/fixtures';
import { createSubcontractorCsv } from './support/subcontractorRegister';

test.use({ viewport: { width: 1194, height: 834 } });

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const openGrid = (page: Page) => page.getByRole('radio', { name: 'Grid' }).click();

function getShareSheet(page: Page) {
  return page.evaluate(() => {
    const { sharedTexts, sharedFiles } = (window as PreviewWindow).lanyardServices.shareSheet;
    const files = sharedFiles.map(({ fileName, bytes }) => ({
      fileName,
      text: new TextDecoder().decode(bytes),
    }));
    return { texts: sharedTexts, files };
  });
}

test('a manager tracks 60 subcontractors from import to audit', async ({ page, openApp }) => {
  test.slow();
  await openApp();
  await page.addLocatorHandler(page.getByRole('button', { name: 'Not now' }), (button) =>
    button.click(),
  );

  await test.step('imports the register and buys Pro', async () => {
    await pressButton(page, 'Import a spreadsheet');
    await chooseFile(page, /^Choose a file/, {
      name: 'Subcontractor register.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(createSubcontractorCsv()),
    });
    await pressButton(page, 'Expiry dates');
    await pressButton(page, /^Import \d+ credentials/);
    await pressButton(page, 'Start free trial');
    await pressButton(page, /^Import \d+ credentials/);
    await expect(page.getByText('Import finished')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('builds a template from the imported titles, and corrects a category', async () => {
    await openTab(page, 'Templates');
    await pressButton(page, /^From your credentials/);
    await page.getByLabel('Name', { exact: true }).fill('Subcontractors');
    await pressButton(page, /^Master Subcontract/);
    await pressButton(page, 'Other');
    await pressButton(page, 'Done');
    await pressButton(page, 'Save template');
  });

  await test.step('applies it, and gets a placeholder for each gap only', async () => {
    await pressButton(page, 'Apply to holders');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Preview changes');
    await expect(page.getByText('33 added as Missing')).toBeVisible();
    await expect(page.getByText(/56 will take the template’s category/)).toBeVisible();
    await pressButton(page, 'Apply to 60 holders');
    await openTab(page, 'Holders');
    await expect(page.getByText('60 holders · 480 credentials')).toBeVisible();
  });

  await test.step('requests the documents of a holder who is not ready', async () => {
    await openGrid(page);
    await pressButton(page, 'Only with problems');
    await pressButton(page, /^Alder Concrete.*problem/);
    await pressButton(page, 'Request documents');
    expect((await getShareSheet(page)).texts[0]).toContain('- General Liability (not on file)');
    await pressButton(page, 'Back');
    await pressButton(page, 'Only with problems');
  });

  await test.step('exports the report and the register', async () => {
    await pressButton(page, 'Export');
    await pressButton(page, 'Export PDF report');
    await pressButton(page, 'Make another export');
    await page.getByRole('radio', { name: /^CSV register/ }).click();
    await pressButton(page, 'Export CSV register');
    await expect(page.getByText('Your CSV register is ready')).toBeVisible();
    const [report, register] = (await getShareSheet(page)).files;
    expect(report?.fileName).toMatch(/2027-01-10\.pdf$/);
    expect(register?.text.trim().split('\r\n')).toHaveLength(481);
    await pressButton(page, 'Back');
  });

  await test.step('keeps the records when the subscription expires', async () => {
    await page.evaluate(() =>
      (window as PreviewWindow).lanyardServices.billing.emitStoreEvent(false),
    );
    await expect(page.getByText('60 holders · 480 credentials')).toBeVisible();
    await expect(page.getByText('You are on the free plan')).toBeVisible();
    await openTab(page, 'Templates');
    await expect(page.getByText('Read-only without Pro')).toBeVisible();
  });

  await test.step('subscribes again and returns to the grid', async () => {
    await openTab(page, 'Holders');
    await openGrid(page);
    await pressButton(page, 'Subscribe');
    await expect(page.getByText(/of 60 holders are ready/)).toBeVisible();
  });
});
