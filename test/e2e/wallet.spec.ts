import { createPkpass } from '@/test/support/walletFiles';

import { expect, test } from './support/test';

const PASS_BYTES = Buffer.from(createPkpass());

test.beforeEach(async ({ app, device }) => {
  await device.shareFiles([
    { name: 'Trip.pkpass', mimeType: 'application/zip', buffer: PASS_BYTES },
  ]);
  await expect(app.getByTestId('page-tile')).toHaveCount(1);
  await app.saveDraft('Lisbon');
});

test('a shared Wallet pass is saved with its code', async ({ app }) => {
  await expect(app.getByRole('tab', /^Codes/)).toContainText('1');
});

test('a saved Wallet pass is shared as the imported file', async ({ app, device }) => {
  await app.tap('Share original');

  const file = await device.receiveSharedFile(() => app.tapInSheet('Share'));

  expect(file.name).toBe('Lisbon.pkpass');
  expect(file.buffer.equals(PASS_BYTES)).toBe(true);
});
