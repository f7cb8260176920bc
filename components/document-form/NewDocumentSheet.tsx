import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useCloseGuard } from '@/components/useCloseGuard';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { documentInfoSchema } from '@/lib/features/documents/documentInfoSchema';
import { commonStrings, splitMergeStrings } from '@/lib/i18n/strings';

import { NotesField, TitleField } from './DocumentInfoFields';

interface NewDocumentSheetProps {
  title: string;
  /** A new value updates the fields that are not dirty. */
  defaultInfo: DocumentInfo;
  /** Sentences that describe the side effects of submitting. */
  messages: readonly string[];
  submitLabel: string;
  isPending: boolean;
  onSubmit: (info: DocumentInfo) => Promise<void>;
  onClose: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
  /** Shown above the submit button. */
  alert?: ReactNode;
}

/**
 * The form for the document that a split or a merge creates. It has a notes field only if
 * `defaultInfo.notes` is not empty.
 */
export function NewDocumentSheet(props: NewDocumentSheetProps): ReactNode {
  const { title, defaultInfo, messages, submitLabel, isPending, onSubmit, onClose } = props;
  const { control, formState, handleSubmit } = useForm({
    values: defaultInfo,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(documentInfoSchema),
    mode: 'onChange',
  });
  const isDirty = Object.keys(formState.dirtyFields).length > 0;

  const { requestClose, discardSheet } = useCloseGuard({
    discardMessage: splitMergeStrings.discardMessage,
    hasChanges: () => isDirty,
    onClose,
  });

  function requestCloseUnlessPending(): void {
    if (!isPending) requestClose();
  }

  return (
    <>
      <Sheet title={title} onClose={requestCloseUnlessPending}>
        {props.children}
        <TitleField control={control} />
        {defaultInfo.notes !== '' && <NotesField control={control} />}
        <AppText variant="secondary" color="textSecondary">
          {messages.join(' ')}
        </AppText>
        {props.alert}
        <Button
          label={submitLabel}
          isPending={isPending}
          waitsForSheet
          onPress={() => void handleSubmit(onSubmit)()}
        />
        <Button
          label={commonStrings.cancel}
          variant="outlined"
          isDisabled={isPending}
          waitsForSheet
          onPress={requestClose}
        />
      </Sheet>
      {discardSheet}
    </>
  );
}
