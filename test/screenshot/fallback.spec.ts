import { expect, test } from './support/fixtures';
import { clickButton } from '../browser/support/pageActions';

test('a screen that fails to render', async ({ page, openApp, capture, browserErrors }) => {
  await openApp({ scenario: 'single-holder' });
  await page.evaluate(`void (lanyardServices.clock.getUtcOffsetMinutes = () => {
    throw new Error('Injected render failure');
  })`);
  await clickButton(page, /^Registered nurse license/);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('error-boundary');
  expect(browserErrors.splice(0).join()).toContain('Injected render failure');
});

test('a planner whose credential lost its expiry date', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await clickButton(page, 'Search and filter');
  await page.getByRole('searchbox').fill('degree');
  await clickButton(page, /^Nursing degree/);
  await clickButton(page, 'Record renewal');
  await clickButton(page, 'Save renewal');
  await page.getByRole('button', { name: 'Planner' }).press('Enter');
  await clickButton(page, 'Undo');
  await expect(page.getByText('No renewal to plan')).toBeVisible();
  await capture('planner-no-renewal');
});

test('a credential whose holder was deleted', async ({ page, openApp, capture, isTablet }) => {
  await openApp({ scenario: 'team' });
  await clickButton(page, /^Forklift operator card/);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Go to Dana Ruiz');
  await clickButton(page, 'More actions');
  await clickButton(page, 'Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Delete/ })
    .last()
    .click();
  // A tablet selects another record instead.
  await expect(page.getByText(isTablet ? 'Holder deleted' : 'No longer here')).toBeVisible();
  await capture('deleted-record');
});

test('a filter without results', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await clickButton(page, '0 Missing');
  await page.getByRole('button', { name: 'Clear filters' }).scrollIntoViewIfNeeded();
  await capture('dashboard-empty-filter');
});
