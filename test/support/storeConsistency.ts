import fs from 'node:fs';
import path from 'node:path';

import { listDrafts } from '@/lib/features/drafts/draftRows';
import { getDerivedDirectory } from '@/lib/features/pages/pageFiles';
import { getEditKey } from '@/lib/features/pages/pageGeometry';
import { listPageImages } from '@/lib/features/pages/pageRows';
import { indexCategory, indexDocumentInfo, indexPage } from '@/lib/features/search/searchIndex';

/** Lists every file of the file store in `baseDirectory`, by relative path. */
export function listStoredFiles({ baseDirectory }) {
  const rootDirectory = path.join(baseDirectory, 'files');
  if (!fs.existsSync(rootDirectory)) return [];
  return fs
    .readdirSync(rootDirectory, { recursive: true })
    .filter((name) => fs.statSync(path.join(rootDirectory, name)).isFile())
    .sort();
}

/** Expects that each file belongs to a document or a draft, and that each source file exists. */
export async function expectNoOrphanedOrMissingFile(dependencies) {
  const { database } = dependencies;
  const documents = await database.query('SELECT id, original_path AS originalPath FROM documents');
  const drafts = await listDrafts(database);
  const draftPageRows = await database.query('SELECT page_json AS pageJson FROM draft_pages');
  const draftPages = draftPageRows.map((row) => JSON.parse(row.pageJson));
  const pages = [...draftPages];
  for (const { id } of documents) pages.push(...(await listPageImages(database, id)));

  const sourcePaths = new Set([
    ...pages.map((page) => page.sourcePath),
    ...documents.map((document) => document.originalPath).filter(Boolean),
    ...drafts.flatMap((draft) => draft.files.map((file) => file.path)),
  ]);
  const derivedPrefixes = pages.map(
    (page) => `${getDerivedDirectory(page.id)}/${getEditKey(page)}.`,
  );
  // A draft keeps the images of its earlier edits until it is saved or discarded.
  const draftDirectories = draftPages.map((page) => getDerivedDirectory(page.id));
  const storedPaths = listStoredFiles(dependencies).filter(
    (name) =>
      !derivedPrefixes.some((prefix) => name.startsWith(prefix)) &&
      !draftDirectories.includes(path.dirname(name)),
  );
  expect(storedPaths).toEqual([...sourcePaths].sort());
}

async function readIndex(reader) {
  const readTable = (tableName) =>
    reader.query(`SELECT CAST(rowid AS TEXT) AS id, tokens FROM ${tableName} WHERE tokens <> ''`);
  return {
    text: await readTable('search_text'),
    titles: await readTable('search_titles'),
    categories: await reader.query('SELECT id, search_tokens FROM categories'),
  };
}

/** Expects that rebuilding the search index of `database` changes nothing. */
export async function expectCurrentSearchIndex({ database }) {
  const storedIndex = await readIndex(database);
  await database.runTransaction(async (transaction) => {
    await transaction.execute('DELETE FROM search_text; DELETE FROM search_titles');
    for (const { id } of await transaction.query('SELECT id FROM categories')) {
      await indexCategory(transaction, id);
    }
    for (const { id } of await transaction.query('SELECT id FROM documents')) {
      await indexDocumentInfo(transaction, id);
    }
    for (const { id } of await transaction.query('SELECT id FROM pages')) {
      await indexPage(transaction, id);
    }
  });
  expect(storedIndex).toEqual(await readIndex(database));
}
