import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ToggleRow } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { TextField } from '@/components/TextField';
import type { DocumentInfo } from '@/lib/features/documents/document';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@/lib/features/documents/documentInfoSchema';
import { countCharacters } from '@/lib/foundation/text/typedText';
import { commonStrings, documentFormStrings as strings } from '@/lib/i18n/strings';

import { CategoryPicker } from './CategoryPicker';

interface DocumentInfoFieldsProps {
  control: Control<DocumentInfo>;
  /** Offered as a chip under the title. */
  titleSuggestion?: string | null;
  /** False where the form describes several documents, each with a title of its own. */
  hasTitleField?: boolean;
}

/**
 * The `title` field of `control`. Like `NotesField` it sets no `maxLength`, which counts UTF-16
 * code units and silently truncates pasted text.
 */
export function TitleField({
  control,
  titleSuggestion,
}: Omit<DocumentInfoFieldsProps, 'hasTitleField'>): ReactNode {
  return (
    <Controller
      control={control}
      name="title"
      render={({ field, fieldState }) => (
        <View>
          <TextField
            ref={field.ref}
            testID="title-input"
            label={strings.title}
            counter={strings.formatCounter(countCharacters(field.value), MAX_TITLE_LENGTH)}
            errorMessage={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            returnKeyType="done"
            // The first keystroke replaces a title that the user has not edited.
            selectTextOnFocus={!fieldState.isDirty}
          />
          {titleSuggestion && titleSuggestion !== field.value ? (
            <View style={styles.suggestion}>
              <Chip
                label={strings.formatUseTitle(titleSuggestion)}
                icon="auto-fix"
                onPress={() => field.onChange(titleSuggestion)}
              />
            </View>
          ) : null}
        </View>
      )}
    />
  );
}

export function NotesField({ control }: Pick<DocumentInfoFieldsProps, 'control'>): ReactNode {
  return (
    <Controller
      control={control}
      name="notes"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={commonStrings.notes}
          placeholder={strings.notesPlaceholder}
          counter={strings.formatCounter(countCharacters(field.value), MAX_NOTES_LENGTH)}
          errorMessage={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          multiline
        />
      )}
    />
  );
}

export function DocumentInfoFields({
  control,
  titleSuggestion,
  hasTitleField = true,
}: DocumentInfoFieldsProps): ReactNode {
  return (
    <View style={styles.fields}>
      {hasTitleField && <TitleField control={control} titleSuggestion={titleSuggestion} />}
      <View>
        <SectionHeader label={strings.category} />
        <Controller
          control={control}
          name="categoryId"
          render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
        />
      </View>
      <NotesField control={control} />
      <Controller
        control={control}
        name="isFavorite"
        render={({ field }) => (
          <Card style={styles.favorite}>
            <ToggleRow
              role="switch"
              label={strings.favorite}
              icon="star"
              color="favorite"
              isChecked={field.value}
              onChange={field.onChange}
            />
          </Card>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 4 },
  suggestion: { flexDirection: 'row', marginTop: 4 },
  favorite: { marginTop: 10 },
});
