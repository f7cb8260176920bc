import { MAX_ITEM_BYTES, MAX_TOTAL_BYTES } from '@/lib/features/watch/messages';

import {
  encodeUpsert,
  SAMPLE_CODE,
  SAMPLE_PAGE,
  sendManifest,
  sendRemove,
  sendUpsert,
  sendUpsertOfSize,
} from './phoneMessages';

const createCodeFields = (moduleMatrix) => ({ codes: [{ ...SAMPLE_CODE, moduleMatrix }] });

const MALFORMED_FILES = {
  'no bytes': Buffer.alloc(0),
  'truncated JSON': encodeUpsert('lease', 2).subarray(0, 40),
  'bytes that are not UTF-8': Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
  'an array': Buffer.from('[]'),
  'another op': encodeUpsert('lease', 2, { op: 'remove' }),
  'no title': encodeUpsert('lease', 2, { title: undefined }),
  'another item than its metadata': encodeUpsert('ticket', 2),
  'another revision than its metadata': encodeUpsert('lease', 3),
  'invalid base64': encodeUpsert('lease', 2, { pages: [{ ...SAMPLE_PAGE, jpegBase64: '%%' }] }),
  'a page without width': encodeUpsert('lease', 2, { pages: [{ ...SAMPLE_PAGE, w: 0 }] }),
  'a page index past 32 bits': encodeUpsert('lease', 2, {
    pages: [{ ...SAMPLE_PAGE, idx: 2 ** 31 }],
  }),
  'an unknown format': encodeUpsert('lease', 2, { codes: [{ ...SAMPLE_CODE, format: 'itf' }] }),
  'an empty matrix': encodeUpsert('lease', 2, createCodeFields({ columnCount: 2, rows: [] })),
  'a ragged matrix': encodeUpsert(
    'lease',
    2,
    createCodeFields({ columnCount: 2, rows: ['10', '1'] }),
  ),
  'a date that does not exist': encodeUpsert('lease', 2, { date: '2027-02-30' }),
  'a date with a time': encodeUpsert('lease', 2, { date: '2027-02-03T10:00:00Z' }),
  'a clip of no lines': encodeUpsert('lease', 2, { clips: [{ kind: 'text', lineCount: 0 }] }),
  'a module of 2': encodeUpsert('lease', 2, createCodeFields({ columnCount: 2, rows: ['12'] })),
};

