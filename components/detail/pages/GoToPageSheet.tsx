import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { SelectablePage } from '@/components/SelectablePage';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import type { PageImage } from '@/lib/features/pages/page';
import { createPageNumberSchema } from '@/lib/features/pages/pageNumberSchema';
import { commonStrings, detailStrings as strings } from '@/lib/i18n/strings';

interface GoToPageSheetProps {
  pages: readonly PageImage[];
  pageIndex: number;
  onSelect: (pageIndex: number) => void;
  onClose: () => void;
}

export function GoToPageSheet({
  pages,
  pageIndex,
  onSelect,
  onClose,
}: GoToPageSheetProps): ReactNode {
  return (
    <Sheet title={strings.goToPage} onClose={onClose}>
      <View role="radiogroup" aria-label={strings.pages} style={styles.strip}>
        <FlashList
          horizontal
          data={pages}
          initialScrollIndex={Math.max(0, pageIndex - 1)}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <Touchable
              label={commonStrings.formatPageNumber(index + 1)}
              role="radio"
              aria-checked={index === pageIndex}
              onPress={() => onSelect(index)}
              style={styles.thumbnail}
            >
              <SelectablePage page={item} pageNumber={index + 1} isSelected={index === pageIndex} />
            </Touchable>
          )}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        />
      </View>
      <PageNumberForm pageCount={pages.length} onSelect={onSelect} />
    </Sheet>
  );
}

interface PageNumberFormProps extends Pick<GoToPageSheetProps, 'onSelect'> {
  pageCount: number;
}

function PageNumberForm({ pageCount, onSelect }: PageNumberFormProps): ReactNode {
  const pageNumberSchema = createPageNumberSchema(
    pageCount,
    strings.formatInvalidPageNumber(pageCount),
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ pageNumber: pageNumberSchema })),
    defaultValues: { pageNumber: '' },
  });
  const submitPageNumber = handleSubmit(({ pageNumber }) => onSelect(pageNumber - 1));

  return (
    <>
      <Controller
        control={control}
        name="pageNumber"
        render={({ field, fieldState }) => (
          <TextField
            label={strings.pageNumber}
            placeholder={strings.formatPageRange(pageCount)}
            errorMessage={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitPageNumber()}
            inputMode="numeric"
          />
        )}
      />
      <Button label={strings.go} onPress={() => submitPageNumber()} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -5 },
  thumbnail: { width: 90, paddingHorizontal: 5 },
});
