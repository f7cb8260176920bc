import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { DetailName } from '@/lib/features/details/details';
import { commonStrings, documentDetailsStrings as strings } from '@/lib/i18n/strings';

export interface DetailSheetProps<Value> {
  value: Value | null;
  /** A `value` of null clears the detail. The sheet closes when this resolves. */
  onSave: (value: Value | null) => Promise<void>;
  /** Undefined unless the value is manual. The sheet closes when this resolves. */
  onReset?: () => Promise<void>;
  onClose: () => void;
}

interface DetailSheetButtonsProps<Value> extends DetailSheetProps<Value> {
  name: DetailName;
  /** Runs `write`, and closes the sheet if it resolves. */
  submitChange: (write: () => Promise<void>) => void;
}

/**
 * The secondary buttons of a detail's sheet, which call `onReset`, `onClose` and `onSave(null)`.
 */
export function DetailSheetButtons<Value>({
  name,
  value,
  submitChange,
  onSave,
  onReset,
  onClose,
}: DetailSheetButtonsProps<Value>): ReactNode {
  return (
    <>
      {onReset && (
        <Button
          label={strings.readAgain}
          icon="auto-fix"
          variant="tinted"
          waitsForSheet
          onPress={() => submitChange(onReset)}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={commonStrings.cancel}
          variant="outlined"
          waitsForSheet
          onPress={onClose}
          style={styles.button}
        />
        {value !== null && (
          <Button
            label={strings.clear}
            accessibilityLabel={strings.clearLabels[name]}
            variant="dangerOutlined"
            onPress={() => submitChange(() => onSave(null))}
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
