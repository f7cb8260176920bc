import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CodeSymbol } from '@/components/codes/CodeSymbol';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePalette } from '@/hooks/usePalette';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import { getFormatName } from '@/lib/i18n/codes';
import { addCodeStrings as strings } from '@/lib/i18n/strings';
import type { CodeFormat } from '@/lib/services/codeDetector';
import { RADIUS } from '@/lib/theme/metrics';

interface FormatListProps {
  codes: readonly EncodedCode[];
  selectedFormat: CodeFormat;
  onSelect: (format: CodeFormat) => void;
}

/** Shows a radio button with a preview for each of `codes`. */
export const FormatList = memo(function FormatList({
  codes,
  selectedFormat,
  onSelect,
}: FormatListProps): ReactNode {
  const palette = usePalette();
  const frameColors = { backgroundColor: palette.paper, borderColor: palette.border };
  const isNarrowScreen = useIsNarrowScreen();
  const isHintBelow = useIsLargeText() || isNarrowScreen;
  const hint = (
    <AppText
      variant="secondary"
      color="textSecondary"
      style={isHintBelow ? styles.hintBelow : styles.hintBeside}
    >
      {strings.formatHint}
    </AppText>
  );

  return (
    <View role="radiogroup" aria-label={strings.formatLabel}>
      <SectionHeader label={strings.formatLabel} trailing={!isHintBelow && hint} />
      {isHintBelow && hint}
      <RowGroup>
        {codes.map(({ format, matrix }) => (
          <Touchable
            key={format}
            label={getFormatName(format)}
            role="radio"
            aria-checked={format === selectedFormat}
            onPress={() => onSelect(format)}
            style={styles.row}
          >
            <View accessibilityIgnoresInvertColors style={[styles.symbol, frameColors]}>
              <CodeSymbol format={format} matrix={matrix} />
            </View>
            <AppText variant="rowTitle" style={styles.name}>
              {getFormatName(format)}
            </AppText>
            <Icon
              name={format === selectedFormat ? 'radiobox-marked' : 'radiobox-blank'}
              size={24}
              color={format === selectedFormat ? 'primaryText' : 'textSecondary'}
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
});

const styles = StyleSheet.create({
  hintBeside: { maxWidth: '72%', paddingVertical: 6, textAlign: 'right' },
  hintBelow: { marginTop: -4, marginBottom: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  symbol: { width: 110, height: 46, padding: 2, borderWidth: 1, borderRadius: RADIUS.page },
  name: { flex: 1 },
});
