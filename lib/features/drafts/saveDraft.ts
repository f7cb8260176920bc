import type { SqlReader, Transaction } from '@/lib/database/database';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import { getDocument, insertDocument } from '@/lib/features/documents/documentRows';
import { isPageEdited } from '@/lib/features/pages/page';
import { indexDocumentInfo } from '@/lib/features/search/searchIndex';
import {
  cancelFileDeletions,
  type DeletionDependencies,
} from '@/lib/features/storage/fileDeletions';
import type { Dependencies } from '@/lib/foundation/dependencies';

import {
  combineSourceTypes,
  listUnreadableFiles,
  listUsedFiles,
  type Draft,
  type DraftFile,
  type DraftPage,
} from './draft';
import { commitAndDeleteFiles, deleteStaleVariants } from './draftCleanup';
import { deleteDraftRows, isDraftStored } from './draftRows';
import { getDefaultInfo, getOriginalFile } from './draftTitles';
import { assertDraftSavable, insertDraftPage } from './savedPages';
import { planSeparateDocuments, type DocumentPlan } from './separateDocuments';

export type SaveDependencies = DeletionDependencies & Dependencies<'clock' | 'events'>;

type SharedInfo = Omit<DocumentInfo, 'title'>;

const sharedInfoSchema = documentInfoSchema.omit({ title: true });

function isUneditedCopyOfFile(pages: readonly DraftPage[], file: DraftFile): boolean {
  return (
    pages.length === file.pageCount &&
    pages.every((page, index) => page.origin?.pageIndex === index && !isPageEdited(page))
  );
}

/** Returns `id`, or null if that category was deleted after the draft was stored. */
async function resolveCategoryId(reader: SqlReader, id: string | null): Promise<string | null> {
  const [row] = await reader.query<{ id: string }>('SELECT id FROM categories WHERE id = ?', [id]);
  return row?.id ?? null;
}

async function insertPlannedDocument(
  transaction: Transaction,
  draft: Draft,
  { pages, ...plan }: DocumentPlan,
  info: SharedInfo,
  time: number,
): Promise<void> {
  const originalFile = getOriginalFile(draft, pages);
  await insertDocument(transaction, {
    ...info,
    ...plan,
    categoryId: await resolveCategoryId(transaction, info.categoryId),
    pageCount: pages.length,
    sourceType: combineSourceTypes(listUsedFiles(draft, pages).map((file) => file.sourceType)),
    originalPath: originalFile?.path ?? null,
    isEdited: originalFile !== null && !isUneditedCopyOfFile(pages, originalFile),
    createdAt: time,
    updatedAt: time,
    lastOpenedAt: null,
  });
  await indexDocumentInfo(transaction, plan.id);
  for (const [orderIndex, page] of pages.entries()) {
    await insertDraftPage(transaction, page, plan.id, orderIndex);
  }
}

async function saveDocuments(
  dependencies: SaveDependencies,
  draft: Draft,
  plans: readonly DocumentPlan[],
  info: SharedInfo,
): Promise<void> {
  assertDraftSavable(draft);
  await deleteStaleVariants(dependencies, draft.pages);
  const time = dependencies.clock.getTime();
  await commitAndDeleteFiles(dependencies, async (transaction) => {
    const isStored = await isDraftStored(transaction, draft.id);
    for (const plan of plans) {
      if (await getDocument(transaction, plan.id)) continue;
      if (!isStored) throw new Error(`Draft ${draft.id} was discarded`);
      await insertPlannedDocument(transaction, draft, plan, info, time);
    }
    await deleteDraftRows(transaction, draft.id);
    await cancelFileDeletions(
      transaction,
      listUnreadableFiles(draft).map((file) => file.path),
    );
  });
  dependencies.events.emit('documentsChanged', { documentIds: plans.map((plan) => plan.id) });
}

/**
 * Saves `draft` as one new document and returns its id. Fields missing from `info` take their
 * defaults. A repeated call returns the same id. A rejection leaves `draft` unchanged.
 */
export async function saveDraft(
  dependencies: SaveDependencies,
  draft: Draft,
  info: Partial<DocumentInfo> = {},
): Promise<string> {
  const defaultInfo = getDefaultInfo(draft);
  const { title, ...sharedInfo } = documentInfoSchema.parse({ ...defaultInfo, ...info });
  const hasDefaultTitle = title === documentInfoSchema.parse(defaultInfo).title;
  const plan = { id: draft.id, title, hasDefaultTitle, pages: draft.pages };
  await saveDocuments(dependencies, draft, [plan], sharedInfo);
  return plan.id;
}

/**
 * Saves `draft` as the documents of `planSeparateDocuments` in one transaction, and returns their
 * ids.
 */
export async function saveSeparateDocuments(
  dependencies: SaveDependencies,
  draft: Draft,
  info: SharedInfo & { title?: string },
  usesFileNames: boolean,
): Promise<string[]> {
  const plans = planSeparateDocuments(draft, usesFileNames, info.title);
  await saveDocuments(dependencies, draft, plans, sharedInfoSchema.parse(info));
  return plans.map((plan) => plan.id);
}
