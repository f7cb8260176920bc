import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const captureStrings: Dictionary['captureStrings'] = {
  formatDefaultTitle: (time) => `Scan ${formatDateTime(time)}`,
  formatNumberedTitle: (title, documentNumber) => `${title} (${documentNumber})`,

  scannerOpeningTitle: 'Ouverture du scanner',
  scannerOpeningMessage:
    'Posez la page à plat, bien éclairée. Vous pouvez scanner plusieurs pages à la suite.',
  cameraDeniedTitle: 'Accès à l’appareil photo désactivé',
  cameraDeniedMessage:
    'Wristfolio a besoin de l’appareil photo pour scanner. Vous pouvez toujours importer des PDF et des photos.',
  openSettings: 'Ouvrir les réglages',
  scannerUnavailableTitle: 'Le scanner est indisponible',
  scannerUnavailableMessage:
    'Ce téléphone n’a pas pu lancer le scanner. Prenez une photo et recadrez-la, ou importez un fichier.',
  takePhoto: 'Prendre une photo',

  reviewTitle: 'Vérification',
  editTitle: 'Modification',
  formatReviewSubtitle: (pageCount, selectedCount) =>
    selectedCount > 0
      ? formatPlural(selectedCount, {
          one: `${commonStrings.formatPageCount(pageCount)} · # sélectionnée`,
          other: `${commonStrings.formatPageCount(pageCount)} · # sélectionnées`,
        })
      : commonStrings.formatPageCount(pageCount),
  reviewHint: 'Touchez pour sélectionner. Maintenez et glissez pour déplacer.',
  addPages: 'Ajouter des pages',
  scanDescription: 'Avec l’appareil photo',
  moveEarlier: 'Placer avant',
  moveLater: 'Placer après',
  formatMovedTo: (pageNumber) => `Déplacée en page ${pageNumber}`,
  moved: { earlier: 'Déplacement vers le début', later: 'Déplacement vers la fin' },
  deleteUndone: 'Suppression annulée',
  formatPagesRotated: (count) =>
    formatPlural(count, { one: '# page pivotée', other: '# pages pivotées' }),
  formatPagesDeleted: (count) =>
    formatPlural(count, { one: '# page supprimée', other: '# pages supprimées' }),
  pagesWaitingTitle: 'Vos pages sont en attente',
  pagesWaitingMessage: 'Elles apparaîtront ici à la reprise de l’importation.',
  noPagesTitle: 'Aucune page',
  noPagesMessage: 'Scannez ou importez au moins une page pour enregistrer.',
  missingDraftTitle: 'Rien à vérifier',
  missingDraftMessage: 'Ces pages ont déjà été enregistrées ou abandonnées.',
  draftNotStoredMessage:
    'Vos dernières modifications seront perdues si vous fermez l’app avant d’enregistrer.',
  draftNotStoredTitle: 'Modifications non conservées',
  storageFullMessages: {
    files:
      'Libérez de l’espace sur votre téléphone, puis réessayez. Ces fichiers risquent d’être perdus si vous fermez l’app avant.',
    edits:
      'Libérez de l’espace sur votre téléphone, puis réessayez. Vos dernières modifications seront perdues si vous fermez l’app avant.',
  },
  documentDeleted: {
    title: 'Ce document a été supprimé',
    message: 'Restaurez-le depuis « Supprimés récemment », puis enregistrez de nouveau.',
  },

  finishLater: 'Terminer plus tard',
  discardDraftTitle: 'Abandonner ces pages ?',
  discardDraftMessage: 'Elles n’ont pas été enregistrées dans votre bibliothèque.',
  discardRecoveredMessage:
    'Elles ne sont pas dans votre bibliothèque, et c’est peut-être votre seule copie.',
  discardEditsMessage: 'Le document reste tel qu’il était.',

  unsavedDraft: 'Document non enregistré',
  unsavedEdits: 'Modifications non enregistrées',
  importUnfinished: 'Importation inachevée',
  continueDraft: 'Continuer',
  showAllDrafts: 'Voir tous les brouillons',
  allDraftsTitle: 'Brouillons non enregistrés',

  recoveredPages: 'Pages récupérées',
  formatRecoveryOffer: (count) =>
    formatPlural(count, {
      one: '# page de ce téléphone n’est pas dans votre bibliothèque.',
      other: '# pages de ce téléphone ne sont pas dans votre bibliothèque.',
    }),
  formatRecoveredName: (fileNumber) => `Fichier récupéré ${fileNumber}`,

  infoTitle: 'Infos du document',
  saveSeparately: 'Enregistrer séparément',
  formatSeparateFiles: (count) =>
    formatPlural(count, {
      one: '# document, un par fichier',
      other: '# documents, un par fichier',
    }),
  formatSeparatePages: (count) =>
    formatPlural(count, { one: '# document, un par page', other: '# documents, un par page' }),
  formatSeparateParts: (count) =>
    formatPlural(count, {
      one: '# document, un par fichier ou page scannée',
      other: '# documents, un par fichier ou page scannée',
    }),
  useFileNames: 'Utiliser les noms de fichier comme titres',
  formatMoreDocuments: (count) =>
    formatPlural(count, { one: 'et # autre document', other: 'et # autres documents' }),
  formatDocumentsSaved: (count) =>
    formatPlural(count, { one: '# document enregistré', other: '# documents enregistrés' }),
  saveFailedTitle: 'Enregistrement impossible',
  saveFailedMessage: 'Vos pages sont toujours là. Veuillez réessayer.',
};
