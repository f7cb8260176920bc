import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useAction } from '@/hooks/useAction';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { commonStrings, documentFormStrings } from '@/lib/i18n/strings';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';
import { useCloseGuard } from './useCloseGuard';

interface LineEntrySheetProps {
  title: string;
  label: string;
  placeholder?: string;
  submitLabel: string;
  discardMessage: string;
  initialText: string;
  schema: z.ZodString;
  maxCharacterCount: number;
  /** Resolves with the field's error message, or with null to close the sheet. */
  onSubmit: (text: string) => Promise<string | null>;
  onClose: () => void;
}

/**
 * A sheet with one single-line field. Closing it needs a confirmation if the text differs from
 * `initialText`.
 */
export function LineEntrySheet(props: LineEntrySheetProps): ReactNode {
  const { title, discardMessage, initialText, schema, onClose } = props;
  const form = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });

  const { requestClose, discardSheet } = useCloseGuard({
    discardMessage,
    hasChanges: () => form.getValues('text').trim() !== initialText,
    onClose,
  });

  return (
    <>
      <Sheet title={title} onClose={requestClose}>
        <LineEntryForm {...props} form={form} onCancel={requestClose} />
      </Sheet>
      {discardSheet}
    </>
  );
}

interface LineEntryFormProps extends LineEntrySheetProps {
  form: UseFormReturn<{ text: string }>;
  onCancel: () => void;
}

function LineEntryForm({
  form: { control, handleSubmit, setError },
  label,
  placeholder,
  submitLabel,
  maxCharacterCount,
  onSubmit,
  onCancel,
  onClose,
}: LineEntryFormProps): ReactNode {
  const { runAction, isPending } = useAction();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'text' });

  const submitText = handleSubmit(({ text }) =>
    runAction(async () => {
      const message = await onSubmit(text);
      if (message === null) onClose();
      else setError('text', { message });
    }),
  );

  return (
    <>
      <TextField
        label={label}
        placeholder={placeholder}
        counter={documentFormStrings.formatCounter(countCharacters(value), maxCharacterCount)}
        errorMessage={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => submitText()}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
      />
      <Button label={submitLabel} isPending={isPending} onPress={() => submitText()} />
      <Button label={commonStrings.cancel} variant="outlined" onPress={onCancel} />
    </>
  );
}
