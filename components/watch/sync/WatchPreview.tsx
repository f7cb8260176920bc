import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PagePicture } from '@/components/PagePicture';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import { usePalette } from '@/hooks/usePalette';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import {
  computeCodeLayout,
  isTooDenseForWatch,
  LARGEST_WATCH_SCREEN,
} from '@/lib/features/watch/codeLayout';
import { getCodePathData } from '@/lib/features/watch/codePath';
import { summarizeText, type SyncOptions } from '@/lib/features/watch/syncOptions';
import { getWatchVariant } from '@/lib/features/watch/watchCopies';
import type { WatchSelection } from '@/lib/features/watch/watchItem';
import { watchStrings } from '@/lib/i18n/watch';

const { width: SCREEN_WIDTH, height: SCREEN_HEIGHT } = LARGEST_WATCH_SCREEN;

interface WatchPreviewProps {
  options: SyncOptions;
  selection: WatchSelection;
  /** Has an entry for each page whose watch copy is ready. */
  measuredByteCounts: ReadonlyMap<string, number>;
}

/** Shows what the item opens on: its first code, or else its first page, or else its text. */
export function WatchPreview(props: WatchPreviewProps): ReactNode {
  const code = props.options.codes.find(({ id }) => id === props.selection.codeIds[0]);
  const pagePreview = <PageOrTextPreview {...props} />;
  return code ? <CodePreview code={code} fallback={pagePreview} /> : pagePreview;
}

function CodePreview({ code, fallback }: { code: DetectedCode; fallback: ReactNode }): ReactNode {
  const palette = usePalette();
  const moduleMatrix = useModuleMatrix(code);
  if (moduleMatrix === null) return fallback;

  const symbol = moduleMatrix && { format: code.format, moduleMatrix };
  const path = symbol
    ? getCodePathData(symbol, computeCodeLayout(symbol, LARGEST_WATCH_SCREEN))
    : '';
  const isTooDense = symbol !== undefined && isTooDenseForWatch(symbol);
  return (
    <PreviewCard kind={isTooDense ? 'denseCode' : 'code'}>
      <View style={[styles.fill, { backgroundColor: palette.paper }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCREEN_WIDTH} ${SCREEN_HEIGHT}`}>
          <Path d={path} fill={palette.ink} />
        </Svg>
      </View>
    </PreviewCard>
  );
}

function PageOrTextPreview({
  options,
  selection,
  measuredByteCounts,
}: WatchPreviewProps): ReactNode {
  const page = options.pages.find(({ id }) => id === selection.pageIds[0]);
  if (page) {
    const hasWatchCopy = measuredByteCounts.has(page.id);
    return (
      <PreviewCard kind="page">
        <PagePicture
          page={page}
          variant={hasWatchCopy ? getWatchVariant(selection.quality) : 'thumbnail'}
          contentFit="cover"
          style={styles.fill}
        />
      </PreviewCard>
    );
  }

  const text =
    (selection.includeText && summarizeText(options, selection).excerpt) ||
    (selection.includeNotes && options.libraryDocument.notes);
  return (
    <PreviewCard kind={text ? 'text' : 'empty'}>
      {text ? (
        <AppText color="onFill" allowFontScaling={false} numberOfLines={7} style={styles.text}>
          {text}
        </AppText>
      ) : (
        <Icon name="line-scan" size={28} color="control" />
      )}
    </PreviewCard>
  );
}

interface PreviewCardProps {
  kind: keyof typeof watchStrings.previewMessages;
  children: ReactNode;
}

function PreviewCard({ kind, children }: PreviewCardProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View
        aria-hidden
        accessibilityIgnoresInvertColors
        style={[styles.watchCase, { backgroundColor: palette.ink, borderColor: palette.control }]}
      >
        <View style={styles.screen}>{children}</View>
        <View style={[styles.crown, { backgroundColor: palette.control }]} />
      </View>
      <View style={[styles.caption, isLargeText && styles.largeTextCaption]}>
        <AppText variant="rowTitle">{watchStrings.previewTitle}</AppText>
        <AppText variant="secondary" color={kind === 'denseCode' ? 'warning' : 'textSecondary'}>
          {watchStrings.previewMessages[kind]}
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
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  watchCase: { padding: 5, borderWidth: 2, borderRadius: 25 },
  screen: {
    width: 74,
    aspectRatio: SCREEN_WIDTH / SCREEN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 18,
  },
  crown: { position: 'absolute', top: 24, right: -6, width: 5, height: 16, borderRadius: 2 },
  fill: { width: '100%', height: '100%', borderWidth: 0 },
  text: { alignSelf: 'stretch', paddingHorizontal: 5, fontSize: 7, lineHeight: 10 },
  caption: { flex: 1, gap: 2 },
  // Wraps below the watch.
  largeTextCaption: { minWidth: '100%' },
});
