import { createPkpass } from '@/test/support/walletFiles';

import { expect, test } from './support/test';

test('a shared Wallet pass is saved with its code, and leaves as the same file', async ({
  app,
  device,
}) => {
  const buffer = Buffer.from(createPkpass());
  await device.shareFiles([{ name: 'Trip.pkpass', mimeType: 'application/zip', buffer }]);
  await expect(app.getByTestId('page-tile')).toHaveCount(1);
  await app.saveDraft('Lisbon');
  await expect(app.getByRole('tab', /^Codes/)).toContainText('1');

  await app.tap('Share original');
  const file = await device.receiveSharedFile(() => app.tapInSheet('Share'));

  expect(file.name).toBe('Lisbon.pkpass');
  expect(file.buffer.equals(buffer)).toBe(true);
});
