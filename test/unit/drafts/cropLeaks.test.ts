import { listCodes } from '@/lib/features/codes/codeRows';
import { createEditDraft } from '@/lib/features/drafts/draft';
import { saveDraft } from '@/lib/features/drafts/saveDraft';
import { savePageEdits } from '@/lib/features/drafts/savePageEdits';
import { listAnnotationUrls } from '@/lib/features/links/annotationUrls';
import { cropPage } from '@/lib/features/pages/pageBounds';
import { getRotatedSize } from '@/lib/features/pages/pageGeometry';
import { listPages } from '@/lib/features/pages/pageRows';
import { createRecognitionQueue } from '@/lib/features/recognition/recognitionQueue';
import { seedPdfDraft, storeEdits } from '@/test/support/drafts';
import { isTextInDatabase, runErasure } from '@/test/support/erasure';
import { searchTitles } from '@/test/support/searchTitles';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

// The fake renderer sets the first line at the top of the page, and the last at 60% of its height.
const STATEMENT = {
  embeddedText: `Müller Versicherung${'\n'.repeat(20)}zanzibar account`,
  links: [
    { url: 'https://example.com/help', bounds: { x: 0.1, y: 0.1, width: 0.3, height: 0.02 } },
    { url: 'https://example.com/zanzibar', bounds: { x: 0.1, y: 0.7, width: 0.3, height: 0.02 } },
  ],
};
const UPPER_HALF = { x: 0, y: 0, width: 1, height: 0.5 };
const FULL_PAGE = { x: 0, y: 0, width: 1, height: 1 };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function runRecognition() {
  const queue = createRecognitionQueue(dependencies);
  await queue.start();
  await queue.waitUntilIdle();
  await queue.stop();
}

/** `fractions` are of the page after `rotation`. */
function cropFirstPage(draft, fractions, rotation = 0) {
  const page = { ...draft.pages[0], corners: null, rotation };
  const size = getRotatedSize(page);
  const crop = {
    x: Math.round(fractions.x * size.width),
    y: Math.round(fractions.y * size.height),
    width: Math.round(fractions.width * size.width),
    height: Math.round(fractions.height * size.height),
  };
  return storeEdits(dependencies, { ...draft, pages: [cropPage(page, crop)] }, []);
}

async function cropSavedPage(documentId, fractions, rotation) {
  const draft = await createEditDraft(dependencies, documentId);
  await savePageEdits(dependencies, await cropFirstPage(draft, fractions, rotation));
}

async function saveStatement(page = STATEMENT) {
  const documentId = await saveDraft(dependencies, await seedPdfDraft(dependencies, [page]));
  await runRecognition();
  return documentId;
}

async function getFirstPage(documentId) {
  return (await listPages(dependencies.database, documentId))[0];
}

describe('text and links that are cropped away', () => {
  it('are erased without waiting for recognition', async () => {
    const documentId = await saveStatement();

    await cropSavedPage(documentId, UPPER_HALF);
    await runErasure(dependencies);

    expect(isTextInDatabase(dependencies, 'zanzibar')).toBe(false);
  });

  it('are erased if the page is cropped before its first save', async () => {
    const draft = await seedPdfDraft(dependencies, [STATEMENT]);

    await saveDraft(dependencies, await cropFirstPage(draft, UPPER_HALF));
    await runErasure(dependencies);

    expect(isTextInDatabase(dependencies, 'zanzibar')).toBe(false);
  });

  it('include a line that the crop cuts through', async () => {
    const documentId = await saveStatement();

    await cropSavedPage(documentId, { ...FULL_PAGE, width: 0.5 });

    expect((await getFirstPage(documentId)).embeddedText).toBe('');
  });

  it('include all text that was stored without bounds', async () => {
    const { document } = await seedDocument(dependencies, { pages: [{ embeddedText: 'Rent' }] });

    await cropSavedPage(document.id, UPPER_HALF);

    expect((await getFirstPage(document.id)).embeddedText).toBe('');
  });

  it('are recognized again by OCR when the crop is widened', async () => {
    const documentId = await saveStatement();
    await cropSavedPage(documentId, UPPER_HALF);
    const bounds = { x: 20, y: 2100, width: 900, height: 70 };
    dependencies.textRecognizer.recognizeLines = async () => [
      { text: 'zanzibar account', bounds, confidence: 0.95, language: null },
    ];

    await cropSavedPage(documentId, FULL_PAGE);
    await runRecognition();

    expect((await getFirstPage(documentId)).ocrText).toBe(
      'Müller Versicherung\n\nzanzibar account',
    );
  });
});

