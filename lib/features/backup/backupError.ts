export type BackupRefusalReason =
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'newerVersion'
  | 'passwordProtected'
  | 'severalBackups'
  | 'unsafePath'
  | 'unsupportedCompression'
  | 'tooLarge';

/** An archive of which nothing can be restored. */
export class BackupRefusedError extends Error {
  constructor(
    readonly reason: BackupRefusalReason,
    message: string,
  ) {
    super(message);
    this.name = 'BackupRefusedError';
  }
}

/** One entry is missing, invalid or corrupt. The rest of its archive can still be restored. */
export class DamagedEntryError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'DamagedEntryError';
  }
}
