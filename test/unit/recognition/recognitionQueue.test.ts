import { listCodes } from '@/lib/features/codes/codeRows';
import { deleteDocuments } from '@/lib/features/documents/deleteDocuments';
import { listPages, replacePage } from '@/lib/features/pages/pageRows';
import { upgradeVersion1TextFields } from '@/lib/features/pages/pageTextFields';
import {
  failRepeatedlyInterruptedSteps,
  MAX_INTERRUPTION_COUNT,
} from '@/lib/features/recognition/crashGuard';
import { createRecognitionQueue } from '@/lib/features/recognition/recognitionQueue';
import {
  getRecognitionSummary,
  retryRecognition,
} from '@/lib/features/recognition/recognitionStatus';
import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';
import { moveToTrash } from '@/lib/features/trash/trashRows';
import { RETRY_DELAY_MS } from '@/lib/foundation/async/backgroundLoop';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { registerCleanup } from '@/test/support/cleanups';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import { waitUntil } from '@/test/support/waitUntil';

const TICKET = { text: 'Gate B12', codes: [{ format: 'qr', value: 'admit-one' }] };
// An edited page is read through a temporary image.
const ROTATED_TICKET = { ...TICKET, rotation: 90 };
const EMBEDDED_TEXT = 'The tenant shall pay the rent on the first day. '.repeat(3).trim();

let dependencies;
let queue;
let recognizeLines;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  recognizeLines = jest.spyOn(dependencies.textRecognizer, 'recognizeLines');
  queue = createRecognitionQueue(dependencies);
  registerCleanup(queue.stop);
});

async function saveDocument(pages) {
  const { document } = await seedDocument(dependencies, { pages, isRecognized: false });
  dependencies.events.emit('documentsChanged', { documentIds: [document.id] });
  return document.id;
}

async function editFirstPage(documentId, changes) {
  const [page] = await listPages(dependencies.database, documentId);
  const editedPage = { ...page, ...changes, ocrStatus: 'pending', codeScanStatus: 'pending' };
  await dependencies.database.runTransaction((transaction) => replacePage(transaction, editedPage));
  dependencies.events.emit('documentsChanged', { documentIds: [documentId] });
}

async function runQueue() {
  await queue.start();
  await queue.waitUntilIdle();
}

async function listTexts(documentId) {
  return (await listPages(dependencies.database, documentId)).map((page) => page.ocrText);
}

function getSummary(documentId) {
  return getRecognitionSummary(dependencies.database, documentId);
}

/** Runs `interruption` inside the next OCR call, which then returns one line: "stale". */
function interruptNextOcr(interruption) {
  recognizeLines.mockImplementationOnce(async () => {
    await interruption();
    const bounds = { x: 0, y: 0, width: 100, height: 20 };
    return [{ text: 'stale', bounds, confidence: 1, language: null }];
  });
}

function recordChangedDocumentIds() {
  const documentIds = [];
  dependencies.events.on('recognitionChanged', ({ documentId }) => documentIds.push(documentId));
  return documentIds;
}

