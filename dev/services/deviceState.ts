import type { AuthenticationResult } from '@/lib/services/appLock';
import type { PermissionStatus } from '@/lib/services/permission';

export type PermissionName = 'cameraPermission' | 'notificationPermission';

/** The conditions that the stand-ins simulate. The frame's controls and the tests set them. */
export interface DeviceState {
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isScannerUnavailable: boolean;
  isStorageFull: boolean;
  authenticationResult: AuthenticationResult;
}

const DEFAULT_STATE: DeviceState = {
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  isScannerUnavailable: false,
  isStorageFull: false,
  authenticationResult: 'success',
};

// In localStorage, the state survives a reload and is shared by the frame and the app's window.
const STORAGE_KEY = 'device-state';

export function getDeviceState(): DeviceState {
  return { ...DEFAULT_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceState(), ...changes }));
}
