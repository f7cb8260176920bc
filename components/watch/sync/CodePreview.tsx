import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { WatchFrame, WatchText } from '@/components/watch/WatchFrame';
import { usePalette } from '@/hooks/usePalette';
import type { CodeCaption } from '@/lib/features/watch/codeCaption';
import {
  computeCodeLayout,
  LARGEST_WATCH_SCREEN,
  type DrawableCode,
} from '@/lib/features/watch/codeLayout';
import { getCodePathData } from '@/lib/features/watch/codePath';
import { TEXT_STYLES } from '@/lib/theme/typography';

const VIEW_BOX = `0 0 ${LARGEST_WATCH_SCREEN.width} ${LARGEST_WATCH_SCREEN.height}`;

interface CodePreviewProps {
  /** Undefined while it is being encoded. */
  code: DrawableCode | undefined;
  caption: CodeCaption;
}

export function CodePreview({ code, caption }: CodePreviewProps): ReactNode {
  const palette = usePalette();
  const layout = code && computeCodeLayout(code, LARGEST_WATCH_SCREEN, caption.detail !== '');
  const position = layout?.labelPosition ?? 'below';
  return (
    <WatchFrame>
      <View style={[styles.screen, { backgroundColor: palette.paper }]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          {layout && <Path d={getCodePathData(code, layout)} fill={palette.ink} />}
        </Svg>
        <View style={position === 'beside' && styles.sideCaption}>
          <WatchText color="ink" numberOfLines={1} style={[styles.line, styles.title]}>
            {position === 'below' ? caption.singleLine : caption.title}
          </WatchText>
          {position !== 'below' && (
            <WatchText color="ink" numberOfLines={1} style={styles.line}>
              {caption.detail}
            </WatchText>
          )}
        </View>
      </View>
    </WatchFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', paddingBottom: 4 },
  sideCaption: { transform: [{ translateX: -31 }, { translateY: -38 }, { rotate: '90deg' }] },
  line: { paddingHorizontal: 6, fontSize: 5.5, lineHeight: 8, textAlign: 'center' },
  title: { fontSize: 6.5, fontFamily: TEXT_STYLES.caption.fontFamily },
});
