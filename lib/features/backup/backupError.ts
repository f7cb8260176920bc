import type { ZipFailureReason } from '@/lib/foundation/zip/zipErrors';

export type BackupRefusalReason =
  ZipFailureReason | 'newerVersion' | 'severalBackups' | 'unsupportedCompression';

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
