import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import type { TextRange } from '@/lib/features/search/tokens';

interface HighlightedTextProps {
  text: string;
  /** Sorted and disjoint, as `findMatches` returns them. */
  matches: readonly TextRange[];
}

/** Renders `text` with `matches` highlighted. The parent `AppText` supplies the text style. */
export function HighlightedText({ text, matches }: HighlightedTextProps): ReactNode {
  const palette = usePalette();
  const highlightStyle = { backgroundColor: palette.searchHighlight, color: palette.text };

  return [
    ...matches.flatMap(({ start, end }, index) => [
      text.slice(matches[index - 1]?.end ?? 0, start),
      <Text key={start} testID="search-highlight" style={highlightStyle}>
        {text.slice(start, end)}
      </Text>,
    ]),
    text.slice(matches[matches.length - 1]?.end ?? 0),
  ];
}
