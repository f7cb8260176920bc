import { unzipSync } from 'fflate';

import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const PAGE_COUNT = 1600;

it('restores 1,600 dense pages from JSON entries of under 1 MB each', async () => {
  const [oldPhone, newPhone] = [await createTestDependencies(), await createTestDependencies()];
  await seedDocument(oldPhone, { pages: Array(PAGE_COUNT).fill({}) });
  await oldPhone.sqlDriver.run('UPDATE pages SET embedded_text = ?', ['Clause 12. '.repeat(2000)]);
  const bytes = await exportBackupBytes(oldPhone);
  const jsonEntries = unzipSync(bytes, { filter: ({ name }) => name.endsWith('.json') });

  await restoreBackupBytes(newPhone, bytes);

  expect(Math.max(...Object.values(jsonEntries).map(({ length }) => length))).toBeLessThan(1e6);
  expect(
    await newPhone.database.query('SELECT sum(length(embedded_text)) AS total FROM pages'),
  ).toEqual([{ total: PAGE_COUNT * 22_000 }]);
});
