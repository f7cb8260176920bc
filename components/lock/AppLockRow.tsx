import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineAlert } from '@/components/InlineAlert';
import { ToggleRow } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import { useLockState } from '@/hooks/useLockState';
import { useRuntime } from '@/hooks/useRuntime';
import { lockStrings } from '@/lib/i18n/strings';
import type { AuthenticationResult } from '@/lib/services/appLock';

export function AppLockRow(): ReactNode {
  const { appLock } = useRuntime();
  const { isEnabled } = useLockState();
  const { runAction } = useAction();
  const [result, setResult] = useState<AuthenticationResult>();

  return (
    <>
      <ToggleRow
        role="switch"
        label={lockStrings.settingLabel}
        description={lockStrings.settingDescription}
        icon="lock-outline"
        color="warning"
        isChecked={isEnabled}
        onChange={(isChecked) =>
          runAction(async () => setResult(await appLock.setEnabled(isChecked)))
        }
      />
      {result === 'unavailable' && (
        <View style={styles.alert}>
          <InlineAlert
            tone="warning"
            title={lockStrings.unavailableTitle}
            message={lockStrings.unavailableMessage}
          />
        </View>
      )}
      {result === 'failed' && (
        <View style={styles.alert}>
          <InlineAlert tone="error" title={lockStrings.failed} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ alert: { paddingHorizontal: 12, paddingBottom: 12 } });
