import { Fragment, useEffect, useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ToggleRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getDeviceState, updateDeviceState, type DeviceState } from '@/dev/services/deviceState';

import { waitForAppControls } from './appControls';

const PERMISSIONS = [
  { name: 'cameraPermission', label: 'Camera permission' },
  { name: 'notificationPermission', label: 'Notification permission' },
] as const;

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Ask' },
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

const AUTHENTICATION_OPTIONS = [
  { value: 'success', label: 'Pass' },
  { value: 'failed', label: 'Fail' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'unavailable', label: 'None' },
] as const;

export function DeviceStateControls(): ReactNode {
  const [state, setState] = useState(getDeviceState);

  useEffect(() => {
    // The permission prompt changes the state from the app's window.
    const refreshState = (): void => setState(getDeviceState());
    addEventListener('storage', refreshState);
    return () => removeEventListener('storage', refreshState);
  }, []);

  function changeState(changes: Partial<DeviceState>): void {
    updateDeviceState(changes);
    setState(getDeviceState());
  }

  return (
    <>
      {PERMISSIONS.map(({ name, label }) => (
        <Fragment key={name}>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
          <SegmentedControl
            label={label}
            role="radio"
            options={PERMISSION_OPTIONS}
            value={state[name]}
            onChange={(status) => {
              changeState({ [name]: status });
              // On a phone, the app comes back to the foreground after this change.
              void waitForAppControls().then((controls) => controls.setLifecycleState('active'));
            }}
          />
        </Fragment>
      ))}
      <AppText variant="label" color="textSecondary">
        Face ID or passcode
      </AppText>
      <SegmentedControl
        label="Face ID or passcode"
        role="radio"
        options={AUTHENTICATION_OPTIONS}
        value={state.authenticationResult}
        onChange={(authenticationResult) => changeState({ authenticationResult })}
      />
      <AppText variant="label" color="textSecondary">
        Faults
      </AppText>
      <RowGroup>
        <ToggleRow
          role="switch"
          label="No scanner"
          icon="scanner-off"
          color="violet"
          isChecked={state.isScannerUnavailable}
          onChange={(isScannerUnavailable) => changeState({ isScannerUnavailable })}
        />
        <ToggleRow
          role="switch"
          label="Phone storage full"
          icon="database-alert-outline"
          color="warning"
          isChecked={state.isStorageFull}
          onChange={(isStorageFull) => changeState({ isStorageFull })}
        />
      </RowGroup>
    </>
  );
}
