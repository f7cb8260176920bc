import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CodeImage } from '@/components/codes/CodeImage';
import { PASS_CARD_PADDING, PassCard } from '@/components/passes/PassCard';
import { usePalette } from '@/hooks/usePalette';
import { describeCode } from '@/lib/features/codes/describeCode';
import type { CodeEntry } from '@/lib/features/passes/codeEntries';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';

import { AddOnText } from './AddOnText';
import { CodeSummary } from './CodeSummary';
import { getImageSize } from './imageSize';
import { NotRedrawnText } from './NotRedrawnText';

const MARGIN = 8;
// The approximate height of the bars and a pass's text, in points.
const PASS_RESERVED_HEIGHT = 340;
// A longer value is prose, not a number to read out, and is shown as body text.
const MAX_BOLD_VALUE_LENGTH = 40;

interface FullScreenCodeProps {
  entry: CodeEntry;
  today: CalendarDate;
}

export function FullScreenCode({ entry: { code, pass }, today }: FullScreenCodeProps): ReactNode {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const contentWidth = width - 2 * MARGIN;

  if (pass) {
    const imageSize = getImageSize(code.format, {
      width: contentWidth - 2 * PASS_CARD_PADDING,
      height: height - PASS_RESERVED_HEIGHT,
    });
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <PassCard pass={pass} today={today}>
          <CodeImage code={code} style={[styles.image, imageSize]} />
        </PassCard>
        <NotRedrawnText code={code} style={styles.text} />
      </ScrollView>
    );
  }

  const description = describeCode(code);
  const isValueShown = description.kind === 'text' || description.kind === 'unsupportedLink';
  const isValueBold = description.kind === 'text' && code.value.length <= MAX_BOLD_VALUE_LENGTH;
  const imageSize = getImageSize(code.format, { width: contentWidth, height: height / 2 });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <CodeImage
        code={code}
        style={[styles.image, styles.framedImage, imageSize, { borderColor: palette.border }]}
      />
      <View style={styles.summary}>
        <CodeSummary description={description} isProminent />
        {isValueShown && (
          <AppText variant={isValueBold ? 'header' : 'body'} numberOfLines={3} style={styles.text}>
            {code.value}
          </AppText>
        )}
        <AddOnText code={code} isProminent />
        <NotRedrawnText code={code} style={styles.text} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 8, padding: MARGIN },
  image: { alignSelf: 'center', padding: 12, borderRadius: RADIUS.card },
  framedImage: { borderWidth: 1, borderRadius: RADIUS.sheet },
  summary: { gap: 8, padding: GUTTER - MARGIN },
  text: { textAlign: 'center' },
});
