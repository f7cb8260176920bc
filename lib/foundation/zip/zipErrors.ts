export type ZipFailureReason =
  'foreign' | 'truncated' | 'damaged' | 'passwordProtected' | 'unsafePath' | 'tooLarge';

/** The archive's central directory is unreadable, so no entry can be read. */
export class UnreadableZipError extends Error {
  constructor(
    readonly reason: ZipFailureReason,
    message: string,
  ) {
    super(message);
    this.name = 'UnreadableZipError';
  }
}

/** One entry is missing, invalid or corrupt. The rest of its archive can still be read. */
export class DamagedEntryError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'DamagedEntryError';
  }
}
