import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import {
  encodeUpsert,
  SAMPLE_PAGE,
  sendManifest,
  sendRemove,
  sendUpsert,
} from './support/phoneMessages';
import { describeStoreScenarios } from './support/storeScenarios';
import { createSwiftWatch } from './support/swiftWatch';
import { createTypeScriptWatch } from './support/typeScriptWatch';

describeStoreScenarios(createSwiftWatch);

it.each([
  ['a page', 0],
  ['the content', 1],
  ['the index', 2],
])('keeps only the previous revision when killed while writing %s', async (_name, writeIndex) => {
  const watch = createSwiftWatch();
  await sendUpsert(watch, 'lease', 1, { text: 'Old' });
  const bytes = encodeUpsert('lease', 2, { text: 'New', pages: [SAMPLE_PAGE] });

  await watch.restartAfterKill(
    watch.receiveFile(bytes, { itemId: 'lease', revision: 2 }, writeIndex),
  );

  expect(await watch.listShownItems()).toMatchObject([{ text: 'Old' }]);
  expect(fs.readdirSync(path.join(watch.storeDirectory, 'items'))).toHaveLength(1);
});

it('replies to any sequence of messages as the TypeScript store does', async () => {
  const itemIds = ['lease', 'ticket', 'manual'];
  const itemId = fc.constantFrom(...itemIds);
  const revision = fc.integer({ min: 1, max: 12 });
  const step = fc.oneof(
    fc.tuple(fc.constant(sendUpsert), itemId, revision),
    fc.tuple(fc.constant(sendRemove), itemId, revision),
    fc.tuple(fc.constant(sendManifest), fc.subarray(itemIds), revision),
  );

  async function recordReplies(watch, steps) {
    const replies = [];
    for (const [send, subject, stepRevision] of steps) {
      replies.push(await send(watch, subject, stepRevision), await watch.getInventory());
    }
    return replies;
  }

  const swiftWatch = createSwiftWatch();
  const property = fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
    swiftWatch.erase();

    const replies = await recordReplies(swiftWatch, steps);

    expect(replies).toEqual(await recordReplies(createTypeScriptWatch(), steps));
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
