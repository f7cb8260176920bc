import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useContentActions } from '@/components/detail/useContentActions';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { joinPageTexts, type PageText } from '@/lib/features/reading/pageText';
import { detailStrings as strings } from '@/lib/i18n/strings';
import { GUTTER, RADIUS, SHADOWS } from '@/lib/theme/metrics';
import { getTint } from '@/lib/theme/palette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/typography';

/**
 * Copies the text of all `pages`. It overlays the list's top right corner, which each page's header
 * leaves empty.
 */
export function CopyAllButton({ pages }: { pages: readonly PageText[] }): ReactNode {
  const palette = usePalette();
  const { copyText } = useContentActions();
  return (
    <View style={styles.corner}>
      <Touchable
        label={strings.copyAll}
        onPress={() => copyText(joinPageTexts(pages))}
        style={styles.target}
      >
        <View
          style={[
            styles.pill,
            {
              backgroundColor: palette.primaryTint,
              borderColor: getTint(palette.primaryText, 0.3),
            },
          ]}
        >
          <Icon name="content-copy" size={16} color="primaryText" />
          <AppText
            variant="controlStrong"
            color="primaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {strings.copyAll}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: GUTTER, zIndex: 1 },
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOWS.card,
  },
});
