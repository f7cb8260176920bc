import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PagePicture } from '@/components/PagePicture';
import { useModuleMatrix } from '@/hooks/useModuleMatrix';
import { usePalette } from '@/hooks/usePalette';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import { getFormatName } from '@/lib/i18n/codes';
import { codeStrings } from '@/lib/i18n/strings';
import { useGetCodeAreaQuery } from '@/lib/store/codesApi';

import { CodeSymbol } from './CodeSymbol';

interface CodeImageProps {
  code: DetectedCode;
  /** Must set the image's width and height. */
  style?: StyleProp<ViewStyle>;
}

function CodeArea({ code }: Pick<CodeImageProps, 'code'>): ReactNode {
  const { currentData: area } = useGetCodeAreaQuery(code);
  return area && <PagePicture page={area} variant="preview" style={styles.area} />;
}

/** Shows `code` redrawn on white, or its area of the page if it has no module matrix. */
export function CodeImage({ code, style }: CodeImageProps): ReactNode {
  const palette = usePalette();
  const matrix = useModuleMatrix(code);
  const getLabel = matrix === null ? codeStrings.formatAreaLabel : codeStrings.formatImageLabel;

  return (
    <View
      testID="code-image"
      accessible
      role="img"
      aria-label={getLabel(getFormatName(code.format))}
      aria-busy={matrix === undefined}
      // Smart Invert would draw the code white on black, which many scanners cannot decode.
      accessibilityIgnoresInvertColors
      style={[{ backgroundColor: palette.paper }, style]}
    >
      {matrix && <CodeSymbol format={code.format} matrix={matrix} />}
      {matrix === null && <CodeArea code={code} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, borderWidth: 0 },
});
