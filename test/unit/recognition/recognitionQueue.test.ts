import { listCodes } from '@/lib/features/codes/codeRows';
import { listPages } from '@/lib/features/pages/pageRows';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import {
  createQueueFixture,
  EMBEDDED_TEXT,
  ROTATED_TICKET,
  TICKET,
} from '@/test/support/recognitionQueueFixture';
import { searchTitles } from '@/test/support/searchTitles';
import { waitUntil } from '@/test/support/waitUntil';

let fixture;
let dependencies;
beforeEach(async () => {
  fixture = await createQueueFixture();
  dependencies = fixture.dependencies;
});

describe('results', () => {
  it.each(['gate', 'admit'])('make a newly saved page searchable by "%s"', async (querySpy) => {
    await fixture.runQueue();

    await fixture.saveDocument([TICKET]);
    await fixture.queue.waitUntilIdle();

    expect(await searchTitles(dependencies, querySpy)).toEqual(['Lease']);
  });

  it('list a code once for each page that has it', async () => {
    const documentId = await fixture.saveDocument([TICKET, {}, TICKET]);

    await fixture.runQueue();

    const pages = await listPages(dependencies.database, documentId);
    const codes = await listCodes(dependencies.database, documentId);
    expect(codes.map((code) => code.pageId)).toEqual([pages[0].id, pages[2].id]);
  });

  it('keep the id of a code that is found again', async () => {
    const documentId = await fixture.saveDocument([TICKET]);
    await fixture.runQueue();
    const [code] = await listCodes(dependencies.database, documentId);

    await fixture.editFirstPage(documentId, { rotation: 90 });
    await fixture.queue.waitUntilIdle();

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([{ id: code.id }]);
  });

  it('exclude a code that a crop removed', async () => {
    const documentId = await fixture.saveDocument([TICKET]);
    await fixture.runQueue();
    dependencies.codeDetector.detectCodes = async () => [];

    await fixture.editFirstPage(documentId, {
      corners: getRectangleCorners({ x: 0, y: 0, width: 500, height: 500 }),
    });
    await fixture.queue.waitUntilIdle();

    expect(await listCodes(dependencies.database, documentId)).toEqual([]);
  });

  it('leave no temporary image, even after a failure', async () => {
    await fixture.saveDocument([ROTATED_TICKET, ROTATED_TICKET]);
    fixture.recognizeLines.mockRejectedValueOnce(new Error('Engine failure'));

    await fixture.runQueue();

    expect(await dependencies.fileStore.list(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});

describe('order', () => {
  it("finds all of a document's codes before any text", async () => {
    const documentId = await fixture.saveDocument([TICKET, TICKET]);
    let summary;
    fixture.interruptNextOcr(async () => (summary = await fixture.getSummary(documentId)));

    await fixture.runQueue();

    expect(summary).toMatchObject({ codeScanStatus: 'done', ocrStatus: 'running' });
  });

  it('recognizes a ticket before the rest of a manual that was saved first', async () => {
    const manualId = await fixture.saveDocument(Array(5).fill(TICKET));
    let ticketId;
    let changedIds;
    fixture.interruptNextOcr(async () => {
      ticketId = await fixture.saveDocument([TICKET]);
      changedIds = fixture.recordChangedDocumentIds();
    });

    await fixture.runQueue();

    expect(changedIds.slice(0, 4)).toEqual([manualId, ticketId, ticketId, manualId]);
  });

  it('stores embedded text while an image step is still running', async () => {
    await fixture.saveDocument([TICKET]);
    let texts;
    fixture.interruptNextOcr(async () => {
      const pdfId = await fixture.saveDocument([{ embeddedText: EMBEDDED_TEXT }]);
      await waitUntil(async () => (await fixture.getSummary(pdfId)).ocrStatus === 'done');
      texts = await fixture.listTexts(pdfId);
    });

    await fixture.runQueue();

    expect(texts).toEqual([EMBEDDED_TEXT]);
  });

  it('lets a timer run between two steps', async () => {
    await fixture.saveDocument([TICKET]);
    const eventLog = [];
    dependencies.events.on('recognitionChanged', () => {
      eventLog.push('step');
      setTimeout(() => eventLog.push('timer'), 0);
    });

    await fixture.runQueue();

    expect(eventLog.slice(0, 3)).toEqual(['step', 'timer', 'step']);
  });
});

it('skips a document in Recently Deleted', async () => {
  const documentId = await fixture.saveDocument([TICKET]);
  await dependencies.database.runTransaction((transaction) =>
    moveToTrash(transaction, [documentId], dependencies.clock.getTime()),
  );

  await fixture.runQueue();

  expect(fixture.recognizeLines).not.toHaveBeenCalled();
});

it('scans no table in full, so its cost does not grow with the library', async () => {
  await fixture.saveDocument([TICKET, { embeddedText: EMBEDDED_TEXT }]);
  const querySpy = jest.spyOn(dependencies.sqlDriver, 'query');
  await fixture.runQueue();
  const statements = [...querySpy.mock.calls];

  const plans = await Promise.all(
    statements.map(([sql, parameters]) =>
      dependencies.sqlDriver.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  const scans = plans.flat().filter(({ detail }) => detail.startsWith('SCAN'));
  expect(new Set(scans.map(({ detail }) => detail.split(' ').at(-1)))).toEqual(
    new Set([
      'pages_awaiting_code_scan',
      'pages_awaiting_ocr',
      'pages_awaiting_background_code_scan',
      'pages_awaiting_background_ocr',
    ]),
  );
});
