import { setLifecycleState } from '@/dev/services/appLifecycle';
import { getDeviceState, updateDeviceState, type PermissionName } from '@/dev/services/deviceState';
import type { Permission, PermissionStatus } from '@/lib/services/permission';

import { presentDialog } from './presentDialog';

async function showPermissionPrompt(name: PermissionName, title: string): Promise<void> {
  const status = await presentDialog<PermissionStatus>({
    label: title,
    className: 'system-alert',
    cancelResult: 'denied',
    render: (close) => (
      <>
        <h1>{title}</h1>
        <p>On a phone, the system asks this question.</p>
        <footer>
          <button onClick={() => close('denied')}>Don’t Allow</button>
          <button onClick={() => close('granted')}>Allow</button>
        </footer>
      </>
    ),
  });
  updateDeviceState({ [name]: status });
}

function createPermission(
  name: PermissionName,
  promptTitle: string,
  settingsTitle: string,
): Permission {
  return {
    getStatus: async () => getDeviceState()[name],

    async request() {
      if (getDeviceState()[name] === 'undetermined') await showPermissionPrompt(name, promptTitle);
      return getDeviceState()[name];
    },

    async openSettings() {
      setLifecycleState('background');
      await showPermissionPrompt(name, settingsTitle);
      setLifecycleState('active');
    },
  };
}

export const cameraPermission = createPermission(
  'cameraPermission',
  '“Wristfolio” would like to access the camera',
  'Settings: camera access for Wristfolio',
);

export const notificationPermission = createPermission(
  'notificationPermission',
  '“Wristfolio” would like to send you notifications',
  'Settings: notifications from Wristfolio',
);
