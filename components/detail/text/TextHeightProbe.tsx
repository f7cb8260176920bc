import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GUTTER } from '@/lib/theme/metrics';

import { TEXT_INSET } from './PageTextRow';

interface TextHeightProbeProps {
  text: string;
  onMeasure: (height: number) => void;
}

/**
 * Measures `text` once, invisibly, at the width of a page's text. A nested `Text` has no layout, so
 * the position of a match is measured as the height of the text before it.
 */
export function TextHeightProbe({ text, onMeasure }: TextHeightProbeProps): ReactNode {
  const [isMeasured, setIsMeasured] = useState(false);
  if (isMeasured) return null;
  return (
    <AppText
      aria-hidden
      onLayout={({ nativeEvent }) => {
        setIsMeasured(true);
        onMeasure(nativeEvent.layout.height);
      }}
      style={styles.probe}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    top: 0,
    left: GUTTER + TEXT_INSET,
    right: GUTTER + TEXT_INSET,
    opacity: 0,
    pointerEvents: 'none',
  },
});
