import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';

import type { IncomingFile } from '@/lib/services/fileStore';

import { clearPickerInbox } from '../externalCopies';
import { runWrite } from '../storageSpace';

export async function pickFiles(options: DocumentPickerOptions): Promise<IncomingFile[]> {
  const { assets } = await runWrite(() =>
    getDocumentAsync({ ...options, copyToCacheDirectory: true }),
  ).finally(clearPickerInbox);
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}
