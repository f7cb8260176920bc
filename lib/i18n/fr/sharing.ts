import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const sharingStrings: Dictionary['sharingStrings'] = {
  share: 'Partager',
  shareOriginal: 'Partager l’original',
  sharePage: 'Partager cette page',
  formatDocumentHeading: (title) => `Partager « ${title} »`,
  formatDocumentsHeading: (count) =>
    formatPlural(count, { one: 'Partager # document', other: 'Partager # documents' }),
  formatPageHeading: (pageNumber) => `Partager la page ${pageNumber}`,
  formatSize: (count, byteCount) =>
    `${commonStrings.formatPageCount(count)} · environ ${commonStrings.formatByteCount(byteCount)}`,
  formatPendingSize: (count) =>
    `${commonStrings.formatPageCount(count)} · estimation de la taille…`,
  formatFileSize: (byteCount) =>
    `Fichier importé · environ ${commonStrings.formatByteCount(byteCount)}`,
  pendingFileSize: 'Fichier importé · estimation de la taille…',

  format: 'Format',
  pdf: 'PDF',
  pdfDescription: 'Avec recherche de texte, tel qu’affiché ici',
  combinedPdf: 'Un seul PDF',
  combinedPdfDescription: 'Avec recherche de texte et un signet par document',
  zip: 'Un PDF par document, dans un ZIP',
  zipDescription: 'Avec un tableau des dates et des montants',
  originalFile: 'Fichier d’origine',
  originalFileDescription: 'Tel qu’importé, sans sa localisation',
  walletFile: 'Fichier d’origine',
  walletFileDescription: 'Le fichier Wallet, tel qu’il a été émis',
  uneditedFile: 'Fichier non modifié',
  uneditedFileDescription: 'Tel qu’importé, avec tout ce que vous avez retiré ou rogné',

  fileSize: 'Taille du fichier',
  small: 'Petite (e-mail)',
  full: 'Pleine qualité',
  formatPendingText: (count) =>
    formatPlural(count, {
      one: '# page est en cours de lecture. Si vous partagez maintenant, la recherche ne trouvera pas son texte.',
      other:
        '# pages sont en cours de lecture. Si vous partagez maintenant, la recherche ne trouvera pas leur texte.',
    }),
  formatPendingDetails: (count) =>
    formatPlural(count, {
      one: '# document est en cours de lecture. Si vous partagez maintenant, sa date, son montant et son texte peuvent manquer.',
      other:
        '# documents sont en cours de lecture. Si vous partagez maintenant, leurs dates, montants et textes peuvent manquer.',
    }),
  formatMissingAmounts: (count) =>
    formatPlural(count, {
      one: '# document n’a pas de montant. Vous pouvez l’ajouter dans son onglet Infos.',
      other:
        '# documents n’ont pas de montant. Vous pouvez l’ajouter dans l’onglet Infos de chacun.',
    }),

  preparing: {
    pdf: 'Préparation du PDF…',
    zip: 'Préparation du ZIP…',
    original: 'Préparation du fichier…',
  },
  collectionTitle: 'Documents Wristfolio',
  indexColumns: ['Date', 'Titre', 'Catégorie', 'Montant', 'Devise', 'Fichier'],
  formatPageTitle: (title, pageNumber) => `${title} (page ${pageNumber})`,

  formatUnreadablePage: (pageNumber) => ({
    title: `La page ${pageNumber} est illisible`,
    message: 'Retirez-la dans « Modifier les pages », puis partagez de nouveau.',
  }),
  noReadableDocument: {
    title: 'Aucun de ces documents n’est lisible',
    message:
      'Ouvrez chacun d’eux, retirez ses pages indisponibles dans « Modifier les pages », puis partagez de nouveau.',
  },
  tooLarge: {
    title: 'C’est trop pour un seul fichier',
    message:
      'Un fichier peut contenir jusqu’à 4 Go. Partagez moins de documents, ou choisissez « Petite ».',
  },
  formatSkippedHeading: (count) =>
    formatPlural(count, { one: '# document a été omis', other: '# documents ont été omis' }),
  skippedMessage:
    'Un document est omis quand l’une de ses pages est illisible. Les autres sont dans le fichier.',
  formatUnlistedCount: (count) => formatPlural(count, { one: 'Et # autre', other: 'Et # autres' }),
};
