import { requireWithNode } from './requireWithNode';

const { getDocument, OPS, VerbosityLevel } = requireWithNode('pdfjs-dist/legacy/build/pdf.mjs');

async function readPage(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const [imageId] = argsArray[fnArray.indexOf(OPS.paintImageXObject)];
  const [, , width, height] = page.view;
  // Null if the image does not decode.
  const image = await new Promise((resolve) => page.objs.get(imageId, resolve));
  const { items } = await page.getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
  return {
    width,
    height,
    image,
    text: text.trim(),
    textItems: items.filter(({ str }) => str.trim()),
  };
}

/** Parses `bytes` with pdf.js. A page's `image` is its first one, and its size is in points. */
export async function readPdf(bytes: Uint8Array) {
  const data = Uint8Array.from(bytes);
  const pdf = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  const { info } = await pdf.getMetadata();
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  const bookmarks = [];
  for (const { title, dest } of (await pdf.getOutline()) ?? []) {
    bookmarks.push({ title, pageIndex: await pdf.getPageIndex(dest[0]) });
  }
  await pdf.destroy();
  return { title: info.Title, pages, bookmarks };
}
