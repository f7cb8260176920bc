import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CodeImage } from '@/components/codes/CodeImage';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePalette } from '@/hooks/usePalette';
import { describeCode } from '@/lib/features/codes/describeCode';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { codeCardStrings as strings } from '@/lib/i18n/strings';

import { AddOnText } from './AddOnText';
import { CodeActions } from './CodeActions';
import { CodeOrigin, CodeValue } from './CodeFacts';
import { CodeSummary } from './CodeSummary';
import { NotRedrawnText } from './NotRedrawnText';

export interface CodeCardProps {
  code: DetectedCode;
  pageNumber: number;
  isHighlighted: boolean;
  onShow: () => void;
}

/** The Codes tab's row for a `code` that is not a pass. */
export function CodeCard({ code, pageNumber, isHighlighted, onShow }: CodeCardProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const description = describeCode(code);
  const highlightStyle = [styles.highlightedCard, { borderColor: palette.primaryText }];

  return (
    <Card testID="code-card" style={[styles.card, isHighlighted && highlightStyle]}>
      <View style={styles.content}>
        <Touchable label={strings.enlarge} onPress={onShow}>
          <CodeImage code={code} style={[styles.image, { borderColor: palette.border }]} />
        </Touchable>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <CodeSummary description={description} />
          {description.kind !== 'binary' && (
            <CodeValue value={code.value} isProminent={description.kind === 'text'} />
          )}
          <AddOnText code={code} />
          <CodeOrigin code={code} pageNumber={pageNumber} />
        </View>
      </View>
      <NotRedrawnText code={code} />
      <CodeActions code={code} description={description} isPass={false} onShow={onShow} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: 10, padding: 12 },
  highlightedCard: { padding: 11, borderWidth: 2 },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  image: { width: 84, height: 84, padding: 3, overflow: 'hidden', borderWidth: 1, borderRadius: 8 },
  text: { flex: 1, justifyContent: 'center', gap: 3 },
  // Wraps below the image.
  largeText: { minWidth: '100%' },
});
