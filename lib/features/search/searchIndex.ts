import type { Transaction } from '@/lib/database/database';

/** Call it after inserting a document or changing its title, notes, category or category name. */
export async function indexDocumentInfo(
  _transaction: Transaction,
  _documentId: string,
): Promise<void> {}

/** Call it after changing a page's text or codes. Deleted pages and documents need no call. */
export async function indexPage(_transaction: Transaction, _pageId: string): Promise<void> {}
