import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { WatchFrame, WatchText } from '@/components/watch/WatchFrame';
import { usePalette } from '@/hooks/usePalette';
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
  label: string;
  /** The second line. It can be empty. */
  detail: string;
}

export function CodePreview({ code, label, detail }: CodePreviewProps): ReactNode {
  const palette = usePalette();
  const layout = code && computeCodeLayout(code, LARGEST_WATCH_SCREEN, detail !== '');
  return (
    <WatchFrame>
      <View style={[styles.screen, { backgroundColor: palette.paper }]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
          {layout && <Path d={getCodePathData(code, layout)} fill={palette.ink} />}
        </Svg>
        {layout?.labelPosition !== 'beside' && (
          <WatchText color="ink" numberOfLines={1} style={[styles.caption, styles.label]}>
            {label}
          </WatchText>
        )}
        {layout?.labelPosition === 'twoLinesBelow' && (
          <WatchText color="ink" numberOfLines={1} style={styles.caption}>
            {detail}
          </WatchText>
        )}
      </View>
    </WatchFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', paddingBottom: 4 },
  caption: { paddingHorizontal: 9, fontSize: 6.5, lineHeight: 8, textAlign: 'center' },
  label: { fontFamily: TEXT_STYLES.caption.fontFamily },
});
