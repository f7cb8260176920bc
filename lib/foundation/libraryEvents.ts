import type { Emitter } from 'mitt';

/** Each event is emitted after its transaction commits. */
export type LibraryEventMap = {
  /** Documents were created or deleted, or their information or pages changed. */
  documentsChanged: { documentIds: readonly string[] };
  /** A date, an amount, an expiry, a reminder, a suggested title or a pass can have changed. */
  detailsChanged: { documentIds: readonly string[]; source: 'user' | 'analyzer' };
  /** Scheduling the documents' notifications failed, or succeeded after a failure. */
  reminderStatusChanged: { documentIds: readonly string[] };
  documentOpened: { documentId: string };
  /** A page's recognition status, text or codes changed. */
  recognitionChanged: { documentId: string; pageId: string };
  /** The document's failed recognition steps were reset to `pending`. */
  recognitionRetried: { documentId: string };
  /** The remaining retention times in Recently Deleted were updated. */
  trashTimesChanged: undefined;
  categoriesChanged: undefined;
  watchItemsChanged: { documentIds: readonly string[] };
  /**
   * The files in `file_deletions` were deleted. The erasure of the deleted rows can still be
   * pending.
   */
  filesDeleted: undefined;
  settingsChanged: undefined;
  /** A statement failed because the database file is damaged. */
  databaseDamaged: undefined;
  /** The database file was replaced, which invalidates every cached read. */
  databaseReplaced: { cause: 'deletion' | 'recovery' };
};

export type LibraryEvents = Emitter<LibraryEventMap>;
