import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const settingsStrings: Dictionary['settingsStrings'] = {
  documents: 'Documents',
  storageUsed: 'Espace utilisé',
  watchSection: 'Montre',
  syncQuality: 'Qualité des images',
  syncQualityDescription: 'Compacte : plus de pages, moins nettes',
  qualityNames: { standard: 'Standard', compact: 'Compacte' },
  generalSection: 'Général',
  appearance: 'Apparence',
  appearanceNames: { system: 'Système', light: 'Claire', dark: 'Sombre' },
  formatLastBackup: (time) =>
    time === null
      ? 'Dernière sauvegarde : jamais'
      : `Dernière sauvegarde créée le ${formatDateTime(time)}`,
  privacySection: 'Confidentialité',
  diagnostics: 'Partager les diagnostics',
  diagnosticsDescription: 'N’inclut jamais vos documents',
  iosPrivacyNote:
    'Wristfolio n’envoie vos documents nulle part. La sauvegarde de votre iPhone, sur iCloud ou sur un ordinateur, les inclut.',
  androidPrivacyNote:
    'Wristfolio n’envoie vos documents nulle part, et ils sont exclus de la sauvegarde Android. Le scanner et la reconnaissance de texte de Google peuvent envoyer des données d’utilisation à Google, mais pas vos pages.',
  deleteAllData: 'Supprimer toutes les données',
  deleteAllTitle: 'Supprimer toutes les données ?',
  deleteAllMessage:
    'Tous les documents, catégories et réglages seront supprimés de ce téléphone, ainsi que tous les éléments de votre montre. Cette action est irréversible.',
  deleteAllDone: 'Toutes les données ont été supprimées',
  aboutSection: 'À propos',
  version: 'Version',
  licenses: 'Licences',
  licensesIntroduction:
    'Wristfolio utilise ces logiciels open source. Touchez-en un pour lire sa licence.',
};