describe.each([
  [0, UPPER_HALF],
  [90, { x: 0.5, y: 0, width: 0.5, height: 1 }],
  [180, { x: 0, y: 0.5, width: 1, height: 0.5 }],
  [270, { x: 0, y: 0, width: 0.5, height: 1 }],
])('a crop of a page that is rotated by %i degrees', (rotation, fractions) => {
  it('keeps the embedded text inside it', async () => {
    const documentId = await saveStatement();

    await cropSavedPage(documentId, fractions, rotation);
    await runRecognition();

    expect((await getFirstPage(documentId)).ocrText).toBe('Müller Versicherung');
  });

  it('keeps the link inside it', async () => {
    const documentId = await saveStatement();

    await cropSavedPage(documentId, fractions, rotation);

    const { id } = await getFirstPage(documentId);
    expect(await listAnnotationUrls(dependencies.database, id)).toEqual([STATEMENT.links[0].url]);
  });
});

describe('a code', () => {
  async function seedCode(format, y) {
    const code = { format, value: 'zanzibar', bounds: { x: 0.1, y, width: 0.5, height: 0.2 } };
    const { document, codes } = await seedDocument(dependencies, { pages: [{ codes: [code] }] });
    return { documentId: document.id, codeId: codes[0].id };
  }

  it.each([
    ['below the crop', 0.7],
    ['that the crop halves', 0.4],
  ])('%s is not found, even if the rescan fails', async (_description, y) => {
    const { documentId } = await seedCode('qr', y);
    dependencies.codeDetector.detectCodes = () => Promise.reject(new Error('Engine failure'));

    await cropSavedPage(documentId, UPPER_HALF);
    await runRecognition();

    expect(await listCodes(dependencies.database, documentId)).toEqual([]);
    expect(await searchTitles(dependencies, 'zanzibar')).toEqual([]);
  });

  it('inside the crop keeps its id, with bounds in the cropped page', async () => {
    const { documentId, codeId } = await seedCode('qr', 0.1);

    await cropSavedPage(documentId, UPPER_HALF);

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([
      { id: codeId, bounds: { x: 0.1, y: 0.2, width: 0.5, height: 0.4 } },
    ]);
  });

  it('whose bars the crop only shortens keeps its id', async () => {
    const { documentId, codeId } = await seedCode('code128', 0.4);

    await cropSavedPage(documentId, UPPER_HALF);

    expect(await listCodes(dependencies.database, documentId)).toMatchObject([{ id: codeId }]);
  });
});

describe('a change of the filter alone', () => {
  async function filterSavedPage(documentId) {
    const draft = await createEditDraft(dependencies, documentId);
    const pages = [{ ...draft.pages[0], filter: 'gray' }];
    await savePageEdits(dependencies, await storeEdits(dependencies, { ...draft, pages }, []));
  }

  it('keeps the text while OCR runs again', async () => {
    const { document } = await seedDocument(dependencies, { pages: [{ text: 'Lease' }] });

    await filterSavedPage(document.id);

    expect(await listPages(dependencies.database, document.id)).toMatchObject([
      { filter: 'gray', ocrText: 'Lease', ocrStatus: 'done', backgroundOcrStatus: 'pending' },
    ]);
  });

  it('keeps the codes', async () => {
    const pages = [{ codes: [{ format: 'qr', value: 'Gate 4' }] }];
    const { document, codes } = await seedDocument(dependencies, { pages });

    await filterSavedPage(document.id);

    expect(await listCodes(dependencies.database, document.id)).toEqual(codes);
  });
});
