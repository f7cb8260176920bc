import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { commonStrings, detailStrings } from '@/lib/i18n/strings';

import type { InfoForm } from './useInfoForm';

interface InfoFormActionsProps {
  form: InfoForm;
  onCancel: () => void;
}

export function InfoFormActions({ form, onCancel }: InfoFormActionsProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.actions}>
      <Button
        label={commonStrings.cancel}
        variant="outlined"
        isDisabled={form.isSaving}
        onPress={onCancel}
      />
      <Button
        label={detailStrings.saveChanges}
        icon={isLargeText ? undefined : 'check'}
        isPending={form.isSaving}
        onPress={form.saveChanges}
        style={styles.save}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 10 },
  save: { flex: 1 },
});
