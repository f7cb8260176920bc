import { zodResolver } from '@hookform/resolvers/zod';
import { Keyboard } from 'react-native';
import { useForm, type Control } from 'react-hook-form';

import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowToast } from '@/hooks/useShowToast';
import type { DocumentInfo, LibraryDocument } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import { updateDocuments } from '@/lib/features/documents/updateDocuments';
import { commonStrings } from '@/lib/i18n/strings';

export interface InfoForm {
  control: Control<DocumentInfo>;
  isDirty: boolean;
  isSaving: boolean;
  saveChanges: () => void;
  discardChanges: () => void;
}

/**
 * Creates the Info tab's form for `document`. `DocumentDetail` owns it, so that its values persist
 * across tabs. `onInvalid` is called if a submit fails validation.
 */
export function useInfoForm(document: LibraryDocument, onInvalid: () => void): InfoForm {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { runAction, isPending } = useAction();
  const { title, categoryId, notes, isFavorite } = document;
  const savedInfo = { title, categoryId, notes, isFavorite };
  const { control, formState, handleSubmit, reset } = useForm<DocumentInfo>({
    resolver: zodResolver(documentInfoSchema),
    mode: 'onChange',
    values: savedInfo,
    // `FavoriteButton` changes `values` while other fields can be dirty.
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  // `keepDirtyValues` works only while `dirtyFields` is subscribed to.
  const isDirty = Object.values(formState.dirtyFields).includes(true);

  function resetFields(info: DocumentInfo): void {
    Keyboard.dismiss();
    reset(info, { keepDirtyValues: false, keepErrors: false });
  }

  async function saveInfo(info: DocumentInfo): Promise<void> {
    await updateDocuments(runtime, [document.id], info);
    resetFields(info);
    runtime.haptics.play('success');
    showToast({ message: commonStrings.changesSaved });
  }

  return {
    control,
    isDirty,
    isSaving: isPending,
    saveChanges: () => void handleSubmit((info) => runAction(() => saveInfo(info)), onInvalid)(),
    discardChanges: () => resetFields(savedInfo),
  };
}
