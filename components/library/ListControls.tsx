import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { updateSettings } from '@/lib/features/settings/settings';
import { commonStrings, libraryStrings } from '@/lib/i18n/strings';

import { SortButton } from './SortButton';

interface ListControlsProps {
  documentCount: number;
  /** True while a search has more than `documentCount` results that are not counted yet. */
  isCountPartial: boolean;
  isSearch: boolean;
  isFiltered: boolean;
  isSelecting: boolean;
  onSelect: () => void;
  onClearFilter: () => void;
}

function LayoutButton(): ReactNode {
  const runtime = useRuntime();
  const { runAction } = useAction();
  const isGrid = useSettings().libraryLayout === 'grid';
  return (
    <IconButton
      label={isGrid ? libraryStrings.showList : libraryStrings.showGrid}
      icon={isGrid ? 'view-agenda-outline' : 'view-grid-outline'}
      color="primaryText"
      onPress={() =>
        void runAction(() => updateSettings(runtime, { libraryLayout: isGrid ? 'list' : 'grid' }))
      }
    />
  );
}

/** The list's header: `documentCount`, and the sort, layout and Select buttons. */
export function ListControls({
  documentCount,
  isCountPartial,
  isSearch,
  isFiltered,
  isSelecting,
  onSelect,
  onClearFilter,
}: ListControlsProps): ReactNode {
  const formatResults = isCountPartial
    ? libraryStrings.formatPartialCount
    : libraryStrings.formatResultCount;
  const formatCount = isSearch ? formatResults : commonStrings.formatDocumentCount;
  // Not a SectionHeader: with large text, the actions need a line of their own.
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.count}>
        {documentCount > 0 ? formatCount(documentCount) : libraryStrings.noExactResults}
      </AppText>
      <View style={styles.actions}>
        {documentCount > 0 && <SortButton isSearch={isSearch} />}
        {documentCount === 0 && isFiltered && (
          <Button
            label={libraryStrings.searchAllDocuments}
            variant="plain"
            isCompact
            onPress={onClearFilter}
            style={styles.button}
          />
        )}
        <LayoutButton />
        <IconButton
          label={libraryStrings.selectDocuments}
          icon="check-circle-outline"
          color="primaryText"
          isDisabled={isSelecting}
          onPress={onSelect}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  count: { paddingVertical: 8 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    marginLeft: 'auto',
    marginRight: -8,
  },
  button: { flexShrink: 1 },
});
