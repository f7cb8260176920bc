import { BOARDING_PASS, createPkpass, createPkpasses } from '@/test/support/walletFiles';

import { test } from './support/test';

test.use({ isSeeded: false });

function createFile(name: string, bytes: Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

test('wallet files', async ({ app, inspect }) => {
  await app.importFiles([
    createFile('Trip.pkpasses', createPkpasses([BOARDING_PASS, '{', BOARDING_PASS])),
    createFile('Concert.pkpass', createPkpass('{')),
  ]);
  await inspect('review-wallet-passes', 'Concert.pkpass is a Wallet pass whose details');
});

test('add a code', async ({ app, inspect }) => {
  await app.tap('Import');
  await app.tap('Add a code');
  await app.tap('Save');
  await inspect('add-code-empty', 'Enter the number or text');
  await app.getByTestId('code-value-input').fill('4 006381 333932');
  await inspect('add-code-check-digit', 'The last digit doesn’t fit EAN-13');
  await app.getByTestId('code-value-input').fill('40123456789012');
  await app.tap('ITF', 'radio');
  await inspect('add-code', '4012 3456 7890 12');
  await app.tap('Save');
  await inspect('detail-typed-code', 'Remove this code');
  await app.tap('Remove this code');
  await inspect('remove-code-sheet', 'Remove this code?');
});