/** Declares the store tests for the watch that `createWatch` returns, Swift or TypeScript. */
export function describeStoreScenarios(createWatch) {
  let watch;
  beforeEach(() => {
    watch = createWatch();
  });

  const getRevisions = async () => (await watch.getInventory()).items;

  async function fillStore() {
    for (let index = 0; index < 10; index++) {
      await sendUpsertOfSize(watch, `manual-${index}`, index + 1, MAX_TOTAL_BYTES / 10);
    }
  }

  describe('upsert', () => {
    it('acks with the stored revision, which can exceed 32 bits', async () => {
      const revision = 1_800_000_000_000;

      const ack = await sendUpsert(watch, 'lease', revision);

      expect(ack).toEqual({
        ack: 'lease',
        ok: true,
        requestRevision: revision,
        storedRevision: revision,
      });
    });

    it('replaces a lower revision', async () => {
      await sendUpsert(watch, 'lease', 1, { pages: [SAMPLE_PAGE] });

      await sendUpsert(watch, 'lease', 2, { text: 'Rent' });

      expect(await watch.listShownItems()).toMatchObject([{ screenNames: ['Text'] }]);
    });

    it('acks a duplicate without a write', async () => {
      await sendUpsert(watch, 'lease', 1);
      watch.setStorageFull(true);

      expect(await sendUpsert(watch, 'lease', 1)).toMatchObject({ ok: true, storedRevision: 1 });
    });

    it('rejects a lower revision as stale', async () => {
      await sendUpsert(watch, 'lease', 5);

      const ack = await sendUpsert(watch, 'lease', 4);

      expect(ack).toMatchObject({ ok: false, reason: 'stale', storedRevision: 5 });
    });

    it.each(Object.entries(MALFORMED_FILES))('rejects a file with %s', async (_name, bytes) => {
      await sendUpsert(watch, 'lease', 1);

      const ack = await watch.receiveFile(bytes, { itemId: 'lease', revision: 2 });

      expect(ack).toMatchObject({ ok: false, reason: 'malformed', requestRevision: 2 });
      expect(await getRevisions()).toEqual({ lease: 1 });
    });

    it('rejects another protocol version', async () => {
      const ack = await sendUpsert(watch, 'lease', 1, { version: 2, pages: 'elsewhere' });

      expect(ack).toMatchObject({ ok: false, reason: 'unsupportedVersion' });
    });

    it('accepts an unknown field', async () => {
      expect(await sendUpsert(watch, 'lease', 1, { color: 'blue' })).toMatchObject({ ok: true });
    });
  });

  describe('storage', () => {
    it('accepts an item of exactly 4 MB', async () => {
      expect(await sendUpsertOfSize(watch, 'lease', 1, MAX_ITEM_BYTES)).toMatchObject({ ok: true });
    });

    it('rejects an item over 4 MB', async () => {
      const ack = await sendUpsertOfSize(watch, 'lease', 1, MAX_ITEM_BYTES + 1);

      expect(ack).toMatchObject({ ok: false, reason: 'tooLarge' });
    });

    it('rejects an item that raises the total above 25 MB', async () => {
      await fillStore();

      expect(await sendUpsert(watch, 'lease', 20)).toMatchObject({ reason: 'storageFull' });
    });

    it('does not count the revision that an item replaces', async () => {
      await fillStore();

      const ack = await sendUpsertOfSize(watch, 'manual-0', 20, MAX_TOTAL_BYTES / 10);

      expect(ack).toMatchObject({ ok: true });
    });

    it('keeps the previous revision when the device is full', async () => {
      await sendUpsert(watch, 'lease', 1);
      watch.setStorageFull(true);

      const ack = await sendUpsert(watch, 'lease', 2);

      expect(ack).toMatchObject({ ok: false, reason: 'storageFull', storedRevision: 1 });
    });
  });

  describe('remove', () => {
    it('deletes the item and acks', async () => {
      await sendUpsert(watch, 'lease', 1);

      const ack = await sendRemove(watch, 'lease', 2);

      expect(ack).toEqual({ ack: 'lease', ok: true, requestRevision: 2, storedRevision: 2 });
      expect(await getRevisions()).toEqual({});
    });

    it('rejects an older upsert that arrives after it, also after a restart', async () => {
      await sendRemove(watch, 'lease', 2);
      await watch.restart();

      expect(await sendUpsert(watch, 'lease', 1)).toMatchObject({ reason: 'stale' });
    });

    it('leaves an item that was sent again later', async () => {
      await sendUpsert(watch, 'lease', 3);

      const ack = await sendRemove(watch, 'lease', 2);

      expect(ack).toMatchObject({ ok: false, reason: 'stale', storedRevision: 3 });
    });

    it.each(['', '{', '{"op":"remove","itemId":"lease"}', '{"itemId":"lease","revision":2}'])(
      'ignores the malformed message %j',
      async (json) => {
        await sendUpsert(watch, 'lease', 1);

        expect(await watch.receiveUserInfo(json)).toBeNull();
        expect(await getRevisions()).toEqual({ lease: 1 });
      },
    );
  });

  describe('manifest', () => {
    it('deletes only the unlisted items that are older than it', async () => {
      await sendUpsert(watch, 'listed', 1);
      await sendUpsert(watch, 'older', 2);
      await sendUpsert(watch, 'newer', 4);

      await sendManifest(watch, ['listed'], 3);

      expect(await getRevisions()).toEqual({ listed: 1, newer: 4 });
    });

    it('rejects an older unlisted item, also after a restart', async () => {
      await sendManifest(watch, [], 5);
      await watch.restart();

      const ack = await sendUpsert(watch, 'lease', 4);

      expect(ack).toMatchObject({ ok: false, reason: 'stale', storedRevision: 5 });
    });

    it('accepts an older item that it lists', async () => {
      await sendManifest(watch, ['lease'], 5);

      expect(await sendUpsert(watch, 'lease', 4)).toMatchObject({ ok: true });
    });

    it('is ignored if a later one has arrived', async () => {
      await sendUpsert(watch, 'lease', 1);
      await sendManifest(watch, ['lease'], 3);

      await sendManifest(watch, [], 2);

      expect(await getRevisions()).toEqual({ lease: 1 });
    });

    it('is ignored if it is malformed', async () => {
      await sendUpsert(watch, 'lease', 1);

      await watch.receiveApplicationContext('{"op":"manifest","revision":2}');

      expect(await getRevisions()).toEqual({ lease: 1 });
    });
  });

  describe('inventory', () => {
    it('is empty on a new install', async () => {
      const inventory = await watch.getInventory();

      expect(inventory).toEqual({ op: 'inventory', items: {}, highestRevision: 0 });
    });

    it.each([
      ['an item', () => sendUpsert(watch, 'lease', 7)],
      ['a removal', () => sendRemove(watch, 'lease', 7)],
      ['a manifest', () => sendManifest(watch, [], 7)],
    ])('takes the highest revision from %s', async (_name, send) => {
      await send();

      expect(await watch.getInventory()).toMatchObject({ highestRevision: 7 });
    });
  });

  describe('list', () => {
    it('has the latest revision first', async () => {
      await sendUpsert(watch, 'ticket', 2);
      await sendUpsert(watch, 'lease', 1);

      const items = await watch.listShownItems();

      expect(items.map(({ itemId }) => itemId)).toEqual(['ticket', 'lease']);
    });

    it('shows everything that was sent, codes first, after a restart', async () => {
      const pages = [SAMPLE_PAGE, { ...SAMPLE_PAGE, idx: 11, jpegBase64: '/9j/4A==' }];
      const fields = {
        title: 'Łódź 🎫',
        text: 'נתיב\nGate B',
        notes: 'Café',
        codes: [SAMPLE_CODE],
      };
      await sendUpsert(watch, 'ticket', 1, { ...fields, pages });

      await watch.restart();

      expect(await watch.listShownItems()).toMatchObject([
        {
          ...fields,
          itemId: 'ticket',
          screenNames: ['Seat 14A', 'Page 1', 'Page 12', 'Text', 'Notes'],
          screens: [{}, { tilesBase64: ['/9j/2Q=='] }, { tilesBase64: ['/9j/4A=='] }, {}, {}],
        },
      ]);
    });

    it('has no screen for an item without content', async () => {
      await sendUpsert(watch, 'lease', 1, { text: '' });

      const items = await watch.listShownItems();

      expect(items).toMatchObject([{ screenNames: [] }]);
    });
  });
}
