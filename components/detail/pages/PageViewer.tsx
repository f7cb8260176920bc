import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { MatchStepper } from '@/components/detail/MatchStepper';
import { Stepper } from '@/components/detail/Stepper';
import type { Find } from '@/components/detail/useFind';
import { IconButton } from '@/components/IconButton';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useShare } from '@/components/sharing/useShare';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePalette } from '@/hooks/usePalette';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { truncateText } from '@/lib/foundation/text/truncateText';
import { clipStrings, detailStrings as strings, sharingStrings } from '@/lib/i18n/strings';
import { getClipRoute } from '@/lib/navigation/routes';
import type { Size } from '@/lib/services/geometry';
import { GUTTER } from '@/lib/theme/metrics';

import { PageGallery } from './PageGallery';

const FADE_DURATION_MS = 160;
const PAGE_MARGIN = 8;
const MAX_SHOWN_QUERY_LENGTH = 14;

interface PageViewerProps {
  document: LibraryDocument;
  pages: PageImage[];
  pageIndex: number;
  find: Find | null;
  onPageChange: (pageIndex: number) => void;
  onGoToPage: () => void;
  onClose: () => void;
}

function getSubtitle(find: Find | null): string {
  if (!find?.activeMatch) return strings.zoomHint;
  // The subtitle has one line, and a long query would truncate the match position at its end.
  const query = truncateText(find.query.text.trim(), MAX_SHOWN_QUERY_LENGTH);
  return strings.formatQueryPosition(query, find.activeIndex + 1, find.matches.length);
}

/** Shows `pages` full screen over Document Detail, with which it shares `pageIndex`. */
export function PageViewer({
  document,
  pages,
  pageIndex,
  find,
  onPageChange,
  onGoToPage,
  onClose,
}: PageViewerProps): ReactNode {
  const palette = usePalette();
  const router = useRouter();
  const [maxPageSize, setMaxPageSize] = useState<Size>();
  const { openShareSheet, shareSheet } = useShare();
  const counter = strings.formatPageCounter(pageIndex + 1, pages.length);
  const page = pages[pageIndex];
  const matchStepper = find?.activeMatch && <MatchStepper find={find} />;
  // A narrow header has no room for the match's position and the stepper beside its other actions.
  const hasMatchBar = useIsNarrowScreen() && Boolean(matchStepper);

  const pageControls = pages.length > 1 && (
    <Stepper
      index={pageIndex}
      count={pages.length}
      previousLabel={strings.previousPage}
      nextLabel={strings.nextPage}
      onChange={onPageChange}
    >
      <Button
        label={counter}
        accessibilityLabel={strings.formatGoToPageLabel(counter)}
        variant="tinted"
        isCompact
        onPress={onGoToPage}
      />
    </Stepper>
  );

  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <ScreenScaffold
        title={document.title}
        subtitle={hasMatchBar ? undefined : getSubtitle(find)}
        actions={
          <>
            {!hasMatchBar && matchStepper}
            {page && (
              <IconButton
                label={clipStrings.title}
                icon="selection-drag"
                onPress={() => router.navigate(getClipRoute(document.id, page.id))}
              />
            )}
            <IconButton
              label={sharingStrings.sharePage}
              icon="export-variant"
              onPress={() => openShareSheet({ documentIds: [document.id], pageIndex })}
            />
          </>
        }
        leading="close"
        onLeadingPress={onClose}
        footer={pageControls}
      >
        {hasMatchBar && (
          <View style={styles.matchBar}>
            <AppText variant="secondary" color="textSecondary" style={styles.fill}>
              {getSubtitle(find)}
            </AppText>
            {matchStepper}
          </View>
        )}
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setMaxPageSize({
              width: layout.width - 2 * PAGE_MARGIN,
              height: layout.height - 2 * PAGE_MARGIN,
            })
          }
          style={[styles.fill, { backgroundColor: palette.surfaceMuted }]}
        >
          {maxPageSize && (
            <PageGallery
              documentId={document.id}
              pages={pages}
              pageIndex={pageIndex}
              match={find?.activeMatch}
              maxPageSize={maxPageSize}
              onPageChange={onPageChange}
            />
          )}
        </View>
      </ScreenScaffold>
      {shareSheet}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  matchBar: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8 },
});
