import type { SqlReader } from '@/lib/database/database';
import { ORPHAN_BATCH_SIZE } from '@/lib/features/storage/deleteOrphanedFiles';
import { listSourcePaths } from '@/lib/features/storage/directories';
import { selectUnreferencedPaths } from '@/lib/features/storage/unreferencedPaths';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { captureStrings } from '@/lib/i18n/strings';
import type { FileStore } from '@/lib/services/fileStore';

import { createDraft, type Draft, type DraftFile, type ImportFailure } from './draft';
import type { DraftHolder } from './draftHolder';
import { listPossibleOriginalPaths, parseSourcePath, hasDocumentKey } from './sourcePaths';

/** Page Review mounts every tile, so a larger recovery is split into several drafts. */
export const RECOVERED_DRAFT_PAGE_COUNT = 200;

/** A source file that has no row and was not recorded for deletion. */
export interface RecoveredFile {
  path: string;
  /** For a PDF or TIFF, the number of its rendered pages without a row, and at least 1. */
  estimatedPageCount: number;
}

type RecoveryDependencies = Dependencies<'database' | 'fileStore' | 'storageMutex'>;

function getSourceType(path: string): DraftFile['sourceType'] {
  if (path.endsWith('.pdf')) return 'pdf';
  return parseSourcePath(path)?.isScan ? 'scan' : 'image';
}

async function selectUnrecordedPaths(reader: SqlReader, paths: string[]): Promise<string[]> {
  const rows = await reader.query<{ path: string }>(
    `SELECT value AS path FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM file_deletions WHERE file_deletions.path = value)`,
    [JSON.stringify(paths)],
  );
  return rows.map((row) => row.path);
}

async function selectOrphanedPaths(
  { database, fileStore, storageMutex }: RecoveryDependencies,
  paths: readonly string[],
): Promise<string[]> {
  return storageMutex.runExclusive(async () => {
    const unreferencedPaths = await selectUnreferencedPaths(database, paths);
    const orphanedPaths = await selectUnrecordedPaths(database, unreferencedPaths);
    // A file can be deleted, and its record with it, after the directory was listed.
    const existsFlags = await Promise.all(orphanedPaths.map((path) => fileStore.exists(path)));
    return orphanedPaths.filter((_, index) => existsFlags[index]);
  });
}

/** Maps each of `sourcePaths` to the paths of its rendered pages. A rendered page is not a key. */
function groupRenderedPaths(sourcePaths: readonly string[]): Map<string, string[]> {
  const renderedPathsByPath = new Map<string, string[]>(sourcePaths.map((path) => [path, []]));
  for (const path of sourcePaths) {
    for (const originalPath of listPossibleOriginalPaths(path)) {
      const renderedPaths = renderedPathsByPath.get(originalPath);
      if (!renderedPaths) continue;
      renderedPaths.push(path);
      renderedPathsByPath.delete(path);
    }
  }
  return renderedPathsByPath;
}

/**
 * Lists the unreferenced source files, unordered. A PDF, TIFF or Wallet file replaces its rendered
 * pages. `getOpenDrafts` returns the drafts in memory, whose files can lack rows while storage is
 * full.
 */
export async function listRecoveredFiles(
  dependencies: RecoveryDependencies,
  getOpenDrafts: () => readonly Draft[],
): Promise<RecoveredFile[]> {
  const renderedPathsByPath = groupRenderedPaths(await listSourcePaths(dependencies.fileStore));
  const paths = [...renderedPathsByPath.keys()];
  const orphanedPaths: string[] = [];
  for (let offset = 0; offset < paths.length; offset += ORPHAN_BATCH_SIZE) {
    const batchPaths = paths.slice(offset, offset + ORPHAN_BATCH_SIZE);
    orphanedPaths.push(...(await selectOrphanedPaths(dependencies, batchPaths)));
  }

  const openPaths = new Set(getOpenDrafts().flatMap(({ files }) => files.map(({ path }) => path)));
  const files: RecoveredFile[] = [];
  for (const path of orphanedPaths.filter((orphanedPath) => !openPaths.has(orphanedPath))) {
    const renderedPaths = renderedPathsByPath.get(path) ?? [];
    // The rendered pages of an unreadable file can have been saved without it.
    const unsavedPaths =
      renderedPaths.length > 0
        ? await selectUnreferencedPaths(dependencies.database, renderedPaths)
        : [];
    files.push({ path, estimatedPageCount: Math.max(1, unsavedPaths.length) });
  }
  return files;
}

