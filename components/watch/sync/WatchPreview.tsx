import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PagePicture } from '@/components/PagePicture';
import { ClipPreview } from '@/components/watch/clip/ClipPreview';
import { useClipText } from '@/components/watch/clip/useClipText';
import { WatchFrame, WatchPlaceholder, WatchText } from '@/components/watch/WatchFrame';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { listCodeEntries, type CodeEntry } from '@/lib/features/passes/codeEntries';
import { findNextPassDay, type Pass } from '@/lib/features/passes/pass';
import { locateClips, type LocatedClip } from '@/lib/features/watch/clip';
import { createCodeCaption } from '@/lib/features/watch/codeCaption';
import { isTooDenseForWatch } from '@/lib/features/watch/codeLayout';
import { reflowRows } from '@/lib/features/watch/reflow';
import type { Measurement } from '@/lib/features/watch/sizeEstimate';
import { summarizeText, type SyncOptions } from '@/lib/features/watch/syncOptions';
import { listPlainRows } from '@/lib/features/watch/textRows';
import { getWatchCodeFormat } from '@/lib/features/watch/watchCodeFormat';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { formatPassDate } from '@/lib/i18n/passes';
import { commonStrings, watchStrings } from '@/lib/i18n/strings';
import { formatWatchCodeLabel } from '@/lib/i18n/watchCodes';

import { CodePreview } from './CodePreview';

const messages = watchStrings.previewMessages;

interface WatchPreviewProps {
  options: SyncOptions;
  selection: WatchSelection;
  measurements: ReadonlyMap<string, Measurement>;
}

/**
 * Previews the first screen of `selection`: a clip, else the next code, else a page, else the text.
 */
export function WatchPreview(props: WatchPreviewProps): ReactNode {
  const { options, selection } = props;
  const today = useToday();
  const [clip] = locateClips(selection.clips, options.pages);
  if (clip) return <ClipCard documentId={options.libraryDocument.id} {...clip} />;

  const codes = options.codes
    .filter(({ id }) => selection.codeIds.includes(id))
    .map((code) => ({ code, passes: options.passesByCodeId[code.id] ?? [] }));
  const [entry] = listCodeEntries(codes, today);
  const pageCard = <PageOrTextCard {...props} />;
  if (!entry) return pageCard;
  const item = {
    title: options.libraryDocument.title,
    passes: codes.flatMap(({ passes }) => passes),
  };
  return <CodeCard {...entry} item={item} fallback={pageCard} />;
}

function ClipCard({ documentId, clip, page }: LocatedClip & { documentId: string }): ReactNode {
  const text = useClipText(documentId, clip);
  return (
    <PreviewCard message={messages.clip}>
      <ClipPreview clip={clip} page={page} text={text} />
    </PreviewCard>
  );
}

interface CodeCardProps extends CodeEntry {
  item: { title: string; passes: Pass[] };
  /** Rendered if `code` has no module matrix. */
  fallback: ReactNode;
}

function CodeCard({ code, pass, item, fallback }: CodeCardProps): ReactNode {
  const moduleMatrix = useModuleMatrix(code);
  const today = useToday();
  if (moduleMatrix === null) return fallback;

  const format = getWatchCodeFormat(code.format);
  const label = formatWatchCodeLabel({ code, passes: [] }, item.title);
  const caption = createCodeCaption({ format, value: code.value, label }, pass ?? undefined, item);
  const drawableCode = moduleMatrix && { format: code.format, moduleMatrix };
  const isTooDense = drawableCode !== undefined && isTooDenseForWatch(drawableCode);
  const nextDay = pass && findNextPassDay(pass, today);
  const message = nextDay
    ? watchStrings.formatNextDate(formatPassDate(nextDay, today))
    : messages.code;
  return (
    <PreviewCard message={isTooDense ? messages.denseCode : message} isWarning={isTooDense}>
      <CodePreview code={drawableCode} caption={caption} />
    </PreviewCard>
  );
}

function PageOrTextCard({ options, selection, measurements }: WatchPreviewProps): ReactNode {
  const { fileStore } = useRuntime();
  const { libraryDocument, pages } = options;
  const page = pages.find(({ id }) => id === selection.pageIds[0]);
  if (page) {
    const tilePath = measurements.get(page.id)?.tilePaths[0];
    return (
      <PreviewCard message={messages.page}>
        <WatchFrame title={commonStrings.formatPageNumber(pages.indexOf(page) + 1)}>
          {tilePath ? (
            <TilePreview uri={fileStore.getUri(tilePath)} />
          ) : (
            <PagePicture page={page} variant="thumbnail" contentFit="cover" style={styles.page} />
          )}
        </WatchFrame>
      </PreviewCard>
    );
  }

  const excerpt = selection.includeText ? summarizeText(options, selection).excerpt : '';
  const text =
    reflowRows(listPlainRows(excerpt)) || (selection.includeNotes && libraryDocument.notes);
  return (
    <PreviewCard message={text ? messages.text : messages.empty}>
      <WatchFrame title={text ? libraryDocument.title : undefined}>
        {text ? <WatchText>{text}</WatchText> : <WatchPlaceholder icon="line-scan" />}
      </WatchFrame>
    </PreviewCard>
  );
}

/**
 * Shows the tile at `uri`. The view is at least as tall as any tile, so `contain` fits the width,
 * and `WatchFrame` clips the overflow.
 */
function TilePreview({ uri }: { uri: string }): ReactNode {
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="contain"
      contentPosition="top"
      accessibilityLabel=""
      style={styles.tile}
    />
  );
}

interface PreviewCardProps {
  message: string;
  isWarning?: boolean;
  children: ReactNode;
}

function PreviewCard({ message, isWarning = false, children }: PreviewCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {children}
      <View style={[styles.caption, isLargeText && styles.largeTextCaption]}>
        <AppText variant="rowTitle">{watchStrings.previewTitle}</AppText>
        <AppText variant="secondary" color={isWarning ? 'warning' : 'textSecondary'}>
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 18,
    rowGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  page: { flex: 1, borderWidth: 0, borderRadius: 0 },
  tile: { width: '100%', aspectRatio: 0.25 },
  caption: { flex: 1, gap: 2 },
  // Wraps below the watch.
  largeTextCaption: { minWidth: '100%' },
});
