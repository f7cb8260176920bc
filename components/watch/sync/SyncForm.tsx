import { FlashList } from '@shopify/flash-list';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CardSegment } from '@/components/CardSegment';
import { useDeferShares } from '@/components/import/useDeferShares';
import { QualityControl } from '@/components/QualityControl';
import { ToggleRow } from '@/components/Row';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { SectionHeader } from '@/components/SectionHeader';
import { ClipEditor } from '@/components/watch/clip/ClipEditor';
import { useSettings } from '@/hooks/useSettings';
import { addClip, type Clip } from '@/lib/features/watch/clip';
import {
  isEntireDocumentSelected,
  resolveSelection,
  type SelectionChanges,
} from '@/lib/features/watch/selection';
import type { SyncOptions } from '@/lib/features/watch/syncOptions';
import { clipStrings, commonStrings, watchStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';

import { ClipList } from './ClipList';
import { CodeListRow, listCodeRows } from './CodeListRow';
import { CodesHeader } from './CodesHeader';
import { ItemStatusCard } from './ItemStatusCard';
import { LinkAlert } from './LinkAlert';
import { PagePicker } from './PagePicker';
import type { SelectionProps } from './selectionProps';
import { SendFooter } from './SendFooter';
import { TextOptions } from './TextOptions';
import { useSizeEstimate } from './useSizeEstimate';
import { WatchPreview } from './WatchPreview';

export function SyncForm({ options }: { options: SyncOptions }): ReactNode {
  const { libraryDocument, pages, item } = options;
  const { syncQuality } = useSettings();
  const [changes, setChanges] = useState<SelectionChanges>({});
  const [areCodesExpanded, setAreCodesExpanded] = useState(false);
  const [isClipEditorOpen, setIsClipEditorOpen] = useState(false);
  const selection = resolveSelection(options, syncQuality, changes);
  const { byteCount, measurements } = useSizeEstimate(options, selection);
  const codeRows = listCodeRows(options, areCodesExpanded);
  const selectionProps = { options, selection, onChange: changeSelection };
  const clipPageId = selection.clips[0]?.pageId ?? selection.pageIds[0];
  const clipPage = pages.find(({ id }) => id === clipPageId) ?? pages[0];
  const closeClipEditor = (): void => setIsClipEditorOpen(false);
  useDeferShares(Object.keys(changes).length > 0);
  usePreventRemove(isClipEditorOpen, closeClipEditor);

  function changeSelection(newChanges: SelectionChanges): void {
    setChanges((previous) => ({
      ...previous,
      ...newChanges,
      codeChoices: { ...previous.codeChoices, ...newChanges.codeChoices },
    }));
  }

  function submitClip(clip: Clip): void {
    changeSelection({ clips: addClip(selection.clips, clip) });
    closeClipEditor();
  }

  if (isClipEditorOpen && clipPage) {
    return (
      <ClipEditor
        documentId={libraryDocument.id}
        pages={pages}
        initialPage={clipPage}
        submitButton={{ label: clipStrings.add, icon: 'plus' }}
        onSubmit={submitClip}
        onClose={closeClipEditor}
      />
    );
  }

  const header = (
    <>
      <View style={styles.cards}>
        <LinkAlert />
        {item && <ItemStatusCard item={item} />}
        <WatchPreview options={options} selection={selection} measurements={measurements} />
      </View>
      {codeRows.length > 0 && <CodesHeader {...selectionProps} />}
    </>
  );

  // The codes are the list's rows, because a catalog can have hundreds.
  return (
    <ScreenScaffold
      title={commonStrings.syncToWatch}
      subtitle={libraryDocument.title}
      leading="close"
      footer={
        <SendFooter
          options={options}
          selection={selection}
          byteCount={byteCount}
          followsClipEditor={changes.clips !== undefined}
        />
      }
    >
      <FlashList
        data={codeRows}
        keyExtractor={(row) => (row.kind === 'code' ? row.code.id : row.kind)}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === codeRows.length - 1}>
            <CodeListRow row={row} onExpand={() => setAreCodesExpanded(true)} {...selectionProps} />
          </CardSegment>
        )}
        ListFooterComponent={
          <ContentOptions {...selectionProps} onAddClip={() => setIsClipEditorOpen(true)} />
        }
      />
    </ScreenScaffold>
  );
}

/** The options below the codes: clips, pages, text, pin and image quality. */
function ContentOptions({
  onAddClip,
  ...selectionProps
}: SelectionProps & { onAddClip: () => void }): ReactNode {
  const { options, selection, onChange } = selectionProps;
  return (
    <View style={styles.contentOptions}>
      <ClipList {...selectionProps} />
      <PagePicker
        pages={options.pages}
        selectedPageIds={selection.pageIds}
        onChange={(pageIds) => onChange({ pageIds })}
        onAddClip={onAddClip}
      />
      {isEntireDocumentSelected(selection, options) && (
        <AppText variant="secondary" color="textSecondary" style={styles.pagesNote}>
          {watchStrings.followsAddedPages}
        </AppText>
      )}
      <View style={styles.cards}>
        <TextOptions {...selectionProps} />
        <Card>
          <ToggleRow
            role="switch"
            label={watchStrings.pin}
            icon="pin-outline"
            color="pink"
            isChecked={selection.isPinned}
            onChange={(isPinned) => onChange({ isPinned })}
          />
        </Card>
      </View>
      <SectionHeader label={watchStrings.imageQuality} />
      <QualityControl value={selection.quality} onChange={(quality) => onChange({ quality })} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: GUTTER },
  cards: { gap: 10, marginBottom: 4 },
  contentOptions: { marginTop: 4 },
  pagesNote: { marginBottom: 12 },
});
