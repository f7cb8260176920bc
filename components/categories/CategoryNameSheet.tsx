import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import {
  categoryNameSchema,
  DuplicateCategoryError,
  MAX_CATEGORY_NAME_LENGTH,
} from '@/lib/features/categories/category';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { categoryStrings } from '@/lib/i18n/categories';
import { commonStrings } from '@/lib/i18n/common';
import { documentFormStrings } from '@/lib/i18n/documentForm';

const formSchema = z.object({ name: categoryNameSchema });

interface CategoryNameSheetProps {
  /** The name of the category to rename. Without it, the sheet is for a new category. */
  currentName?: string;
  /** The sheet closes when this resolves, and shows a `DuplicateCategoryError` at the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function CategoryNameSheet(props: CategoryNameSheetProps): ReactNode {
  const { currentName, onClose } = props;
  const initialName = currentName ?? '';
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: initialName } });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose(): void {
    if (form.getValues('name').trim() === initialName) onClose();
    else setIsConfirmingClose(true);
  }

  return (
    <>
      <Sheet
        title={currentName === undefined ? categoryStrings.newCategory : categoryStrings.rename}
        onClose={requestClose}
      >
        <CategoryNameForm {...props} form={form} onCancel={requestClose} />
      </Sheet>
      {isConfirmingClose && (
        <DiscardChangesSheet
          message={categoryStrings.discardNameMessage}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}

interface CategoryNameFormProps extends CategoryNameSheetProps {
  form: UseFormReturn<z.infer<typeof formSchema>>;
  onCancel: () => void;
}

function CategoryNameForm({
  form: { control, handleSubmit, setError },
  currentName,
  onSubmit,
  onCancel,
  onClose,
}: CategoryNameFormProps): ReactNode {
  const { runAction, isPending } = useAction();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });

  const submitName = handleSubmit(({ name }) =>
    runAction(async () => {
      try {
        await onSubmit(name);
        onClose();
      } catch (error) {
        if (!(error instanceof DuplicateCategoryError)) throw error;
        setError('name', { message: categoryStrings.nameTaken(error.existingName) });
      }
    }),
  );

  return (
    <>
      <TextField
        label={categoryStrings.name}
        placeholder={categoryStrings.namePlaceholder}
        counter={documentFormStrings.counter(countCharacters(value), MAX_CATEGORY_NAME_LENGTH)}
        errorMessage={fieldState.error?.message}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => submitName()}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
      />
      <Button
        label={currentName === undefined ? categoryStrings.add : commonStrings.save}
        isPending={isPending}
        onPress={() => submitName()}
      />
      <Button label={commonStrings.cancel} variant="outlined" onPress={onCancel} />
    </>
  );
}
