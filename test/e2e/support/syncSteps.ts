import { expect } from '@playwright/test';

import type { App } from './app';

/** From Detail: has `app` send the preselection, and waits until it is back on Detail. */
export async function sendPreselection(app: App) {
  await app.tap('Sync to Watch');
  await app.tap('Send');
  await expect(app.getByRole('button', 'Edit Pages')).toBeVisible();
}