/** Groups `files` by the document that they were added to, each group and its files oldest first. */
async function groupByDocument(
  fileStore: FileStore,
  files: readonly RecoveredFile[],
): Promise<RecoveredFile[][]> {
  const entries = await Promise.all(
    files.map(async (file) => {
      const name = parseSourcePath(file.path);
      const time = name?.addedAt ?? (await fileStore.getModificationTime(file.path));
      return { file, time, key: name?.documentKey ?? file.path };
    }),
  );
  entries.sort(
    (first, second) => first.time - second.time || (first.file.path < second.file.path ? -1 : 1),
  );
  const groups = new Map<string, RecoveredFile[]>();
  for (const { file, key } of entries) {
    const group = groups.get(key) ?? [];
    group.push(file);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function createDraftFile(
  { idGenerator }: Dependencies<'idGenerator'>,
  path: string,
  fileNumber: number,
): DraftFile {
  return {
    id: idGenerator.createId(),
    name: captureStrings.formatRecoveredName(fileNumber),
    path,
    incomingUri: null,
    sourceType: getSourceType(path),
    pageCount: null,
    importedPageCount: 0,
  };
}

/**
 * Creates a draft from the oldest of `files`. It adds one document's files at a time, until it has
 * at least `RECOVERED_DRAFT_PAGE_COUNT` pages.
 */
export async function createRecoveredDraft(
  dependencies: Dependencies<'clock' | 'fileStore' | 'idGenerator'>,
  files: readonly RecoveredFile[],
): Promise<Draft> {
  const selectedFiles: RecoveredFile[] = [];
  let pageCount = 0;
  for (const group of await groupByDocument(dependencies.fileStore, files)) {
    if (pageCount >= RECOVERED_DRAFT_PAGE_COUNT) break;
    selectedFiles.push(...group);
    for (const file of group) pageCount += file.estimatedPageCount;
  }
  return {
    ...createDraft(dependencies),
    isRecovered: true,
    files: selectedFiles.map(({ path }, index) => createDraftFile(dependencies, path, index + 1)),
  };
}

/** True if `file` was recovered into `draft`, and false if the user added it afterwards. */
export function isRecoveredFile(draft: Draft, file: DraftFile): boolean {
  return draft.isRecovered && !hasDocumentKey(file.path, draft.id);
}

/**
 * Marks the recovered `file` as unreadable with `failure`, and queues its rendered pages for import
 * instead. `file` is not deleted, because it can be the only copy.
 */
export async function skipRecoveredFile(
  dependencies: RecoveryDependencies & Dependencies<'idGenerator'>,
  holder: DraftHolder,
  file: DraftFile,
  failure: ImportFailure,
): Promise<void> {
  const sourcePaths = await listSourcePaths(dependencies.fileStore);
  const renderedPaths = groupRenderedPaths(sourcePaths).get(file.path) ?? [];
  const orphanedPaths = (await selectOrphanedPaths(dependencies, renderedPaths)).sort();
  holder.updateDraft((draft) => {
    const renderedFiles = orphanedPaths.map((path, index) =>
      createDraftFile(dependencies, path, draft.files.length + index + 1),
    );
    return {
      ...draft,
      files: draft.files.flatMap((draftFile): DraftFile[] =>
        draftFile.id === file.id
          ? [{ ...draftFile, isUnreadable: true }, ...renderedFiles]
          : [draftFile],
      ),
      failures: [...draft.failures.filter(({ fileName }) => fileName !== file.name), failure],
    };
  });
  await holder.storeDraft();
}

/** Lists the files of the recovered `draft` that a document refers to again after a restore. */
export async function listRestoredFiles(reader: SqlReader, draft: Draft): Promise<DraftFile[]> {
  const rows = await reader.query<{ path: string }>(
    `SELECT value AS path FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM pages WHERE source_path = value)
       OR EXISTS (SELECT 1 FROM documents WHERE original_path = value)`,
    [JSON.stringify(draft.files.map((file) => file.path))],
  );
  const restoredPaths = new Set(rows.map((row) => row.path));
  return draft.files.filter((file) => restoredPaths.has(file.path));
}
