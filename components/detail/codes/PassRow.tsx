import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CodeImage } from '@/components/codes/CodeImage';
import { PASS_CARD_PADDING, PassCard } from '@/components/passes/PassCard';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { describeCode } from '@/lib/features/codes/describeCode';
import type { Pass } from '@/lib/features/passes/pass';
import type { CalendarDate } from '@/lib/foundation/values/calendarDate';
import { codeCardStrings as strings } from '@/lib/i18n/strings';
import { GUTTER, RADIUS } from '@/lib/theme/metrics';

import { CodeActions } from './CodeActions';
import type { CodeCardProps } from './CodeCard';
import { CodeOrigin, CodeValue } from './CodeFacts';
import { CodeSummary } from './CodeSummary';
import { getImageSize } from './imageSize';
import { NotRedrawnText } from './NotRedrawnText';

const MAX_IMAGE_HEIGHT = 190;

interface PassRowProps extends CodeCardProps {
  pass: Pass;
  today: CalendarDate;
}

/** The Codes tab's row for `pass`, with the image of its `code`. */
export function PassRow({
  code,
  pass,
  pageNumber,
  today,
  isHighlighted,
  onShow,
}: PassRowProps): ReactNode {
  const palette = usePalette();
  const width = useWindowDimensions().width - 2 * (GUTTER + PASS_CARD_PADDING);
  const imageSize = getImageSize(code.format, { width, height: MAX_IMAGE_HEIGHT });
  const description = describeCode(code);
  const highlightStyle = [styles.highlightedRow, { borderColor: palette.primaryText }];

  return (
    <View testID="code-card" style={[styles.row, isHighlighted && highlightStyle]}>
      <PassCard pass={pass} today={today}>
        <Touchable label={strings.enlarge} onPress={onShow} style={styles.imageButton}>
          <CodeImage code={code} style={[styles.image, imageSize]} />
        </Touchable>
      </PassCard>
      <NotRedrawnText code={code} />
      <CodeActions code={code} description={description} isPass onShow={onShow} />
      <View style={styles.fields}>
        <CodeOrigin code={code} pageNumber={pageNumber} />
        <View style={styles.value}>
          {description.kind === 'binary' ? (
            <CodeSummary description={description} />
          ) : (
            <CodeValue value={code.value} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, marginTop: 10, marginBottom: 4 },
  highlightedRow: { marginHorizontal: -8, padding: 6, borderWidth: 2, borderRadius: RADIUS.sheet },
  imageButton: { alignSelf: 'center' },
  image: { padding: 8, borderRadius: RADIUS.card },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, paddingTop: 2 },
  value: { flexGrow: 1, flexBasis: 140 },
});