describe('results', () => {
  it.each(['gate', 'admit'])('make a newly saved page searchable by "%s"', async (query) => {
    await runQueue();

    await saveDocument([TICKET]);
    await queue.waitUntilIdle();

    expect(await searchTitles(dependencies, query)).toEqual(['Lease']);
  });

  it('list a code once for each page that has it', async () => {
    const documentId = await saveDocument([TICKET, {}, TICKET]);

    await runQueue();

    const pages = await listPages(dependencies.database, documentId);
    const codes = await listCodes(dependencies.database, documentId);
    expect(codes.map((code) => code.pageId)).toEqual([pages[0].id, pages[2].id]);
  });

  it('keep the id of a code that is found again', async () => {
    const documentId = await saveDocument([TICKET]);
    await runQueue();
    const [code] = await listCodes(dependencies.database, documentId);

    await editFirstPage(documentId, { rotation: 90 });
    await queue.waitUntilIdle();

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([{ id: code.id }]);
  });

  it('lose a code that an edit cut off', async () => {
    const documentId = await saveDocument([TICKET]);
    await runQueue();
    dependencies.codeDetector.detectCodes = async () => [];

    await editFirstPage(documentId, {
      corners: getRectangleCorners({ x: 0, y: 0, width: 500, height: 500 }),
    });
    await queue.waitUntilIdle();

    expect(await listCodes(dependencies.database, documentId)).toEqual([]);
  });

  it('leave no temporary image, even after a failure', async () => {
    await saveDocument([ROTATED_TICKET, ROTATED_TICKET]);
    recognizeLines.mockRejectedValueOnce(new Error('Engine failure'));

    await runQueue();

    expect(await dependencies.fileStore.list(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});

describe('order', () => {
  it("finds all of a document's codes before any text", async () => {
    const documentId = await saveDocument([TICKET, TICKET]);
    let summary;
    interruptNextOcr(async () => (summary = await getSummary(documentId)));

    await runQueue();

    expect(summary).toMatchObject({ codeScanStatus: 'done', ocrStatus: 'running' });
  });

  it('recognizes a ticket before the rest of a manual that was saved first', async () => {
    const manualId = await saveDocument(Array(5).fill(TICKET));
    let ticketId;
    let changedIds;
    interruptNextOcr(async () => {
      ticketId = await saveDocument([TICKET]);
      changedIds = recordChangedDocumentIds();
    });

    await runQueue();

    expect(changedIds.slice(0, 4)).toEqual([manualId, ticketId, ticketId, manualId]);
  });

  it('stores embedded text while an image step is still running', async () => {
    await saveDocument([TICKET]);
    let texts;
    interruptNextOcr(async () => {
      const pdfId = await saveDocument([{ embeddedText: EMBEDDED_TEXT }]);
      await waitUntil(async () => (await getSummary(pdfId)).ocrStatus === 'done');
      texts = await listTexts(pdfId);
    });

    await runQueue();

    expect(texts).toEqual([EMBEDDED_TEXT]);
  });

  it('lets a timer run between two steps', async () => {
    await saveDocument([TICKET]);
    const log = [];
    dependencies.events.on('recognitionChanged', () => {
      log.push('step');
      setTimeout(() => log.push('timer'), 0);
    });

    await runQueue();

    expect(log.slice(0, 3)).toEqual(['step', 'timer', 'step']);
  });
});

describe('background OCR', () => {
  const INVOICE = { embeddedText: 'Müller Versicherung', text: 'Miller Versicherung\nTaxi 18.40' };

  it('starts after embedded text of any length is shown as done', async () => {
    const documentId = await saveDocument([INVOICE]);
    let state;
    interruptNextOcr(async () => {
      state = { ...(await getSummary(documentId)), texts: await listTexts(documentId) };
    });

    await runQueue();

    expect(state).toMatchObject({ ocrStatus: 'done', texts: ['Müller Versicherung'] });
  });

  it('adds what only OCR saw', async () => {
    const documentId = await saveDocument([INVOICE]);

    await runQueue();

    expect(await listTexts(documentId)).toEqual(['Müller Versicherung\nTaxi 18.40']);
  });

  it.each(['Müller', 'Miller', 'taxi'])('lets search find "%s"', async (query) => {
    await saveDocument([INVOICE]);

    await runQueue();

    expect(await searchTitles(dependencies, query)).toEqual(['Lease']);
  });

  it('waits for the OCR of a longer scan', async () => {
    const pdfId = await saveDocument([INVOICE]);
    await saveDocument([TICKET, TICKET]);
    const changedIds = recordChangedDocumentIds();

    await runQueue();

    expect(changedIds.at(-1)).toBe(pdfId);
  });

  it('does not delay a ticket that is saved while it runs', async () => {
    await saveDocument([INVOICE]);
    let texts;
    interruptNextOcr(async () => {
      const ticketId = await saveDocument([TICKET]);
      await waitUntil(async () => (await getSummary(ticketId)).ocrStatus === 'done');
      texts = await listTexts(ticketId);
    });

    await runQueue();

    expect(texts).toEqual([TICKET.text]);
  });

  it('leaves the page done, with its embedded text, if it fails', async () => {
    const documentId = await saveDocument([INVOICE]);
    recognizeLines.mockRejectedValue(new Error('Engine failure'));

    await runQueue();

    expect(await listPages(dependencies.database, documentId)).toMatchObject([
      { ocrStatus: 'done', ocrText: 'Müller Versicherung' },
    ]);
  });

  it('runs again after storage was full', async () => {
    const documentId = await saveDocument([INVOICE]);
    recognizeLines.mockRejectedValueOnce(new Error('ENOSPC'));
    await runQueue();

    dependencies.clock.advance(RETRY_DELAY_MS);
    await queue.waitUntilIdle();

    expect(await listTexts(documentId)).toEqual(['Müller Versicherung\nTaxi 18.40']);
  });

  it('drops its result if the page was cropped meanwhile', async () => {
    const documentId = await saveDocument([INVOICE]);
    const corners = getRectangleCorners({ x: 0, y: 0, width: 500, height: 500 });
    interruptNextOcr(() => editFirstPage(documentId, { corners }));

    await runQueue();

    expect(await searchTitles(dependencies, 'stale')).toEqual([]);
  });
});

describe('a version 1 page', () => {
  async function seedVersion1Page(fields) {
    const page = {
      ...upgradeVersion1TextFields({ ocrLanguage: null, embeddedText: null, ...fields }),
      ...fields,
    };
    return (await seedDocument(dependencies, { pages: [page] })).document.id;
  }

  it('gets the bounds of its lines', async () => {
    const documentId = await seedVersion1Page({ ocrText: 'Gate B12', text: 'Gate B12' });

    await runQueue();

    const [{ lines }] = await listPages(dependencies.database, documentId);
    expect(lines).toMatchObject([{ text: 'Gate B12', bounds: { x: expect.closeTo(40 / 1240) } }]);
  });

  it("keeps text in a script that this phone's engine cannot read", async () => {
    const documentId = await seedVersion1Page({ ocrText: 'Выход Б12', text: 'Bbixog 512' });

    await runQueue();

    expect(await listTexts(documentId)).toEqual(['Выход Б12']);
  });

  it('is scanned for codes again', async () => {
    const documentId = await seedVersion1Page({ ocrText: '' });
    const bounds = { x: 0, y: 0, width: 300, height: 100 };
    dependencies.codeDetector.detectCodes = async () => [
      {
        format: 'qr',
        value: 'missed',
        payloadBytes: Buffer.from('missed'),
        symbologyIdentifier: null,
        bounds,
      },
    ];

    await runQueue();

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([{ value: 'missed' }]);
  });
});

it('leaves a document in Recently Deleted unread', async () => {
  const documentId = await saveDocument([TICKET]);
  await dependencies.database.runTransaction((transaction) =>
    moveToTrash(transaction, [documentId], dependencies.clock.getTime()),
  );

  await runQueue();

  expect(recognizeLines).not.toHaveBeenCalled();
});

describe('a change during recognition', () => {
  it('drops the text of a page that was edited', async () => {
    const documentId = await saveDocument([TICKET]);
    interruptNextOcr(() => editFirstPage(documentId, { rotation: 90 }));

    await runQueue();

    expect(await listTexts(documentId)).toEqual([TICKET.text]);
  });

  it('drops the text of a document that was deleted', async () => {
    const documentId = await saveDocument([TICKET]);
    let changedIds;
    interruptNextOcr(async () => {
      await deleteDocuments(dependencies, [documentId]);
      changedIds = recordChangedDocumentIds();
    });

    await runQueue();

    expect(changedIds).toEqual([]);
  });
});

describe('a failure', () => {
  it('of one page leaves the text of the others', async () => {
    const documentId = await saveDocument([{ text: 'One' }, { text: 'Two' }]);
    recognizeLines.mockRejectedValueOnce(new Error('Engine failure'));

    await runQueue();

    expect(await listTexts(documentId)).toEqual(['', 'Two']);
    expect(await getSummary(documentId)).toMatchObject({
      ocrStatus: 'failed',
      ocrFailedPageCount: 1,
      codeScanStatus: 'done',
    });
  });

  it('is redone alone by Retry', async () => {
    const documentId = await saveDocument([{ text: 'One' }, { text: 'Two' }]);
    recognizeLines.mockRejectedValueOnce(new Error('Engine failure'));
    await runQueue();
    recognizeLines.mockClear();

    await retryRecognition(dependencies, documentId);
    await queue.waitUntilIdle();

    expect(await listTexts(documentId)).toEqual(['One', 'Two']);
    expect(recognizeLines).toHaveBeenCalledTimes(1);
  });

  it('to write an image to full storage offers Retry', async () => {
    const documentId = await saveDocument([ROTATED_TICKET]);
    jest.spyOn(dependencies.fileStore, 'moveIn').mockRejectedValue(new Error('ENOSPC'));

    await runQueue();

    expect(await getSummary(documentId)).toMatchObject({
      ocrStatus: 'failed',
      codeScanStatus: 'failed',
    });
  });

  it('to write to a full database pauses the queue, which resumes later', async () => {
    const documentId = await saveDocument([TICKET]);
    const runTransaction = jest.spyOn(dependencies.database, 'runTransaction');
    runTransaction.mockRejectedValue(new Error('SQLITE_FULL'));
    await runQueue();
    expect(runTransaction).toHaveBeenCalledTimes(1);
    runTransaction.mockRestore();

    dependencies.clock.advance(RETRY_DELAY_MS);
    await queue.waitUntilIdle();

    expect(await listTexts(documentId)).toEqual([TICKET.text]);
  });
});

describe('an interruption', () => {
  it('by a restart redoes only the unfinished pages', async () => {
    const finishedPage = { text: 'Redone', ocrText: 'Kept', ocrStatus: 'done' };
    const documentId = await saveDocument([finishedPage, { text: 'Two', ocrStatus: 'running' }]);

    await runQueue();

    expect(await listTexts(documentId)).toEqual(['Kept', 'Two']);
  });

  it('by a crash at every launch ends as a failure of that page alone', async () => {
    const documentId = await saveDocument([{ text: 'One', ocrStatus: 'running' }, { text: 'Two' }]);
    for (let launchCount = 1; launchCount < MAX_INTERRUPTION_COUNT; launchCount++) {
      await failRepeatedlyInterruptedSteps(dependencies.database);
    }

    await runQueue();

    expect(await listPages(dependencies.database, documentId)).toMatchObject([
      { ocrStatus: 'failed' },
      { ocrStatus: 'done' },
    ]);
  });

  it('by a suspension is not a failure', async () => {
    const documentId = await saveDocument([TICKET]);
    interruptNextOcr(() => {
      dependencies.appLifecycle.emit('background');
      throw new Error('The request was cancelled');
    });
    await runQueue();

    dependencies.appLifecycle.emit('active');
    await queue.waitUntilIdle();

    expect(await listTexts(documentId)).toEqual([TICKET.text]);
  });

  it('by stop ends after the current step', async () => {
    const documentId = await saveDocument([TICKET, TICKET]);
    interruptNextOcr(() => void queue.stop());

    await runQueue();

    expect(await getSummary(documentId)).toMatchObject({ ocrFinishedPageCount: 1 });
  });
});

it('scans no table in full, so its cost does not grow with the library', async () => {
  await saveDocument([TICKET, { embeddedText: EMBEDDED_TEXT }]);
  const query = jest.spyOn(dependencies.sqlDriver, 'query');
  await runQueue();
  const statements = [...query.mock.calls];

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
