import { expect, type Page } from '@playwright/test';

import { IDLE_URL } from './workerContext';

/** `keptFraction` truncates the file. `zeroedRootPage` is the name of a table or index. */
export type Damage = { keptFraction: number } | { zeroedRootPage: string };

// sqlite-wasm's pool stores each file behind a header of this size, which starts with the file's name.
const POOL_HEADER_BYTE_COUNT = 4096;

async function editPoolFile({ headerByteCount, keptFraction, zeroedRange }) {
  const root = await navigator.storage.getDirectory();
  const pool = await (await root.getDirectoryHandle('database')).getDirectoryHandle('.opaque');
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 12).text()).startsWith('/library.db\0')) continue;
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.truncate(
      headerByteCount + Math.floor((file.size - headerByteCount) * keptFraction),
    );
    if (zeroedRange) {
      const data = new Uint8Array(zeroedRange.byteCount);
      await stream.write({ type: 'write', position: headerByteCount + zeroedRange.offset, data });
    }
    await stream.close();
  }
}

/** Closes the app, applies `damage` to its database file, and reloads without awaiting the launch. */
export async function damageDatabase(page: Page, damage: Damage) {
  const zeroedRange = await page.evaluate(async (name) => {
    const { runtime } = window.preview;
    await runtime.stopBackgroundWork();
    await runtime.database.truncateLog();
    const [range] = await runtime.database.query(
      `SELECT (rootpage - 1) * page_size AS offset, page_size AS byteCount
       FROM sqlite_schema, pragma_page_size() WHERE name = ?`,
      [name],
    );
    return range;
  }, damage.zeroedRootPage ?? null);

  await page.goto(IDLE_URL);
  // The app's worker keeps the files locked until it has terminated.
  await expect(() =>
    page.evaluate(editPoolFile, {
      headerByteCount: POOL_HEADER_BYTE_COUNT,
      keptFraction: damage.keptFraction ?? 1,
      zeroedRange,
    }),
  ).toPass();
  await page.goto('/');
}
