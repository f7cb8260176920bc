import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const settingsStrings: Dictionary['settingsStrings'] = {
  documents: 'Dokumente',
  storageUsed: 'Speicher belegt',
  watchSection: 'Watch',
  syncQuality: 'Bildqualität',
  syncQualityDescription: '„Kompakt“ fasst mehr Seiten, weniger scharf',
  qualityNames: { standard: 'Standard', compact: 'Kompakt' },
  generalSection: 'Allgemein',
  appearance: 'Darstellung',
  appearanceNames: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  formatLastBackup: (time) =>
    time === null ? 'Letztes Backup: nie' : `Letztes Backup erstellt am ${formatDateTime(time)}`,
  privacySection: 'Datenschutz',
  diagnostics: 'Diagnosedaten teilen',
  diagnosticsDescription: 'Enthält nie deine Dokumente',
  iosPrivacyNote:
    'Wristfolio sendet deine Dokumente nirgendwohin. Das Backup deines iPhone in iCloud oder auf einem Computer enthält sie.',
  androidPrivacyNote:
    'Wristfolio sendet deine Dokumente nirgendwohin, und sie sind nicht Teil der Android-Sicherung. Scanner und Texterkennung von Google können Nutzungsdaten an Google senden, aber nicht deine Seiten.',
  deleteAllData: 'Alle Daten löschen',
  deleteAllTitle: 'Alle Daten löschen?',
  deleteAllMessage:
    'Alle Dokumente, Kategorien und Einstellungen werden von diesem Smartphone entfernt, ebenso alles von deiner Watch. Das lässt sich nicht widerrufen.',
  deleteAllDone: 'Alle Daten gelöscht',
  aboutSection: 'Info',
  version: 'Version',
  licenses: 'Lizenzen',
  licensesIntroduction:
    'Wristfolio nutzt diese Open-Source-Software. Tippe auf einen Eintrag, um seine Lizenz zu lesen.',
};
