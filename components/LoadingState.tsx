import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Spinner } from '@/components/Spinner';
import { usePalette } from '@/hooks/usePalette';
import { commonStrings } from '@/lib/i18n/strings';

// Most queries finish within this delay, and then no spinner is shown.
const SPINNER_DELAY_MS = 200;

export function LoadingState(): ReactNode {
  const palette = usePalette();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.container}>
      <View accessible role="progressbar" aria-label={commonStrings.loading}>
        <Spinner size="large" color={palette.primaryText} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
});
