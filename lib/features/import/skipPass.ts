import type { Draft, DraftFile, ImportFailureCause } from '@/lib/features/drafts/draft';
import { replaceFile } from '@/lib/features/drafts/draftEdits';
import type { DraftHolder } from '@/lib/features/drafts/draftHolder';
import { storePageCounts } from '@/lib/features/drafts/draftRows';
import { getWalletFormat } from '@/lib/features/pages/walletPass';
import type { Dependencies } from '@/lib/foundation/dependencies';

// In both functions, `file` already counts the unreadable pass as imported.

/** The passes of a bundle are independent, so the file is refused only if none can be read. */
export function canSkipPass(draft: Draft, file: DraftFile): boolean {
  const hasLaterPass = file.importedPageCount !== file.pageCount;
  const hasPage = draft.pages.some(({ origin }) => origin?.fileId === file.id);
  return getWalletFormat(file.path) !== null && (hasLaterPass || hasPage);
}

/** Adds a failure for the pass, and records that the import continues after it. */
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
  // In this order, a kill between the two can repeat the failure, but cannot lose it.
  await holder.storeDraft();
  await database.runTransaction((transaction) => storePageCounts(transaction, file));
}
