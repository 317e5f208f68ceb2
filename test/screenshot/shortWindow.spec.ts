import { test } from './support/fixtures';
import { clickButton } from '../browser/support/pageActions';

// A phone in landscape, with each project's colour scheme and font size.
test.use({ viewport: { width: 844, height: 390 } });

test('first launch in a short window', async ({ page, openApp, capture }) => {
  await openApp();
  await capture('short-welcome');
  await clickButton(page, 'Restore a backup');
  await capture('short-restore');
});

test('a credential in a short window', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await capture('short-dashboard');
  await clickButton(page, /^Basic life support/);
  await capture('short-credential');
  await clickButton(page, 'Edit credential');
  await capture('short-credential-form');
  await clickButton(page, 'Close');
  await clickButton(page, 'Record renewal');
  await capture('short-renewal');
  await clickButton(page, 'Close');
  await clickButton(page, 'Planner');
  await capture('short-planner-locked');
  await clickButton(page, 'Go Pro');
  await capture('short-paywall');
});
