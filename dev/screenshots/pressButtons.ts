import type { Page } from '@playwright/test';

/** Presses the first button that matches each of `names`, in order. A string matches as a part. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).first().click();
}
