import { importFiles } from '@/dev/samples/importFiles';
import { applyEdit } from '@/lib/features/drafts/draftEdits';
import { writeDraft } from '@/lib/features/drafts/draftRows';
import { encodeFakeImage, encodeFakePdf } from '@/test/fakes/fakeFiles';

/** A fake image in which the corner detector is confident of a tilted paper. */
export const PAPER_PHOTO = {
  paper: {
    corners: [
      { x: 200, y: 220 },
      { x: 1000, y: 160 },
      { x: 1120, y: 1500 },
      { x: 140, y: 1560 },
    ],
    isConfident: true,
  },
};

/** `pages` is a page count, or the pages of a fake PDF. */
export function createPdfFile(services, pages = 1, name = 'manual.pdf') {
  const pdf = { pages: Array.isArray(pages) ? pages : Array(pages).fill({}) };
  return services.createIncomingFile(name, encodeFakePdf(pdf));
}

export function createImageFile(services, image = {}, name = 'photo.jpg') {
  return services.createIncomingFile(name, encodeFakeImage(image));
}

export function createLockedPdfFile(services, name = 'statement.pdf') {
  return services.createIncomingFile(name, encodeFakePdf({ pages: [{}], isLocked: true }));
}

/** Returns a stored draft of one imported PDF. `pages` is as in `createPdfFile`. */
export async function seedPdfDraft(dependencies, pages = 3, name = undefined) {
  const { draft } = await importFiles(dependencies, [createPdfFile(dependencies, pages, name)]);
  return draft;
}

export async function storeEdits({ database }, draft, edits) {
  const editedDraft = edits.reduce(applyEdit, draft);
  await database.runTransaction((transaction) => writeDraft(transaction, editedDraft));
  return editedDraft;
}

export function listIds(entities) {
  return entities.map((entity) => entity.id);
}

/** Blocks the rendering of page `pausedIndex` until `resume`. `paused` resolves once it blocks. */
export function pausePdfRendering({ pdfRenderer }, pausedIndex) {
  let resume;
  let reportPause;
  const resumed = new Promise((resolve) => (resume = resolve));
  const paused = new Promise((resolve) => (reportPause = resolve));
  overridePdf({ pdfRenderer }, (pdf) => ({
    async renderPage(pageIndex, size) {
      if (pageIndex === pausedIndex) {
        reportPause();
        await resumed;
      }
      return pdf.renderPage(pageIndex, size);
    },
  }));
  return { paused, resume };
}

/** Replaces methods of each opened PDF with those of `createOverrides(originalPdf)`. */
export function overridePdf({ pdfRenderer }, createOverrides) {
  const { openPdf } = pdfRenderer;
  pdfRenderer.openPdf = async (uri) => {
    const { pdf } = await openPdf(uri);
    return { status: 'open', pdf: { ...pdf, ...createOverrides(pdf) } };
  };
}
