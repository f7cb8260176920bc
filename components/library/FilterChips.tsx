import { memo, useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ALL_DOCUMENTS, getFilterKey, type LibraryFilter } from '@/lib/database/libraryFilter';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';
import { useListCategoriesQuery } from '@/lib/store/categoriesApi';
import { GUTTER } from '@/lib/theme/metrics';

interface FilterOption extends Pick<ComponentProps<typeof Chip>, 'label' | 'icon' | 'iconColor'> {
  filter: LibraryFilter;
}

interface FilterChipsProps {
  value: LibraryFilter;
  /** Null hides its chip. */
  expiringFilter: LibraryFilter | null;
  onChange: (filter: LibraryFilter) => void;
}

const EXPIRING_CHIP = {
  label: libraryStrings.expiring,
  icon: 'clock-alert-outline',
  iconColor: 'warning',
} as const;

const UNCATEGORIZED_OPTION: FilterOption = {
  filter: { kind: 'uncategorized' },
  label: commonStrings.uncategorized,
};

export const FilterChips = memo(function FilterChips({
  value,
  expiringFilter,
  onChange,
}: FilterChipsProps): ReactNode {
  const { data: categories = [] } = useListCategoriesQuery();
  const listRef = useRef<FlatList<FilterOption>>(null);
  useEffect(() => {
    // `value` can be reset to All programmatically, while that chip is scrolled out of view.
    if (value.kind === 'all') listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [value.kind]);

  // Without `categories`, Uncategorized lists the same documents as All.
  const isUncategorizedShown = categories.length > 0 || value.kind === 'uncategorized';
  const options: FilterOption[] = [
    { filter: ALL_DOCUMENTS, label: libraryStrings.all },
    {
      filter: { kind: 'favorites' },
      label: libraryStrings.favorites,
      icon: 'star',
      iconColor: 'favorite',
    },
    ...(expiringFilter ? [{ filter: expiringFilter, ...EXPIRING_CHIP }] : []),
    ...categories.map(({ id, name }) => ({
      filter: { kind: 'category' as const, categoryId: id },
      label: name,
    })),
    ...(isUncategorizedShown ? [UNCATEGORIZED_OPTION] : []),
  ];

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      accessibilityLabel={libraryStrings.filters}
      data={options}
      keyExtractor={({ filter }) => getFilterKey(filter)}
      renderItem={({ item: { filter, ...chipProps } }) => (
        <View style={styles.chip}>
          <Chip
            {...chipProps}
            isSelected={getFilterKey(filter) === getFilterKey(value)}
            onPress={() => onChange(filter)}
          />
        </View>
      )}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER - 4 },
  chip: { maxWidth: 260, paddingHorizontal: 4 },
});
