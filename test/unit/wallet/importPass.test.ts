import { importFiles } from '@/dev/samples/importFiles';
import { ALL_DOCUMENTS } from '@/lib/database/libraryFilter';
import { listCodes } from '@/lib/features/codes/codeRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { listDrafts } from '@/lib/features/drafts/draftRows';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { splitPages } from '@/lib/features/drafts/splitPages';
import { listAnnotationUrls } from '@/lib/features/links/annotationUrls';
import { findLinks } from '@/lib/features/links/findLinks';
import { mergeDocuments } from '@/lib/features/merge/mergeDocuments';
import { listPages, listWalletPasses } from '@/lib/features/pages/pageRows';
import { createRecognitionQueue } from '@/lib/features/recognition/recognitionQueue';
import { searchDocuments } from '@/lib/features/search/searchDocuments';
import { exportSelection } from '@/lib/features/sharing/exportSelection';
import { getDefaultFormat, loadShareSelection } from '@/lib/features/sharing/shareSelection';
import { getRectangleCorners } from '@/lib/foundation/math/quadrilateral';
import { exportBackupBytes, restoreBackupBytes } from '@/test/support/backups';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';
import {
  BOARDING_PASS,
  buildPass,
  createPkpass,
  createPkpasses,
  FLIGHT_MESSAGE,
} from '@/test/support/walletFiles';

const INFO = { title: 'Trip', categoryId: null, notes: '', isFavorite: false };
const TOP_CORNERS = getRectangleCorners({ x: 0, y: 0, width: 1080, height: 400 });

let dependencies;
beforeEach(async () => {
  dependencies = await createTestDependencies();
});

function importBytes(bytes, name = 'ticket.pkpass') {
  return importFiles(dependencies, [dependencies.createIncomingFile(name, bytes)]);
}

async function runRecognition() {
  const queue = createRecognitionQueue(dependencies);
  await queue.start();
  await queue.waitUntilIdle();
  await queue.stop();
}

async function savePass(bytes = createPkpass()) {
  const { draft } = await importBytes(bytes);
  const documentId = await saveDraft(dependencies, draft, INFO);
  await runRecognition();
  return documentId;
}

async function editFirstPage(documentId, createEdit) {
  const draft = await createEditDraft(dependencies, documentId);
  await savePageEdits(dependencies, applyEdit(draft, createEdit(draft.pages[0].id)));
  await runRecognition();
}

async function expectPassAndCode(documentId) {
  const [{ pageId, pass }] = await listWalletPasses(dependencies.database, documentId);
  expect(pass.gate).toBe('B12');
  expect(await listCodes(dependencies.database, documentId)).toMatchObject([
    { pageId, origin: 'imported', format: 'aztec', value: FLIGHT_MESSAGE },
  ]);
}

describe('a saved pass', () => {
  it('has its card and its code', async () => {
    await expectPassAndCode(await savePass());
  });

  it('stores its values if it has no code', async () => {
    const documentId = await savePass(createPkpass(buildPass('storeCard')));

    expect(await listWalletPasses(dependencies.database, documentId)).toMatchObject([
      { pass: { title: 'Harbor Club' } },
    ]);
  });

  it('states that gate and times are as issued', async () => {
    const [page] = await listPages(dependencies.database, await savePass());

    expect(page.ocrText).toContain('Gate and times are as issued');
  });

  it('shows the values of its semantic tags if it has no fields', async () => {
    const semantics = {
      departureAirportCode: 'MUC',
      destinationAirportCode: 'KEF',
      departureGate: 'A12',
    };
    const documentId = await savePass(createPkpass(buildPass('boardingPass', {}, { semantics })));

    const [page] = await listPages(dependencies.database, documentId);

    expect(page.ocrText).toMatch(/MUC[^]*KEF[^]*A12/);
  });

  it('keeps its exact text, without OCR', async () => {
    const [page] = await listPages(dependencies.database, await savePass());

    expect(page.lines.map(({ text }) => text).join('\n')).toBe(page.embeddedText);
  });

  it('is found by a word on its back', async () => {
    const documentId = await savePass();

    const search = { query: 'kilograms', filter: ALL_DOCUMENTS };
    const result = await searchDocuments(dependencies.database, search, { offset: 0, limit: 5 });

    expect(result.documentIds).toEqual([documentId]);
  });

  it('has the complete URL of a link that wraps', async () => {
    const url = `https://northwind.example/${'a'.repeat(54)}manage`;
    const backFields = [{ value: `${url} for changes` }];
    const documentId = await savePass(createPkpass(buildPass('generic', { backFields })));

    const [page] = await listPages(dependencies.database, documentId);
    const links = findLinks(page.ocrText, await listAnnotationUrls(dependencies.database, page.id));

    expect(links.map(({ value }) => value)).toEqual([url]);
  });

  it('leaves neither the token nor the URL of its web service in the database', async () => {
    await savePass();

    const tables = await dependencies.database.query(
      `SELECT name FROM sqlite_schema WHERE type = 'table'`,
    );
    const rows = await Promise.all(
      tables.map(({ name }) => dependencies.database.query(`SELECT * FROM "${name}"`)),
    );
    expect(JSON.stringify(rows)).not.toMatch(/vxwxd7J8|passes\.northwind/i);
  });

  it.each([
    ['pkpass', createPkpass()],
    ['pkpasses', createPkpasses([BOARDING_PASS, BOARDING_PASS])],
  ])('is shared by default as its unchanged .%s file', async (extension, bytes) => {
    const selection = await loadShareSelection(dependencies, {
      documentIds: [await savePass(bytes)],
    });

    const file = await exportSelection(dependencies, selection, {
      format: getDefaultFormat(selection),
      signal: new AbortController().signal,
    });

    expect(file.path).toMatch(new RegExp(`/Trip\\.${extension}$`));
    expect(file.mimeType).toBe(`application/vnd.apple.${extension}`);
    expect([...(await dependencies.fileStore.readBytes(file.path))]).toEqual([...bytes]);
  });
});

