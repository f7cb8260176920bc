import { Paths } from 'expo-file-system';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import scannerPlugin from 'react-native-document-scanner-plugin';

import type { DocumentScanner } from '@/lib/services/camera';
import type { Permission } from '@/lib/services/permission';

// In percent. The plugin's default of 100 makes much larger files.
const SCAN_JPEG_QUALITY = 90;

export const cameraPermission: Permission = {
  getStatus: async () => (await getCameraPermissionsAsync()).status,
  request: async () => (await requestCameraPermissionsAsync()).status,
  openSettings: () => Linking.openSettings(),
};

export const documentScanner: DocumentScanner = {
  async scanPages() {
    const { scannedImages = [] } = await scannerPlugin.scanDocument({
      croppedImageQuality: SCAN_JPEG_QUALITY,
    });
    return scannedImages.map((uri) => ({ uri, name: Paths.basename(uri) }));
  },
};
