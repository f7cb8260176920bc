import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import type { LibrarySort } from '@/lib/features/library/libraryView';
import { updateSettings } from '@/lib/features/settings/settings';
import { libraryStrings } from '@/lib/i18n/library';

const SORT_OPTIONS = [
  { sort: 'newest', icon: 'calendar-blank-outline' },
  { sort: 'title', icon: 'sort-alphabetical-variant' },
  { sort: 'recentlyOpened', icon: 'history' },
] as const;

export function SortButton(): ReactNode {
  const runtime = useRuntime();
  const { librarySort } = useSettings();
  const { runAction } = useAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortName = libraryStrings.sorts[librarySort];

  function chooseSort(sort: LibrarySort): void {
    setIsSheetOpen(false);
    void runAction(() => updateSettings(runtime, { librarySort: sort }));
  }

  return (
    <>
      <Button
        label={sortName}
        accessibilityLabel={libraryStrings.sortButton(sortName)}
        icon="sort"
        variant="plain"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Sheet title={libraryStrings.sortBy} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={libraryStrings.sortBy}>
            <RowGroup>
              {SORT_OPTIONS.map(({ sort, icon }) => (
                <ToggleRow
                  key={sort}
                  role="radio"
                  label={libraryStrings.sorts[sort]}
                  icon={icon}
                  color="primaryText"
                  isChecked={sort === librarySort}
                  onChange={() => chooseSort(sort)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
