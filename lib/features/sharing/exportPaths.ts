import { TEMPORARY_DIRECTORY } from '@/lib/features/storage/directories';

/**
 * Files handed to the share sheet. The recipient can read one after the share call has resolved,
 * so it stays until the next launch or until a document is deleted.
 */
export const EXPORTS_DIRECTORY = `${TEMPORARY_DIRECTORY}/exports`;
