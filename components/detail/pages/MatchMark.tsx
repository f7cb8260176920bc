import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { listRangeBounds } from '@/lib/features/reading/lineRanges';
import type { TextRange } from '@/lib/features/search/tokens';
import type { Size } from '@/lib/services/geometry';
import { useListPageLinesQuery, useListPageTextsQuery } from '@/lib/store/documentsApi';

// Both are fractions of the page's width, so that the mark scales with the page.
const PADDING_RATIO = 0.008;
const BORDER_WIDTH_RATIO = 0.004;
const MIN_BORDER_WIDTH = 1;

interface MatchMarkProps {
  documentId: string;
  pageId: string;
  range: TextRange;
  /** The size of the parent view, which shows the page. */
  pageSize: Size;
}

/**
 * Marks the lines that contain `range` of the page's text. A page without stored lines has no mark.
 */
export function MatchMark({ documentId, pageId, range, pageSize }: MatchMarkProps): ReactNode {
  const palette = usePalette();
  const { currentData: lines } = useListPageLinesQuery({ documentId, pageId });
  const { text } = useListPageTextsQuery(documentId, {
    selectFromResult: ({ currentData }) => ({
      text: currentData?.find((page) => page.pageId === pageId)?.text ?? '',
    }),
  });
  const lineBounds = useMemo(() => listRangeBounds(text, lines ?? [], range), [text, lines, range]);
  const borderWidth = Math.max(MIN_BORDER_WIDTH, pageSize.width * BORDER_WIDTH_RATIO);
  const padding = pageSize.width * PADDING_RATIO + borderWidth;

  return lineBounds.map(({ x, y, width, height }, index) => (
    <View
      key={index}
      testID="match-mark"
      style={[
        styles.mark,
        {
          left: x * pageSize.width - padding,
          top: y * pageSize.height - padding,
          width: width * pageSize.width + 2 * padding,
          height: height * pageSize.height + 2 * padding,
          borderWidth,
          borderRadius: padding,
          borderColor: palette.pageMarkBorder,
          backgroundColor: palette.pageMarkFill,
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({ mark: { position: 'absolute', pointerEvents: 'none' } });
