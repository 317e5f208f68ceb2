import { expect, test } from './support/fixtures';

test('changes the offsets and the time of a credential', async ({
  page,
  openApp,
  submitPicker,
}) => {
  await openApp({ scenario: 'team' });
  await page.getByRole('button', { name: /^Master electrician/ }).click();
  await page.getByRole('button', { name: 'Edit reminders' }).click();
  await page.getByRole('switch', { name: /^14 days before/ }).click();
  await page.getByRole('button', { name: /^Time of day/ }).click();
  await submitPicker('18:30');
  await page
    .getByRole('dialog', { name: 'Reminders' })
    .getByRole('button', { name: 'Done' })
    .click();

  await expect(page.getByRole('heading', { name: /^Reminders at 6:30\sPM/ })).toBeVisible();
  await expect(page.getByLabel('7 days before, Next · Sat, Jan 23')).toBeVisible();
});
