import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useContentActions } from '@/components/detail/useContentActions';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { findLinks } from '@/lib/features/links/findLinks';
import { hasText, type PageText } from '@/lib/features/reading/pageText';
import { listMarkedMatches, splitIntoSegments } from '@/lib/features/reading/textSegments';
import type { TextRange } from '@/lib/features/search/tokens';
import { commonStrings, detailStrings } from '@/lib/i18n/strings';
import { useListAnnotationUrlsQuery } from '@/lib/store/documentsApi';
import { MIN_TOUCH_SIZE } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { AnnotationLinks } from './AnnotationLinks';
import { SelectableText } from './SelectableText';

/** The distance from the card's outer edge to its text. */
export const TEXT_INSET = 15;
const CARD_PADDING = 12;
/** The distance from the row's top edge to its text. */
export const TEXT_TOP = MIN_TOUCH_SIZE + CARD_PADDING + 1;

interface PageTextRowProps {
  documentId: string;
  page: PageText;
  pageNumber: number;
  isCopyShown: boolean;
  matches?: readonly TextRange[];
  /** The start offset of the active one of `matches`. */
  activeMatchStart?: number;
}

export const PageTextRow = memo(function PageTextRow({
  documentId,
  page,
  pageNumber,
  isCopyShown,
  matches = [],
  activeMatchStart,
}: PageTextRowProps): ReactNode {
  const palette = usePalette();
  const { copyText, openLink } = useContentActions();
  const { currentData: annotationUrls } = useListAnnotationUrlsQuery(
    { documentId, pageId: page.pageId },
    { skip: !page.hasLinkAnnotations },
  );
  const links = useMemo(() => findLinks(page.text, annotationUrls), [page.text, annotationUrls]);
  const segments = splitIntoSegments(
    page.text,
    links,
    listMarkedMatches(matches, activeMatchStart),
  );
  const matchStyle = { color: palette.text, backgroundColor: palette.searchHighlight };
  const activeMatchStyle = { color: palette.onFill, backgroundColor: palette.primaryFill };

  return (
    <View>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {commonStrings.formatPageNumber(pageNumber)}
        </AppText>
        {isCopyShown && hasText(page) && (
          <Touchable
            label={detailStrings.formatCopyPage(pageNumber)}
            onPress={() => copyText(page.text)}
            style={styles.copyButton}
          >
            <Icon name="content-copy" size={16} color="primaryText" />
          </Touchable>
        )}
      </View>
      <Card style={styles.card}>
        {hasText(page) ? (
          <SelectableText testID="page-text" text={page.text}>
            {segments.map(({ start, text, link, match }) => {
              if (!link && !match) return text;
              const isActiveMatch = match !== undefined && match.start === activeMatchStart;
              return (
                <Text
                  key={start}
                  testID={isActiveMatch ? 'active-match' : undefined}
                  role={link && 'link'}
                  onPress={link && (() => openLink(link.value))}
                  style={[
                    link && [styles.link, { color: palette.primaryText }],
                    match && (isActiveMatch ? activeMatchStyle : matchStyle),
                  ]}
                >
                  {text}
                </Text>
              );
            })}
          </SelectableText>
        ) : (
          <AppText color="textSecondary">{detailStrings.pageWithoutText[page.status]}</AppText>
        )}
        {annotationUrls && <AnnotationLinks annotationUrls={annotationUrls} textLinks={links} />}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  copyButton: { justifyContent: 'center', paddingLeft: 10 },
  // `TEXT_INSET` includes the card's 1-point border.
  card: { paddingHorizontal: TEXT_INSET - 1, paddingVertical: CARD_PADDING },
  link: { textDecorationLine: 'underline' },
});
