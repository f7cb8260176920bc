import { setLifecycleState } from '@/dev/services/appLifecycle';
import { getDeviceState, updateDeviceState } from '@/dev/services/deviceState';
import type { CameraPermission, CameraPermissionStatus } from '@/lib/services/camera';

import { presentDialog } from './presentDialog';

async function askForPermission(title: string): Promise<void> {
  const status = await presentDialog<CameraPermissionStatus>({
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
  updateDeviceState({ cameraPermission: status });
}

export const cameraPermission: CameraPermission = {
  getStatus: async () => getDeviceState().cameraPermission,

  async request() {
    if (getDeviceState().cameraPermission === 'undetermined') {
      await askForPermission('“Wristfolio” would like to access the camera');
    }
    return getDeviceState().cameraPermission;
  },

  async openSettings() {
    setLifecycleState('background');
    await askForPermission('Settings: camera access for Wristfolio');
    setLifecycleState('active');
  },
};
