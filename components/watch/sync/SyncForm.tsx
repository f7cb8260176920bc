import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QualityControl } from '@/components/QualityControl';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { SectionHeader } from '@/components/SectionHeader';
import { useSettings } from '@/hooks/useSettings';
import {
  isWholeSelection,
  resolveSelection,
  type SelectionChanges,
} from '@/lib/features/watch/selection';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import { commonStrings } from '@/lib/i18n/common';
import { watchStrings } from '@/lib/i18n/watch';
import { GUTTER } from '@/lib/theme/metrics';

import { ContentRow, listContentRows } from './ContentRow';
import { ItemStatusCard } from './ItemStatusCard';
import { LinkAlert } from './LinkAlert';
import { PagePicker } from './PagePicker';
import { SendFooter } from './SendFooter';
import { useSizeEstimate } from './useSizeEstimate';
import { WatchPreview } from './WatchPreview';

const MIN_CODE_COUNT_FOR_SELECT_ALL = 3;

export function SyncForm({ options }: { options: SyncOptions }): ReactNode {
  const { syncQuality } = useSettings();
  const [changes, setChanges] = useState<SelectionChanges>({});
  const selection = resolveSelection(options, syncQuality, changes);
  const { byteCount, measuredByteCounts } = useSizeEstimate(options, selection);
  const rows = listContentRows(options);
  const areAllCodesSelected = selection.codeIds.length === options.codes.length;

  function changeSelection(newChanges: SelectionChanges): void {
    setChanges((previous) => ({
      ...previous,
      ...newChanges,
      codeChoices: { ...previous.codeChoices, ...newChanges.codeChoices },
    }));
  }

  function toggleAllCodes(): void {
    const choices = options.codes.map((code) => [code.id, !areAllCodesSelected] as const);
    changeSelection({ codeChoices: Object.fromEntries(choices) });
  }

  // The codes are the list's rows, and come last: a catalog can have hundreds.
  const header = (
    <View>
      <View style={styles.cards}>
        <LinkAlert />
        {options.item && <ItemStatusCard item={options.item} />}
        <WatchPreview
          options={options}
          selection={selection}
          measuredByteCounts={measuredByteCounts}
        />
      </View>
      <PagePicker
        pages={options.pages}
        selectedPageIds={selection.pageIds}
        onChange={(pageIds) => changeSelection({ pageIds })}
      />
      {isWholeSelection(selection, options) && (
        <AppText variant="secondary" color="textSecondary" style={styles.pagesNote}>
          {watchStrings.followsAddedPages}
        </AppText>
      )}
      <SectionHeader label={watchStrings.imageQuality} />
      <QualityControl
        value={selection.quality}
        onChange={(quality) => changeSelection({ quality })}
      />
      <View style={styles.contentHeader}>
        <SectionHeader
          label={watchStrings.textAndCodes}
          trailing={
            options.codes.length >= MIN_CODE_COUNT_FOR_SELECT_ALL && (
              <Button
                label={
                  areAllCodesSelected ? watchStrings.selectNoCodes : watchStrings.selectAllCodes
                }
                variant="plain"
                isCompact
                onPress={toggleAllCodes}
              />
            )
          }
        />
      </View>
    </View>
  );

  return (
    <ScreenScaffold
      title={commonStrings.syncToWatch}
      subtitle={options.libraryDocument.title}
      leading="close"
      footer={<SendFooter options={options} selection={selection} byteCount={byteCount} />}
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => (row.kind === 'code' ? row.code.id : row.kind)}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: row, index }) => (
          <ContentRow
            row={row}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            options={options}
            selection={selection}
            onChange={changeSelection}
          />
        )}
      />
    </ScreenScaffold>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: GUTTER },
  cards: { gap: 10 },
  pagesNote: { marginVertical: 6 },
  contentHeader: { marginTop: 6 },
});
