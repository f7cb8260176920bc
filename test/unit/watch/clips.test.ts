import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { editSavedPage } from '@/lib/features/drafts/editSavedPage';
import { movePages } from '@/lib/features/drafts/movePages';
import { cropToFractions, rotateBounds } from '@/lib/features/pages/pageBounds';
import { restoreDocuments, trashDocuments } from '@/lib/features/trash/trashActions';
import { addClip, createClip } from '@/lib/features/watch/clip';
import { findAreaIndex, listParagraphAreas } from '@/lib/features/watch/clipArea';
import { getClipText, widenClip } from '@/lib/features/watch/clipText';
import { unpackItemContent } from '@/lib/features/watch/itemContent';
import { createClipRequest } from '@/lib/features/watch/selection';
import { estimatePayloadBytes } from '@/lib/features/watch/sizeEstimate';
import { getSyncOptions } from '@/lib/features/watch/syncOptions';
import { MAX_TEXT_LENGTH } from '@/lib/features/watch/watchText';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';
import { layOutText } from '@/test/support/pageLines';
import { seedDocument } from '@/test/support/seedDocument';
import { setUpLinkedWatch } from '@/test/support/syncedWatch';
import { createFullSelection } from '@/test/support/watchSync';

const FAULT_TEXT = 'E14 The water tank is not seated. Lift it out and wipe the valve.';
const FAULT_PAGE = {
  ...layOutText(
    'Fault codes\n\nE14 The water tank is not seated.\nLift it out and wipe the valve.',
  ),
  sourceWidth: 2000,
  sourceHeight: 3000,
};
// In pixels, it is 700×180 from (200, 420).
const FAULT_AREA = { x: 0.1, y: 0.14, width: 0.35, height: 0.06 };

/** Sends a clip of `kind` at `area` of the second page, as the item's only content. */
async function setUpClip(kind, area = FAULT_AREA) {
  const context = await setUpLinkedWatch({ pages: [{ text: 'Cover' }, FAULT_PAGE] });
  const page = context.pages[1];
  const clip = createClip(page, area, kind);
  await context.watchSync.sendItem(context.documentId, createClipRequest(null, clip, 'standard'));
  await context.deliverAll();
  return {
    ...context,
    page,
    clip,
    readWatchContent: () => unpackItemContent(context.watch.listItems()[0]),
    editPage: (image) => context.editDocument((transaction) => editSavedPage(transaction, image)),
  };
}

describe('content', () => {
  it('sends the reflowed text of a clip as the only content', async () => {
    const { readWatchContent } = await setUpClip('text');

    expect(readWatchContent()).toEqual({
      clips: [{ kind: 'text', text: FAULT_TEXT }],
      pages: [],
      text: '',
    });
  });

  it('renders a picture from the source, at its resolution', async () => {
    const { readWatchContent } = await setUpClip('picture');

    expect(readWatchContent().clips).toMatchObject([{ tiles: [{ idx: 1, w: 700, h: 180 }] }]);
  });

  it('sends a text clip without text as a picture', async () => {
    const { readWatchContent } = await setUpClip('text', { ...FAULT_AREA, y: 0.7 });

    expect(readWatchContent().clips).toMatchObject([{ kind: 'picture' }]);
  });

  it('sends a text clip that cuts through its lines as a picture', async () => {
    const { readWatchContent } = await setUpClip('text', { ...FAULT_AREA, width: 0.2 });

    expect(readWatchContent().clips).toMatchObject([{ kind: 'picture' }]);
  });

  it('puts the latest clip first and keeps the rest of the item', async () => {
    const context = await setUpClip('picture');
    const { watchSync, documentId, page, clip, getItem } = context;
    await context.sendDocument({ clips: [clip] });
    const textClip = createClip(page, FAULT_AREA, 'text');

    await watchSync.sendItem(documentId, createClipRequest(await getItem(), textClip, 'compact'));
    await context.deliverAll();

    expect(context.readWatchContent()).toMatchObject({
      clips: [{ kind: 'text' }, { kind: 'picture' }],
      pages: [[{ h: 768 }], expect.anything()],
    });
  });

  it('deduplicates an equal clip', async () => {
    const { clip } = await setUpClip('text');

    expect(addClip([clip], { ...clip })).toEqual([clip]);
  });

  it('counts the text of a clip in MAX_TEXT_LENGTH', async () => {
    const { sendDocument, deliverAll, clip, database, pages, watch } = await setUpClip('text');
    await database.query('UPDATE pages SET ocr_text = ? WHERE id = ?', [
      'a'.repeat(MAX_TEXT_LENGTH),
      pages[0].id,
    ]);

    await sendDocument({ clips: [clip] });
    await deliverAll();

    expect(watch.listItems()[0].text).toHaveLength(MAX_TEXT_LENGTH);
  });

  it('counts a picture in the estimate', async () => {
    const { database, documentId, clip } = await setUpClip('picture');
    const options = await getSyncOptions(database, documentId);

    const addedByteCount =
      estimatePayloadBytes(options, createFullSelection(options, { clips: [clip] })) -
      estimatePayloadBytes(options, createFullSelection(options));

    expect(addedByteCount).toBeCloseTo((70_000 * 180) / 768, -1);
  });
});

