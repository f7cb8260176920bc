import { createDraft, type Draft, type ImportFailure } from '@/lib/features/drafts/draft';
import type { DraftHolder } from '@/lib/features/drafts/draftHolder';
import { writeDraft } from '@/lib/features/drafts/draftRows';
import { addIncomingFiles, type ImportSource } from '@/lib/features/import/addIncomingFiles';
import {
  importPendingFiles,
  type ImportDependencies,
} from '@/lib/features/import/importPendingFiles';
import type { IncomingFile } from '@/lib/services/fileStore';

/** Imports `incomingFiles` into `options.draft`, or a new draft, without the Redux store. */
export async function importFiles(
  dependencies: ImportDependencies,
  incomingFiles: readonly IncomingFile[],
  options: { source?: ImportSource; draft?: Draft } = {},
): Promise<{ draft: Draft; failures: ImportFailure[] }> {
  let draft = options.draft ?? createDraft(dependencies);
  const holder: DraftHolder = {
    getDraft: () => draft,
    updateDraft(update) {
      draft = update(draft);
    },
    storeDraft: () =>
      dependencies.database.runTransaction((transaction) => writeDraft(transaction, draft)),
  };
  await addIncomingFiles(dependencies, holder, incomingFiles, options.source ?? 'files');
  await importPendingFiles(dependencies, holder);
  return { draft, failures: draft.failures };
}
