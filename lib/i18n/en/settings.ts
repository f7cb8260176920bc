import { formatDateTime } from '../format';

export const settingsStrings = {
  documents: 'Documents',
  storageUsed: 'Storage used',
  watchSection: 'Watch',
  syncQuality: 'Sync image quality',
  syncQualityDescription: 'Compact fits more pages, less sharp',
  qualityNames: { standard: 'Standard', compact: 'Compact' },
  generalSection: 'General',
  appearance: 'Appearance',
  appearanceNames: { system: 'System', light: 'Light', dark: 'Dark' },
  // Android does not report whether the share sheet saved the file, so this claims only its creation.
  formatLastBackup: (time: number | null) =>
    time === null ? 'Last backup: never' : `Last backup created ${formatDateTime(time)}`,
  privacySection: 'Privacy',
  diagnostics: 'Share diagnostics',
  diagnosticsDescription: 'Never includes your documents',
  iosPrivacyNote:
    'Wristfolio sends your documents nowhere. Your iPhone’s own backup, in iCloud or on a computer, includes them.',
  androidPrivacyNote:
    'Wristfolio sends your documents nowhere, and they are left out of Android’s backup. Google’s scanner and text recognition may send Google usage data, but not your pages.',
  deleteAllData: 'Delete All Data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every document, category and setting is removed from this phone, and everything from your watch. This can’t be undone.',
  deleteAllDone: 'All data deleted',
  aboutSection: 'About',
  version: 'Version',
  licenses: 'Licenses',
  licensesIntroduction:
    'Wristfolio is built with this open-source software. Tap one to read its license.',
};
