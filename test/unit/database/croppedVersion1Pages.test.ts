import fs from 'node:fs';

import { openDatabase } from '@/lib/database/openDatabase';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';

const CROP_JSON = `'{"x":0,"y":0,"width":10,"height":10}'`;

/** Migrates a copy of the version 1 library, after `sql` has changed it. */
async function migrateLibrary(sql) {
  const { sqlDriver, logger } = await createFakeServices(
    fs.readFileSync('test/fixtures/format-1/library.db'),
  );
  await sqlDriver.execute(sql);
  return { sqlDriver, database: await openDatabase(sqlDriver, logger) };
}

it('erases the embedded text of a cropped page', async () => {
  const library = await migrateLibrary(
    `UPDATE pages SET crop_json = ${CROP_JSON}, embedded_text = 'zanzibar account'`,
  );

  await runErasure(library);

  expect(isTextInDatabase(library, 'zanzibar')).toBe(false);
});

it('deletes the codes of a cropped page whose rescan had failed', async () => {
  const { database } = await migrateLibrary(
    `UPDATE pages SET crop_json = ${CROP_JSON}, code_scan_status = 'failed'`,
  );

  expect(await database.query('SELECT id FROM codes')).toEqual([]);
});

it('keeps the codes that were found after the crop', async () => {
  const { database } = await migrateLibrary(
    `UPDATE pages SET crop_json = ${CROP_JSON}, code_scan_status = 'done'`,
  );

  expect(await database.query('SELECT id FROM codes')).not.toEqual([]);
});
