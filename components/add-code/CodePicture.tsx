import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CodeSymbol } from '@/components/codes/CodeSymbol';
import { IconTile } from '@/components/IconTile';
import { usePalette } from '@/hooks/usePalette';
import type { EncodedCode } from '@/lib/features/codes/createCode';
import { getPrintedValue } from '@/lib/features/codes/typedValue';
import { getFormatName } from '@/lib/i18n/codes';
import { addCodeStrings as strings, codeStrings } from '@/lib/i18n/strings';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

/** Previews `code`. The height is the same without one, so that the field below does not move. */
export function CodePicture({ code }: { code: EncodedCode | undefined }): ReactNode {
  const palette = usePalette();
  if (!code) {
    return (
      <Card style={[styles.card, styles.empty]}>
        <IconTile icon="barcode" color="primaryText" size={56} />
        <AppText variant="secondary" color="textSecondary" style={styles.centered}>
          {strings.emptyPicture}
        </AppText>
      </Card>
    );
  }
  return (
    <Card
      accessibilityIgnoresInvertColors
      style={[styles.card, { backgroundColor: palette.paper }]}
    >
      <View
        testID="code-image"
        accessible
        role="img"
        aria-label={codeStrings.formatImageLabel(getFormatName(code.format))}
        style={styles.symbol}
      >
        <CodeSymbol format={code.format} matrix={code.matrix} />
      </View>
      <AppText
        variant="header"
        color="ink"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.centered}
      >
        {getPrintedValue(code)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 182, padding: 12, gap: 4 },
  empty: { alignItems: 'center', justifyContent: 'center', gap: 10 },
  symbol: { height: 130 },
  centered: { textAlign: 'center' },
});
