export type BackupRefusalReason =
  'foreign' | 'truncated' | 'damaged' | 'newerVersion' | 'unsafePath' | 'tooLarge';

/** An archive that cannot be restored. The library is unchanged when this is thrown. */
export class BackupRefusedError extends Error {
  constructor(
    readonly reason: BackupRefusalReason,
    message: string,
  ) {
    super(message);
    this.name = 'BackupRefusedError';
  }
}
