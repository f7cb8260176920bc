import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryNameSheet } from '@/components/categories/CategoryNameSheet';
import { Chip } from '@/components/Chip';
import { useRuntime } from '@/hooks/useRuntime';
import type { CountedCategory } from '@/lib/features/categories/category';
import { createCategory } from '@/lib/features/categories/editCategories';
import { categoryStrings, commonStrings, documentFormStrings } from '@/lib/i18n/strings';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';

import { CategoryListSheet } from './CategoryListSheet';

const MAX_CHIP_COUNT = 7;

interface CategoryPickerProps {
  /** Null selects Uncategorized. Undefined selects nothing. */
  value: string | null | undefined;
  onChange: (categoryId: string | null) => void;
}

/**
 * Returns the `MAX_CHIP_COUNT` most used `categories` and `selectedId`, in their original order.
 */
function selectChipCategories(
  categories: readonly CountedCategory[],
  selectedId: CategoryPickerProps['value'],
): CountedCategory[] {
  const mostUsed = [...categories]
    .sort((first, second) => second.documentCount - first.documentCount)
    .slice(0, MAX_CHIP_COUNT);
  return categories.filter((category) => category.id === selectedId || mostUsed.includes(category));
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const runtime = useRuntime();
  const { data: categories = [] } = useListCategoriesQuery();
  const [openSheet, setOpenSheet] = useState<'list' | 'new' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View role="radiogroup" aria-label={documentFormStrings.category} style={styles.chips}>
      <Chip
        label={commonStrings.uncategorized}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {selectChipCategories(categories, value).map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === value} onPress={() => onChange(id)} />
      ))}
      {categories.length > MAX_CHIP_COUNT && (
        <Chip
          label={categoryStrings.formatShowAll(categories.length)}
          icon="magnify"
          onPress={() => setOpenSheet('list')}
        />
      )}
      <Chip
        label={categoryStrings.newCategoryChip}
        icon="plus"
        onPress={() => setOpenSheet('new')}
      />
      {openSheet === 'list' && (
        <CategoryListSheet
          categories={categories}
          selectedId={value}
          onSelect={(categoryId) => {
            closeSheet();
            onChange(categoryId);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'new' && (
        <CategoryNameSheet
          onSubmit={async (name) => onChange((await createCategory(runtime, name)).id)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
