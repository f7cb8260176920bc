import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';

interface StepperProps {
  index: number;
  count: number;
  previousLabel: string;
  nextLabel: string;
  onChange: (index: number) => void;
  /** The position indicator, between the two buttons. */
  children: ReactNode;
}

export function Stepper({
  index,
  count,
  previousLabel,
  nextLabel,
  onChange,
  children,
}: StepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <IconButton
        label={previousLabel}
        icon="chevron-left"
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      {children}
      <IconButton
        label={nextLabel}
        icon="chevron-right"
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
