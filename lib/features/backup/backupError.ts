export type RefusalReason =
  'foreign' | 'truncated' | 'damaged' | 'newerVersion' | 'unsafePath' | 'tooLarge';

/** An archive that cannot be restored. The library is unchanged when this is thrown. */
export class BackupRefusedError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
    this.name = 'BackupRefusedError';
  }
}
