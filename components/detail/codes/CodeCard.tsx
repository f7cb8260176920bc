import { useRouter } from 'expo-router';
import { memo, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CodeImage } from '@/components/codes/CodeImage';
import { useContentActions } from '@/components/detail/useContentActions';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import { usePalette } from '@/hooks/usePalette';
import { describeCode } from '@/lib/features/codes/describeCode';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { codeCardStrings as strings } from '@/lib/i18n/codeCards';
import { getFormatName } from '@/lib/i18n/codes';
import { commonStrings } from '@/lib/i18n/common';
import { detailStrings } from '@/lib/i18n/detail';
import { routes } from '@/lib/navigation/routes';

import { AddOnText } from './AddOnText';
import { CodeSummary } from './CodeSummary';

// A value up to this length is shown whole. A longer one expands on a tap.
const MAX_SHORT_VALUE_LENGTH = 40;

interface CodeCardProps {
  code: DetectedCode;
  pageNumber: number;
  /** See `describeCode`. */
  referenceTime: number;
  isHighlighted: boolean;
}

export const CodeCard = memo(function CodeCard({
  code,
  pageNumber,
  referenceTime,
  isHighlighted,
}: CodeCardProps): ReactNode {
  const palette = usePalette();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { copyText, openLink } = useContentActions();
  const isRedrawn = useModuleMatrix(code) !== null;
  const description = describeCode(code, referenceTime);
  const password = description.kind === 'wifi' ? description.password : null;
  const highlightStyle = [styles.highlightedCard, { borderColor: palette.primaryText }];
  const showCode = (): void => router.navigate(routes.code(code.documentId, code.id));

  return (
    <Card testID="code-card" style={[styles.card, isHighlighted && highlightStyle]}>
      <View style={styles.content}>
        <Touchable label={strings.enlarge} onPress={showCode}>
          <CodeImage code={code} style={[styles.image, { borderColor: palette.border }]} />
        </Touchable>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <View style={styles.heading}>
            <AppText testID="code-format" variant="controlStrong">
              {getFormatName(code.format)}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {commonStrings.pageNumber(pageNumber)}
            </AppText>
          </View>
          <CodeSummary description={description} />
          {description.kind !== 'binary' && <CodeValue value={code.value} />}
          <AddOnText code={code} />
        </View>
      </View>
      {!isRedrawn && (
        <AppText variant="secondary" color="textSecondary">
          {strings.notRedrawn}
        </AppText>
      )}
      <View style={styles.actions}>
        {description.kind === 'link' && (
          <CodeButton
            label={strings.open}
            icon="open-in-new"
            onPress={() => openLink(code.value)}
          />
        )}
        <CodeButton label={strings.show} icon="fullscreen" variant="tinted" onPress={showCode} />
        {description.kind !== 'binary' && (
          <CodeButton
            label={detailStrings.copy}
            icon="content-copy"
            variant="outlined"
            onPress={() => copyText(code.value)}
          />
        )}
        {password !== null && (
          <CodeButton
            label={strings.copyPassword}
            icon="key-outline"
            variant="outlined"
            onPress={() => copyText(password)}
          />
        )}
      </View>
    </Card>
  );
});

function CodeButton(props: ComponentProps<typeof Button>): ReactNode {
  return <Button isCompact style={styles.button} {...props} />;
}

function CodeValue({ value }: { value: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isShort = value.length <= MAX_SHORT_VALUE_LENGTH;
  const valueText = (
    <AppText
      testID="code-value"
      variant="secondary"
      color="textSecondary"
      selectable={isShort}
      numberOfLines={isShort || isExpanded ? undefined : 1}
      style={styles.valueText}
    >
      {value}
    </AppText>
  );
  if (isShort) return valueText;

  return (
    <Touchable
      label={strings.rawValue(value)}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.value, !isExpanded && styles.collapsedValue]}
    >
      {valueText}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: 10, padding: 12 },
  highlightedCard: { padding: 11, borderWidth: 2 },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  image: { width: 84, height: 84, padding: 3, overflow: 'hidden', borderWidth: 1, borderRadius: 8 },
  text: { flex: 1, gap: 3 },
  // Wraps below the image.
  largeText: { minWidth: '100%' },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // One line is shorter than the touch target, whose extra height must not spread the card.
  collapsedValue: { marginVertical: -10 },
  valueText: { flexShrink: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
