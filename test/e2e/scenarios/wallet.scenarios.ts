import { addCodeStrings, commonStrings, importStrings, passStrings } from '@/lib/i18n/strings';
import { BOARDING_PASS, buildPass, createPkpass, createPkpasses } from '@/test/support/walletFiles';

import { createTemplatePattern } from './support/labels';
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
  await inspect(
    'review-wallet-passes',
    importStrings.formatFileFailure.invalidPass('Concert.pkpass'),
  );
});

test('add a code', async ({ app, inspect }) => {
  await app.tap(commonStrings.import);
  await app.tap(addCodeStrings.title);
  await app.tap(commonStrings.save);
  await inspect('add-code-empty', addCodeStrings.valueRequired);
  await app.getByTestId('code-value-input').fill('4 006381 333932');
  await inspect('add-code-check-digit', addCodeStrings.formatFailedCheck('EAN-13'));
  await app.getByTestId('code-value-input').fill('40123456789012');
  await app.tap('ITF', 'radio');
  await inspect('add-code', '4012 3456 7890 12');
  await app.tap(commonStrings.close);
  await inspect('add-code-discard-sheet', addCodeStrings.discardMessage);
  await app.tap(commonStrings.keepEditing);
  await app.tap(commonStrings.save);
  await inspect('detail-typed-code', addCodeStrings.removeLabel);
  await app.tap(addCodeStrings.removeLabel);
  await inspect('remove-code-sheet', addCodeStrings.removeTitle);
});

test('passes that are no longer valid', async ({ app, inspect }) => {
  const voidedPass = { ...BOARDING_PASS, voided: true };
  await app.createDocument('Flight', [createFile('flight.pkpass', createPkpass(voidedPass))]);
  await inspect('detail-pass-voided', passStrings.voided);
  await app.tap(commonStrings.back);

  const expiredPass = buildPass(
    'storeCard',
    {
      primaryFields: [{ key: 'points', label: 'Points', value: 1250 }],
      secondaryFields: [{ key: 'member', label: 'Member', value: 'Alex Rivera' }],
    },
    {
      expirationDate: '2020-06-15T12:00Z',
      backgroundColor: 'rgb(255, 255, 255)',
      barcodes: [
        { format: 'PKBarcodeFormatCode128', message: '40123456', messageEncoding: 'utf-8' },
      ],
    },
  );
  await app.createDocument('Club card', [createFile('card.pkpass', createPkpass(expiredPass))]);
  await inspect('detail-pass-expired', createTemplatePattern(passStrings.formatExpired));
});
