import type { Page } from '@playwright/test';

/** Clicks the last match, which is the one on the topmost screen or sheet. */
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
