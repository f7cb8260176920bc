import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import {
  createPageRangeSchema,
  type PageRange,
  type PageRangeInput,
} from '@/lib/features/watch/pageRange';
import { watchStrings } from '@/lib/i18n/strings';

const FIELDS = [
  { name: 'firstPageNumber', label: watchStrings.rangeFirst },
  { name: 'lastPageNumber', label: watchStrings.rangeLast },
] as const;

interface PageRangeFormProps {
  pageCount: number;
  /** Shows a second button, which adds the range to the selection instead of replacing it. */
  canAdd: boolean;
  onSelect: (range: PageRange, isAdded: boolean) => void;
}

export function PageRangeSheet({
  onClose,
  ...formProps
}: PageRangeFormProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={watchStrings.rangeTitle} onClose={onClose}>
      <PageRangeForm {...formProps} />
    </Sheet>
  );
}

function PageRangeForm({ pageCount, canAdd, onSelect }: PageRangeFormProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { control, handleSubmit } = useForm<PageRangeInput, unknown, PageRange>({
    resolver: zodResolver(createPageRangeSchema(pageCount)),
    defaultValues: { firstPageNumber: '1', lastPageNumber: String(pageCount) },
  });
  const submitRange = (isAdded: boolean): void =>
    void handleSubmit((range) => onSelect(range, isAdded))();

  return (
    <>
      <View style={[styles.fields, !isLargeText && styles.row]}>
        {FIELDS.map(({ name, label }) => (
          <View key={name} style={!isLargeText && styles.field}>
            <Controller
              control={control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label={label}
                  value={field.value}
                  onChangeText={field.onChange}
                  onBlur={field.onBlur}
                  errorMessage={fieldState.error?.message}
                  inputMode="numeric"
                  selectTextOnFocus
                />
              )}
            />
          </View>
        ))}
      </View>
      <Button label={watchStrings.rangeSelect} onPress={() => submitRange(false)} />
      {canAdd && (
        <Button label={watchStrings.rangeAdd} variant="tinted" onPress={() => submitRange(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, marginTop: -8 },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
