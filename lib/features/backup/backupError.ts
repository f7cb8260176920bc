import type { ZipFailureReason } from '@/lib/foundation/zip/zipErrors';

export type InvalidBackupReason =
  ZipFailureReason | 'newerVersion' | 'severalBackups' | 'unsupportedCompression';

/** An archive of which nothing can be restored. */
export class InvalidBackupError extends Error {
  constructor(
    readonly reason: InvalidBackupReason,
    message: string,
  ) {
    super(message);
    this.name = 'InvalidBackupError';
  }
}
