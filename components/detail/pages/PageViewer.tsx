import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { MatchStepper } from '@/components/detail/MatchStepper';
import { Stepper } from '@/components/detail/Stepper';
import type { Find } from '@/components/detail/useFind';
import { IconButton } from '@/components/IconButton';
import { ScreenScaffold } from '@/components/ScreenScaffold';
import { useShare } from '@/components/sharing/useShare';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePalette } from '@/hooks/usePalette';
import type { LibraryDocument } from '@/lib/features/documents/document';
import type { PageImage } from '@/lib/features/pages/page';
import { truncateText } from '@/lib/foundation/text/truncateText';
import { clipStrings, detailStrings as strings, sharingStrings } from '@/lib/i18n/strings';
import { getClipRoute } from '@/lib/navigation/routes';
import type { Size } from '@/lib/services/geometry';

import { PageGallery } from './PageGallery';

const FADE_DURATION_MS = 160;
const PAGE_MARGIN = 8;
const MAX_QUERY_LENGTHS = { regular: 14, compact: 7 };

interface PageViewerProps {
  document: LibraryDocument;
  pages: PageImage[];
  pageIndex: number;
  find: Find | null;
  onPageChange: (pageIndex: number) => void;
  onGoToPage: () => void;
  onClose: () => void;
}

function getSubtitle(find: Find | null, isCompact: boolean): string {
  if (!find?.activeMatch) return strings.zoomHint;
  // The subtitle has one line, and a long query would truncate the match position at its end.
  const maxLength = isCompact ? MAX_QUERY_LENGTHS.compact : MAX_QUERY_LENGTHS.regular;
  const query = truncateText(find.query.text.trim(), maxLength);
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
  const isNarrowScreen = useIsNarrowScreen();
  const isCompact = useIsLargeText() || isNarrowScreen;
  const clipButtonProps = page && {
    label: clipStrings.title,
    onPress: () => router.navigate(getClipRoute(document.id, page.id)),
  };

  const pageStepper = pages.length > 1 && (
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

  const footer = (
    <View style={styles.footer}>
      {pageStepper}
      <View style={styles.clipAction}>
        {clipButtonProps &&
          (isCompact ? (
            <IconButton {...clipButtonProps} icon="selection-drag" />
          ) : (
            <Button {...clipButtonProps} variant="outlined" isCompact />
          ))}
      </View>
      <IconButton
        label={sharingStrings.sharePage}
        icon="export-variant"
        onPress={() => openShareSheet({ documentIds: [document.id], pageIndex })}
      />
    </View>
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
        subtitle={getSubtitle(find, isCompact)}
        actions={find?.activeMatch && <MatchStepper find={find} />}
        leading="close"
        onLeadingPress={onClose}
        footer={footer}
      >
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
  // The negative margin aligns the outer icons with those of the header.
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4, marginHorizontal: -8 },
  clipAction: { flex: 1, alignItems: 'flex-end' },
});
