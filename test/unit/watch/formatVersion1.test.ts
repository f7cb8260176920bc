import fs from 'node:fs';

import { getWatchItem } from '@/lib/features/watch/watchItemRows';
import { createDependencies } from '@/lib/runtime/createDependencies';
import { createFakeServices } from '@/test/fakes/fakeServices';
import expected from '@/test/fixtures/format-1/expected.json';

const { id: itemId, documentId } = expected.watchItem;

const SELECT_ALL = `
  INSERT OR IGNORE INTO watch_item_pages SELECT id, '${itemId}' FROM pages WHERE document_id = '${documentId}';
  INSERT OR IGNORE INTO watch_item_codes SELECT id, '${itemId}' FROM codes WHERE document_id = '${documentId}';`;

const ADD_UNSELECTED_PAGE = `
  INSERT INTO pages (
    id, document_id, order_index, source_path, source_width, source_height, rotation,
    code_scan_status, ocr_status, ocr_text
  ) VALUES ('unselected', '${documentId}', 9, 'sources/page.jpg', 600, 800, 0, 'done', 'done', 'PIN');`;

/** Runs `sql` on a copy of the version 1 library, migrates it and returns its watch item. */
async function migrateItem(sql: string) {
  const services = await createFakeServices(fs.readFileSync('test/fixtures/format-1/library.db'));
  await services.sqlDriver.execute(sql);
  const { database } = await createDependencies(services);
  return getWatchItem(database, documentId);
}

it.each([
  [true, 'every page and code', SELECT_ALL],
  [false, 'an unselected page', SELECT_ALL + ADD_UNSELECTED_PAGE],
])('sets isWhole to %s for an item with %s', async (isWhole, _name, sql) => {
  expect(await migrateItem(sql)).toMatchObject({ isWhole });
});

it.each([
  [false, 'had every page and code', SELECT_ALL],
  [true, 'sent the text of an unselected page', ADD_UNSELECTED_PAGE],
  [true, 'failed', `${SELECT_ALL} UPDATE watch_items SET status = 'failed', error = 'timeout';`],
])('sets hasRemovedContent to %s for an item that %s', async (hasRemovedContent, _name, sql) => {
  expect(await migrateItem(sql)).toMatchObject({ hasRemovedContent });
});

it('counts a sent item as stored on the watch', async () => {
  expect(await migrateItem(SELECT_ALL)).toMatchObject({
    mayBeOnWatch: true,
    storedBytes: expected.watchItem.payloadBytes,
  });
});
