import { exportSelection } from '@/lib/features/sharing/exportSelection';
import { loadShareSelection } from '@/lib/features/sharing/shareSelection';
import { readPdf } from '@/test/support/readPdf';
import { seedDocument } from '@/test/support/seedDocument';

export const CSV_NAME = 'Wristfolio documents.csv';

export async function runExport(
  dependencies,
  exportFunction,
  seeds,
  { pageIndex, ...options } = {},
) {
  const documentIds = seeds.map(({ document }) => document.id);
  const selection = await loadShareSelection(dependencies, { documentIds, pageIndex });
  const { signal } = new AbortController();
  const defaultOptions = { format: 'pdf', quality: 'full', signal, onProgress: () => {} };
  return exportFunction(dependencies, selection, { ...defaultOptions, ...options });
}

export async function exportDocuments(dependencies, seeds, options) {
  const result = await runExport(dependencies, exportSelection, seeds, options);
  return { ...result, bytes: Buffer.from(await dependencies.fileStore.readBytes(result.path)) };
}

export async function exportPage(dependencies, pageOptions) {
  const seed = await seedDocument(dependencies, { pages: [pageOptions] });
  return (await readPdf((await exportDocuments(dependencies, [seed])).bytes)).pages[0];
}

export function seedTexts(dependencies, title, ...texts) {
  return seedDocument(dependencies, { title, pages: texts.map((text) => ({ text })) });
}

export async function listPageTexts(bytes) {
  return (await readPdf(bytes)).pages.map((page) => page.text);
}
