import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getFormatName } from '@/lib/i18n/codes';
import { codeCardStrings as strings, commonStrings } from '@/lib/i18n/strings';

// A longer value is truncated to one line, and expands on a tap.
const MAX_SHORT_VALUE_LENGTH = 40;

export function CodeOrigin({
  code,
  pageNumber,
}: {
  code: DetectedCode;
  pageNumber: number;
}): ReactNode {
  return (
    <AppText variant="secondary" color="textSecondary">
      <AppText testID="code-format" variant="secondaryStrong" color="textSecondary">
        {getFormatName(code.format)}
      </AppText>
      {` · ${commonStrings.formatPageNumber(pageNumber)}`}
    </AppText>
  );
}

interface CodeValueProps {
  value: string;
  /** Styles `value` as the title, for a code that has no summary. */
  isProminent?: boolean;
}

export function CodeValue({ value, isProminent = false }: CodeValueProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isShort = value.length <= MAX_SHORT_VALUE_LENGTH;
  const valueText = (
    <AppText
      testID="code-value"
      variant={isProminent && !isExpanded ? 'rowTitle' : 'secondary'}
      color={isProminent ? 'text' : 'textSecondary'}
      selectable={isShort}
      numberOfLines={isShort || isExpanded ? undefined : 1}
      style={styles.valueText}
    >
      {value}
    </AppText>
  );
  if (isShort) return <View>{valueText}</View>;

  return (
    <Touchable
      label={strings.formatRawValue(value)}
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
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // One line is shorter than `MIN_TOUCH_SIZE`, and the difference must not enlarge the card.
  collapsedValue: { marginVertical: -12 },
  valueText: { flexShrink: 1 },
});
