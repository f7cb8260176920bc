import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import type { LibrarySort } from '@/lib/features/library/libraryView';
import { DEFAULT_SETTINGS, updateSettings } from '@/lib/features/settings/settings';
import { libraryStrings } from '@/lib/i18n/strings';

interface SortOption {
  sort: LibrarySort;
  label: string;
  icon: IconName;
}

// On a narrower screen, or with larger text, the sort's name does not fit beside the count.
const MIN_LABELED_WIDTH = 350;

const { sorts } = libraryStrings;
const DATE_OPTION: SortOption = {
  sort: 'documentDate',
  label: sorts.documentDate,
  icon: 'calendar-month-outline',
};
const SORT_OPTIONS: SortOption[] = [
  { sort: 'newest', label: sorts.newest, icon: 'calendar-blank-outline' },
  { sort: 'title', label: sorts.title, icon: 'sort-alphabetical-variant' },
  { sort: 'recentlyOpened', label: sorts.recentlyOpened, icon: 'history' },
  DATE_OPTION,
];

/**
 * Search ranks its results under every sort but `documentDate`, so Best match keeps `currentSort`.
 */
function listSearchOptions(currentSort: LibrarySort): SortOption[] {
  const sort = currentSort === 'documentDate' ? DEFAULT_SETTINGS.librarySort : currentSort;
  return [{ sort, label: libraryStrings.bestMatch, icon: 'text-search' }, DATE_OPTION];
}

export function SortButton({ isSearch }: { isSearch: boolean }): ReactNode {
  const runtime = useRuntime();
  const { librarySort } = useSettings();
  const { runAction } = useAction();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = isSearch ? listSearchOptions(librarySort) : SORT_OPTIONS;
  const sortName = options.find(({ sort }) => sort === librarySort)?.label ?? '';
  const accessibilityLabel = libraryStrings.formatSortLabel(sortName);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectSort(sort: LibrarySort): void {
    setIsSheetOpen(false);
    void runAction(() => updateSettings(runtime, { librarySort: sort }));
  }

  return (
    <>
      {width / fontScale < MIN_LABELED_WIDTH ? (
        <IconButton
          label={accessibilityLabel}
          icon="sort"
          color="primaryText"
          onPress={openSheet}
        />
      ) : (
        <Button
          label={sortName}
          accessibilityLabel={accessibilityLabel}
          icon="sort"
          variant="plain"
          isCompact
          onPress={openSheet}
          style={styles.button}
        />
      )}
      {isSheetOpen && (
        <Sheet title={libraryStrings.sortBy} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={libraryStrings.sortBy}>
            <RowGroup>
              {options.map(({ sort, label, icon }) => (
                <ToggleRow
                  key={sort}
                  role="radio"
                  label={label}
                  icon={icon}
                  color="primaryText"
                  isChecked={sort === librarySort}
                  onChange={() => selectSort(sort)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, marginRight: 4 } });
