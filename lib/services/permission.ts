export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
