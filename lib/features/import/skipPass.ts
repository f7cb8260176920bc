import type { Draft, DraftFile, ImportFailureCause } from '@/lib/features/drafts/draft';
import { replaceFile } from '@/lib/features/drafts/draftEdits';
import type { DraftHolder } from '@/lib/features/drafts/draftHolder';
import { storePageCounts } from '@/lib/features/drafts/draftRows';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';

// In both functions, `file.importedPageCount` includes the unreadable pass.

/**
 * True if `file` is a Wallet file that has a later pass or a page in `draft`. The passes of a
 * bundle are independent, so the file fails only if all of them do.
 */
export function canSkipPass(draft: Draft, file: DraftFile): boolean {
  const hasLaterPass = file.importedPageCount !== file.pageCount;
  const hasPage = draft.pages.some(({ origin }) => origin?.fileId === file.id);
  return getWalletFormat(file.path) !== null && (hasLaterPass || hasPage);
}

/**
 * Appends a failure with `cause` for the pass, and stores the page counts of `file`, so that the
 * import resumes after it.
 */
export async function skipPass(
  { database }: Dependencies<'database'>,
  holder: DraftHolder,
  file: DraftFile,
  cause: ImportFailureCause,
): Promise<void> {
  const failure = { fileName: file.name, cause, passNumber: file.importedPageCount };
  holder.updateDraft((draft) => ({
    ...replaceFile(draft, file),
    failures: [...draft.failures, failure],
  }));
  // A kill between these writes can duplicate the failure, but cannot lose it.
  await holder.storeDraft();
  await database.runTransaction((transaction) => storePageCounts(transaction, file));
}
