import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { detailStrings as strings } from '@/lib/i18n/strings';

import type { Find } from './useFind';

export function MatchStepper({ find }: { find: Find | null }): ReactNode {
  const isDisabled = !find?.activeMatch;
  return (
    <View style={styles.stepper}>
      <IconButton
        label={strings.previousMatch}
        icon="chevron-up"
        isDisabled={isDisabled}
        onPress={() => find?.moveActiveMatch(-1)}
      />
      <IconButton
        label={strings.nextMatch}
        icon="chevron-down"
        isDisabled={isDisabled}
        onPress={() => find?.moveActiveMatch(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row' } });
