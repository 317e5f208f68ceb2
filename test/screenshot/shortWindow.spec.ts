import { pressButton } from '../browser/support/evidence';
import { test } from './support/fixtures';

// A phone in landscape, with each project's colour scheme and font size.
test.use({ viewport: { width: 844, height: 390 } });

test('first launch in a short window', async ({ page, openApp, capture }) => {
  await openApp();
  await capture('short-welcome');
  await pressButton(page, 'Restore a backup');
  await capture('short-restore');
});

test('a credential in a short window', async ({ page, openApp, capture }) => {
  await openApp({ scenario: 'single-holder' });
  await capture('short-dashboard');
  await pressButton(page, /^Basic life support/);
  await capture('short-credential');
  await pressButton(page, 'Edit credential');
  await capture('short-credential-form');
  await pressButton(page, 'Close');
  await pressButton(page, 'Record renewal');
  await capture('short-renewal');
  await pressButton(page, 'Close');
  await pressButton(page, 'Planner');
  await capture('short-planner-locked');
  await pressButton(page, 'Go Pro');
  await capture('short-paywall');
});
