import type { Page } from '@playwright/test';
import { chooseFile, type PreviewWindow } from './support/evidence';
import { expect, test } from './support/fixtures';
import { createSubcontractorCsv } from './support/subcontractorRegister';
import { clickButton, openTab } from './support/pageActions';

test.use({ viewport: { width: 1194, height: 834 } });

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
    await clickButton(page, 'Import a spreadsheet');
    await chooseFile(page, /^Choose a file/, {
      name: 'Subcontractor register.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(createSubcontractorCsv()),
    });
    await clickButton(page, 'Expiry dates');
    await clickButton(page, /^Import \d+ credentials/);
    await clickButton(page, 'Start free trial');
    await clickButton(page, /^Import \d+ credentials/);
    await expect(page.getByText('Import finished')).toBeVisible();
    await clickButton(page, 'Back');
  });

  await test.step('builds a template from the imported titles, and corrects a category', async () => {
    await openTab(page, 'Templates');
    await clickButton(page, /^From your credentials/);
    await page.getByLabel('Name', { exact: true }).fill('Subcontractors');
    await clickButton(page, /^Master Subcontract/);
    await clickButton(page, 'Other');
    await clickButton(page, 'Done');
    await clickButton(page, 'Save template');
  });

  await test.step('applies it, and gets a placeholder for each gap only', async () => {
    await clickButton(page, 'Apply to holders');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Preview changes');
    await expect(page.getByText('33 added as Missing')).toBeVisible();
    await expect(page.getByText(/56 will take the template’s category/)).toBeVisible();
    await clickButton(page, 'Apply to 60 holders');
    await openTab(page, 'Holders');
    await expect(page.getByText('60 holders · 480 credentials')).toBeVisible();
  });

  await test.step('requests the documents of a holder who is not ready', async () => {
    await openGrid(page);
    await clickButton(page, 'Only with problems');
    await clickButton(page, /^Alder Concrete.*problem/);
    await clickButton(page, 'Request documents');
    expect((await getShareSheet(page)).texts[0]).toContain('- General Liability (not on file)');
    await clickButton(page, 'Back');
    await clickButton(page, 'Only with problems');
  });

  await test.step('exports the report and the register', async () => {
    await clickButton(page, 'Export');
    await clickButton(page, 'Export PDF report');
    await clickButton(page, 'Make another export');
    await page.getByRole('radio', { name: /^CSV register/ }).click();
    await clickButton(page, 'Export CSV register');
    await expect(page.getByText('Your CSV register is ready')).toBeVisible();
    const [report, register] = (await getShareSheet(page)).files;
    expect(report?.fileName).toMatch(/2027-01-10\.pdf$/);
    expect(register?.text.trim().split('\r\n')).toHaveLength(481);
    await clickButton(page, 'Back');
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
    await clickButton(page, 'Subscribe');
    await expect(page.getByText(/of 60 holders are ready/)).toBeVisible();
  });
});
