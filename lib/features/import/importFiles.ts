import { createDraft, type Draft } from '@/lib/features/drafts/draft';
import { appendImportedPage, removeFiles } from '@/lib/features/drafts/draftEdits';
import type { Dependencies } from '@/lib/foundation/dependencies';
import { deleteUnreferencedFiles } from '@/lib/features/storage/fileDeletions';
import type { IncomingFile } from '@/lib/services/fileStore';

import { importPendingFiles, type ImportDependencies } from './importPendingFiles';
import type { Refusal } from './refusal';
import { listStoredPaths, stageFiles, type ImportSource } from './stageFiles';

interface ImportOptions {
  source?: ImportSource;
  /** The draft to add the pages to. The default is a new one. */
  draft?: Draft;
  onPageImported?: (draft: Draft) => void;
}

/**
 * Runs both steps of an import for a caller that has no Redux store. It also resumes the pending
 * files of `options.draft`. If every file is refused, a new draft has no pages and is not stored.
 */
export async function importFiles(
  dependencies: ImportDependencies & Dependencies<'clock'>,
  incomingFiles: readonly IncomingFile[],
  options: ImportOptions = {},
): Promise<{ draft: Draft; refusals: Refusal[] }> {
  let draft = options.draft ?? createDraft(dependencies);
  const getDraft = (): Draft => draft;
  const source = options.source ?? 'files';
  const unstagedFiles = incomingFiles.map((file) => ({ ...file, source }));
  const { files, refusals, deferredFiles } = await stageFiles(
    dependencies,
    getDraft,
    unstagedFiles,
  );
  if (deferredFiles.length > 0) {
    await deleteUnreferencedFiles(dependencies, listStoredPaths(deferredFiles));
    throw new Error(`${deferredFiles.length} of incomingFiles could not be stored`);
  }
  draft = { ...draft, files: [...draft.files, ...files] };

  await importPendingFiles(dependencies, {
    getDraft,
    onPageImported(file, page) {
      draft = appendImportedPage(draft, file, page);
      options.onPageImported?.(draft);
    },
    onFileRefused(fileId, refusal) {
      draft = removeFiles(draft, [fileId]);
      refusals.push(refusal);
    },
  });
  return { draft, refusals };
}