it.each([0, 90])(
  'widens a narrow clip to its lines on a page rotated by %i degrees',
  (rotation) => {
    const uprightPage = { ...FAULT_PAGE, corners: null, rotation: 0, uprightRotation: 0 };
    const lines = rotateBounds(uprightPage.lines, uprightPage, rotation);
    const page = { ...uprightPage, rotation, lines };
    const clip = createClip(uprightPage, { ...FAULT_AREA, width: 0.1 }, 'text');

    expect(getClipText(widenClip(clip, page), page)).toBe(FAULT_TEXT);
  },
);

describe('page edits', () => {
  it('rotates with its page', async () => {
    const { editPage, page, readWatchContent } = await setUpClip('picture');

    await editPage({ ...page, rotation: 90 });

    expect(readWatchContent().clips).toMatchObject([{ tiles: [{ w: 180, h: 700 }] }]);
  });

  it('stays on its content when the crop changes', async () => {
    const { editPage, page, imageProcessor } = await setUpClip('picture');
    const transformImage = jest.spyOn(imageProcessor, 'transformImage');

    await editPage({
      ...cropToFractions(page, { x: 0.05, y: 0.1, width: 0.5, height: 0.5 }),
      filter: 'gray',
    });

    const [topLeft, , bottomRight] = transformImage.mock.lastCall[1].corners;
    expect([topLeft, bottomRight]).toEqual([
      { x: 200, y: 420 },
      { x: 900, y: 600 },
    ]);
  });

  it('loses the part that a crop cuts off', async () => {
    const { editPage, page, readWatchContent } = await setUpClip('picture');

    await editPage(cropToFractions(page, { x: 0, y: 0, width: 0.35, height: 1 }));

    expect(readWatchContent().clips).toMatchObject([{ tiles: [{ w: 500, h: 180 }] }]);
  });

  it('is removed from the watch when a crop excludes it', async () => {
    const { editPage, page, readWatchContent } = await setUpClip('picture');

    await editPage(cropToFractions(page, { x: 0, y: 0.5, width: 1, height: 0.5 }));

    expect(readWatchContent().clips).toEqual([]);
  });

  it('does not return when that crop is undone', async () => {
    const { editPage, page, getItem } = await setUpClip('picture');
    await editPage(cropToFractions(page, { x: 0, y: 0.5, width: 1, height: 0.5 }));

    await editPage(page);

    expect((await getItem()).clips).toEqual([]);
  });

  it('follows its page to another position', async () => {
    const { editDocument, readWatchContent } = await setUpClip('picture');

    await editDocument('UPDATE pages SET order_index = 1 - order_index');

    expect(readWatchContent().clips).toMatchObject([{ tiles: [{ idx: 0 }] }]);
  });

  it('is removed from the watch when its page is deleted', async () => {
    const { editDocument, readWatchContent } = await setUpClip('text');

    await editDocument('DELETE FROM pages WHERE order_index = 1');

    expect(readWatchContent().clips).toEqual([]);
  });

  it('is removed from the item when its page is split off', async () => {
    const { editDocument, dependencies, page, getItem } = await setUpClip('text');
    const other = await seedDocument(dependencies, { pages: [] });

    await editDocument((transaction) => movePages(transaction, [page], other.document.id));

    expect((await getItem()).clips).toEqual([]);
  });

  it('is removed from a watch that rejects the copy without it', async () => {
    const { sendDocument, deliverAll, watch } = await setUpClip('text');
    watch.setStorageFull(true);

    await sendDocument({ clips: [] });
    await deliverAll();

    expect(watch.listItems()).toEqual([]);
  });
});

describe('deletion', () => {
  it('returns to the watch when its document is restored', async () => {
    const { dependencies, documentId, watchSync, deliverAll, readWatchContent } =
      await setUpClip('text');
    await trashDocuments(dependencies, [documentId]);
    await deliverAll();

    await restoreDocuments({ ...dependencies, watchSync }, [documentId]);
    await deliverAll();

    expect(readWatchContent().clips).toEqual([{ kind: 'text', text: FAULT_TEXT }]);
  });

  it.each(['text', 'picture'])(
    'leaves no trace of a %s clip after a permanent deletion',
    async (kind) => {
      const { dependencies, documentId, deliverAll, fileStore, page, watch } =
        await setUpClip(kind);

      await deleteDocuments(dependencies, [documentId]);
      await deliverAll();
      await runErasure(dependencies);

      expect(await fileStore.getByteCount('')).toBe(0);
      expect(
        ['water tank', page.id].filter((text) => isTextInDatabase(dependencies, text)),
      ).toEqual([]);
      expect(watch.listItems()).toEqual([]);
    },
  );
});

describe('tapping', () => {
  const page = { ...FAULT_PAGE, corners: null, rotation: 0, uprightRotation: null };

  it.each([
    ['on a line of a paragraph', { x: 0.3, y: 0.185 }, 1],
    ['just beside a heading', { x: 0.23, y: 0.11 }, 0],
    ['on blank paper', { x: 0.5, y: 0.8 }, -1],
  ])('%s gives the paragraph index', (_description, point, expectedIndex) => {
    expect(findAreaIndex(page, listParagraphAreas(page), point)).toBe(expectedIndex);
  });
});
