import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stepper } from '@/components/detail/Stepper';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import type { CodeEntry } from '@/lib/features/passes/codeEntries';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { formatPassPosition } from '@/lib/i18n/passes';
import { codeCardStrings, passStrings } from '@/lib/i18n/strings';
import { GUTTER } from '@/lib/theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

import { FullScreenCode } from './FullScreenCode';
import { useScannerDisplay } from './useScannerDisplay';

const MAX_DOT_COUNT = 10;

interface CodePagerProps {
  /** Either every entry has a `pass`, or none has. */
  entries: readonly CodeEntry[];
  index: number;
  today: CalendarDate;
  onChange: (entry: CodeEntry) => void;
}

/** Shows `entries[index]` full screen. A swipe or a button calls `onChange` with its neighbor. */
export function CodePager({ entries, index, today, onChange }: CodePagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<CodeEntry>>(null);
  // A slide scrolls vertically within the list's height.
  const [height, setHeight] = useState<number>();
  const isPass = entries.some(({ pass }) => pass !== null);
  const position = isPass
    ? formatPassPosition(entries, index)
    : codeCardStrings.formatPosition(index + 1, entries.length);
  useScannerDisplay();
  useAnnouncement(entries.length > 1 ? position : null);

  function selectIndex(newIndex: number): void {
    const entry = entries[newIndex];
    if (entry && newIndex !== index) onChange(entry);
  }

  return (
    <>
      <FlatList
        // Remounts the list at `initialScrollIndex` when the offset of `index` can have changed.
        key={JSON.stringify([width, ...entries.map(({ id }) => id)])}
        ref={listRef}
        testID="code-pager"
        style={styles.list}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={entries}
        extraData={[index, height]}
        initialScrollIndex={index}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_entries, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => selectIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index: itemIndex }) => (
          <View aria-hidden={itemIndex !== index} style={{ width, height }}>
            <FullScreenCode entry={item} today={today} />
          </View>
        )}
      />
      {entries.length > 1 && (
        <View style={styles.controls}>
          <Stepper
            index={index}
            count={entries.length}
            previousLabel={isPass ? passStrings.previousPass : codeCardStrings.previousCode}
            nextLabel={isPass ? passStrings.nextPass : codeCardStrings.nextCode}
            onChange={(newIndex) => {
              listRef.current?.scrollToIndex({ index: newIndex, animated: false });
              selectIndex(newIndex);
            }}
          >
            <View style={styles.position}>
              {entries.length <= MAX_DOT_COUNT && <PageDots count={entries.length} index={index} />}
              <AppText
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {position}
              </AppText>
            </View>
          </Stepper>
        </View>
      )}
    </>
  );
}

function PageDots({ count, index }: { count: number; index: number }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.dots}>
      {Array.from({ length: count }, (_element, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, { backgroundColor: palette.text }, dotIndex !== index && styles.dim]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  controls: { paddingHorizontal: GUTTER, paddingVertical: 6 },
  position: { alignItems: 'center', gap: 6 },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 7, height: 7, borderRadius: 4 },
  dim: { opacity: 0.25 },
});
