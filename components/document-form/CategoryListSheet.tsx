import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { ToggleRow } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { Category } from '@/lib/features/categories/category';
import { foldText } from '@/lib/features/search/foldText';
import { categoryStrings, commonStrings } from '@/lib/i18n/strings';
import { getCategoryColor } from '@/lib/theme/categoryColor';

interface CategoryListProps {
  categories: readonly Category[];
  selectedId: string | null | undefined;
  onSelect: (categoryId: string) => void;
}

export function CategoryListSheet({
  onClose,
  ...listProps
}: CategoryListProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={categoryStrings.choose} onClose={onClose}>
      <CategoryList {...listProps} />
    </Sheet>
  );
}

function CategoryList({ categories, selectedId, onSelect }: CategoryListProps): ReactNode {
  const [filter, setFilter] = useState('');
  const foldedFilter = foldText(filter.trim());

  return (
    <>
      <TextField
        label={categoryStrings.find}
        placeholder={categoryStrings.find}
        isLabelHidden
        icon="magnify"
        value={filter}
        onChangeText={setFilter}
        autoCorrect={false}
      />
      <View role="radiogroup" aria-label={commonStrings.categories} style={styles.list}>
        <FlashList
          data={categories.filter(({ name }) => foldText(name).includes(foldedFilter))}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id, name, colorIndex } }) => (
            <ToggleRow
              role="radio"
              label={name}
              icon="folder-outline"
              color={getCategoryColor(colorIndex)}
              isChecked={id === selectedId}
              onChange={() => onSelect(id)}
            />
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <AppText color="textSecondary" style={styles.emptyMessage}>
              {categoryStrings.noMatches}
            </AppText>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          nestedScrollEnabled
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet's content scrolls, so the list needs a fixed height to be virtualized.
  list: { height: 335 },
  emptyMessage: { padding: 24, textAlign: 'center' },
});
