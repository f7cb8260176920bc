import { getDocumentAsync } from 'expo-document-picker';

import { clearPickerInbox } from '../externalCopies';
import type { DocumentPicker } from '../pickers';
import { runWrite } from '../storageSpace';

export const documentPicker: DocumentPicker = async (options) => {
  const { assets } = await runWrite(() =>
    getDocumentAsync({ ...options, copyToCacheDirectory: true }),
  ).finally(clearPickerInbox);
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
};
