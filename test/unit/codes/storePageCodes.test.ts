import { listPageCodes } from '@/lib/features/codes/codeRows';
import { mergePageCodes, storePageCodes } from '@/lib/features/codes/storePageCodes';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

function createCode(format, value, y = 0.1) {
  const bounds = { x: 0.1, y, width: 0.3, height: 0.05 };
  const payloadBase64 = btoa(value);
  return { format, value, payloadBase64, symbologyIdentifier: null, isUrl: false, bounds };
}

async function rescanPage(writeCodes, storedCodes, foundCodes) {
  const dependencies = await createTestDependencies();
  const { database, idGenerator } = dependencies;
  const { pages } = await seedDocument(dependencies, { pages: [{ codes: storedCodes }] });
  const oldCodes = await listPageCodes(database, pages[0].id);

  await database.runTransaction((transaction) =>
    writeCodes(transaction, idGenerator, pages[0], foundCodes),
  );
  return { oldCodes, newCodes: await listPageCodes(database, pages[0].id) };
}

it('keeps the id of a code whose value is corrected', async () => {
  const { oldCodes, newCodes } = await rescanPage(
    mergePageCodes,
    [createCode('code39', 'LAB0C!17')],
    [createCode('code39', 'LAB/PC/A17')],
  );

  expect(newCodes).toMatchObject([{ id: oldCodes[0].id, value: 'LAB/PC/A17' }]);
});

it('does not assign the id of an unchanged code to an adjacent new one', async () => {
  const { oldCodes, newCodes } = await rescanPage(
    mergePageCodes,
    [createCode('code39', 'LOWER', 0.16)],
    [createCode('code39', 'UPPER', 0.1), createCode('code39', 'LOWER', 0.16)],
  );

  expect(newCodes).toMatchObject([{ id: oldCodes[0].id, value: 'LOWER' }, { value: 'UPPER' }]);
});

it.each([
  ['keeps', mergePageCodes, ['OLD', 'NEW']],
  ['deletes', storePageCodes, ['NEW']],
])('%s a code that is not found again (%p)', async (_verb, writeCodes, expectedValues) => {
  const { newCodes } = await rescanPage(
    writeCodes,
    [createCode('code39', 'OLD', 0.1)],
    [createCode('code39', 'NEW', 0.8)],
  );

  expect(newCodes.map((code) => code.value)).toEqual(expectedValues);
});

it.each(['typed', 'imported'])('keeps a code of origin %s that is not found', async (origin) => {
  const { oldCodes, newCodes } = await rescanPage(
    storePageCodes,
    [{ ...createCode('code39', 'CARD'), origin }],
    [],
  );

  expect(newCodes).toEqual(oldCodes);
});

it('takes only the bounds from a read of an imported code in another character set', async () => {
  const importedCode = { ...createCode('qr', 'Ã©'), origin: 'imported' };
  const read = { ...createCode('qr', 'Ã©', 0.7), value: 'é' };

  const { oldCodes, newCodes } = await rescanPage(storePageCodes, [importedCode], [read]);

  expect(newCodes).toEqual([{ ...oldCodes[0], bounds: read.bounds }]);
});
