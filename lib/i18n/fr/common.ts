import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatInByteUnits } from '../format';

export const commonStrings: Dictionary['commonStrings'] = {
  appName: 'Wristfolio',
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  delete: 'Supprimer',
  discard: 'Abandonner',
  dismiss: 'Ignorer',
  done: 'OK',
  import: 'Importer',
  keepEditing: 'Continuer à modifier',
  loading: 'Chargement',
  notes: 'Notes',
  openMenu: 'Ouvrir le menu',
  retry: 'Réessayer',
  save: 'Enregistrer',
  scan: 'Scanner',
  selectAll: 'Tout cocher',
  selectNone: 'Tout décocher',
  uncategorized: 'Sans catégorie',
  undo: 'Annuler',

  categories: 'Catégories',
  settings: 'Réglages',
  syncToWatch: 'Envoyer à la montre',
  watchItems: 'Sur la montre',

  formatDocumentCount: (count) => formatPlural(count, { one: '# document', other: '# documents' }),
  formatPageCount: (count) => formatPlural(count, { one: '# page', other: '# pages' }),
  formatPageNumber: (pageNumber) => `Page ${pageNumber}`,
  formatPagePosition: (pageNumber, pageCount) => `Page ${pageNumber} sur ${pageCount}`,
  pageMissing: 'Page indisponible',
  formatByteCount: (byteCount) =>
    formatInByteUnits(byteCount, { kilobytes: '# Ko', megabytes: '# Mo', gigabytes: '# Go' }),
  yesterday: 'Hier',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',

  recognizing: 'Reconnaissance…',
  findingCodes: 'Recherche de codes…',
  noText: 'Aucun texte lisible',

  changesSaved: 'Modifications enregistrées',
  discardChangesTitle: 'Abandonner les modifications ?',
  storageFull: {
    title: 'Stockage insuffisant',
    message: 'Libérez de l’espace sur votre téléphone, puis réessayez. Rien n’a été perdu.',
  },
  actionFailed: 'L’opération a échoué. Veuillez réessayer.',
  loadFailedTitle: 'Chargement impossible',
  loadFailedMessage: 'Vos documents sont en sécurité. Réessayez dans un instant.',
};