describe('the card and the code', () => {
  it('survive a restart before the draft is saved', async () => {
    await importBytes(createPkpass());

    const [draft] = await listDrafts(dependencies.database);

    await expectPassAndCode(await saveDraft(dependencies, draft));
  });

  it('survive a crop in the draft', async () => {
    const { draft } = await importBytes(createPkpass());
    const edit = { type: 'setCorners', pageId: draft.pages[0].id, corners: TOP_CORNERS };

    await expectPassAndCode(await saveDraft(dependencies, applyEdit(draft, edit)));
  });

  it.each([
    ['a rotation', (pageId) => ({ type: 'rotate', pageIds: [pageId] })],
    ['a crop', (pageId) => ({ type: 'setCorners', pageId, corners: TOP_CORNERS })],
  ])('survive %s and the scan after it', async (_name, createEdit) => {
    const documentId = await savePass();

    await editFirstPage(documentId, createEdit);

    await expectPassAndCode(documentId);
  });

  it('are listed once if the detector finds the code too', async () => {
    const bounds = { x: 10, y: 10, width: 50, height: 50 };
    const payloadBytes = new Uint8Array(Buffer.from(FLIGHT_MESSAGE));
    dependencies.codeDetector.detectCodes = async () => [
      { format: 'aztec', value: FLIGHT_MESSAGE, payloadBytes, symbologyIdentifier: ']z0', bounds },
    ];

    await expectPassAndCode(await savePass());
  });

  it('survive a backup and a restore', async () => {
    const documentId = await savePass();
    const archive = await exportBackupBytes(dependencies);
    dependencies = await createTestDependencies();

    await restoreBackupBytes(dependencies, archive);

    await expectPassAndCode(documentId);
  });

  it('survive a merge', async () => {
    const { document } = await seedDocument(dependencies);

    await expectPassAndCode(
      await mergeDocuments(dependencies, [document.id, await savePass()], INFO),
    );
  });

  it('survive a split', async () => {
    const documentId = await savePass(createPkpasses([buildPass('coupon'), BOARDING_PASS]));
    const draft = await createEditDraft(dependencies, documentId);

    await expectPassAndCode(await splitPages(dependencies, draft, [draft.pages[1].id], INFO));
  });
});

it('recognizes the text of a pass again when its crop is undone', async () => {
  const documentId = await savePass();
  await editFirstPage(documentId, (pageId) => ({
    type: 'setCorners',
    pageId,
    corners: TOP_CORNERS,
  }));
  const bounds = { x: 20, y: 600, width: 900, height: 40 };
  dependencies.textRecognizer.recognizeLines = async () => [
    { text: 'Baggage allowance', bounds, confidence: 0.95, language: null },
  ];

  await editFirstPage(documentId, (pageId) => ({ type: 'setCorners', pageId, corners: null }));

  const [page] = await listPages(dependencies.database, documentId);
  expect(page.ocrText).toContain('Baggage allowance');
});
