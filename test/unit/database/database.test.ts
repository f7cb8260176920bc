import { isStorageFullError } from '@/lib/foundation/errors/storageFull';
import { createTestDependencies } from '@/test/support/testDependencies';

const INSERT_PREFERENCE = "INSERT INTO preferences VALUES ('example', ?)";
const SELECT_PREFERENCE = "SELECT value FROM preferences WHERE key = 'example'";

it('hides the writes of a rejected transaction from a concurrent query', async () => {
  const { database } = await createTestDependencies();

  const transactionPromise = database.runTransaction(async (transaction) => {
    await transaction.run(INSERT_PREFERENCE, ['uncommitted']);
    throw new Error('Injected failure');
  });
  const queryPromise = database.query(SELECT_PREFERENCE);

  await expect(transactionPromise).rejects.toThrow('Injected failure');
  expect(await queryPromise).toEqual([]);
});

it('reports a full database as storage full', async () => {
  const { database, sqlDriver } = await createTestDependencies();
  await sqlDriver.execute('PRAGMA max_page_count = 1');

  const error = await database
    .runTransaction((transaction) => transaction.run(INSERT_PREFERENCE, ['x'.repeat(1_000_000)]))
    .catch((reason) => reason);

  expect(isStorageFullError(error)).toBe(true);
});
