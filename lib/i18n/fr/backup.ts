import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber, truncateNumberList } from '../format';

export const backupStrings: Dictionary['backupStrings'] = {
  title: 'Sauvegarde',
  summaryTitle: 'Votre propre copie',
  summaryMessage:
    'Un seul fichier ZIP, qui s’ouvre sur tout ordinateur et se restaure sur iPhone ou Android.',
  emptyTitle: 'Retrouvez vos documents',
  emptyMessage:
    'Choisissez une sauvegarde Wristfolio d’un iPhone ou d’un téléphone Android. C’est un fichier ZIP.',
  contentsSection: 'Contenu d’une sauvegarde',
  pages: 'Pages, texte et codes',
  pagesDescription: 'En pleine résolution, avec titres, notes et catégories',
  originals: 'Originaux intacts',
  originalsDescription:
    'Un original importé conserve les pages retirées, les zones rognées et le lieu où une photo a été prise',
  noPassword: 'Sans mot de passe',
  noPasswordDescription: 'Quiconque a le fichier peut le lire : gardez-le en lieu sûr',
  mergeNote:
    'Une restauration ne supprime jamais rien. Si un document diffère de la sauvegarde, vous choisissez quoi garder. La sauvegarde ne comprend ni le contenu de « Supprimés récemment », ni les éléments de la montre, ni les réglages.',
  export: 'Exporter une sauvegarde',
  restore: 'Restaurer une sauvegarde',
  exporting: 'Exportation',
  restoring: 'Restauration',
  steps: {
    packing: 'Archivage de vos documents',
    checking: 'Vérification de la sauvegarde',
    copying: 'Copie des pages',
    merging: 'Ajout à votre bibliothèque',
  },
  formatShowMore: (count) => `En afficher ${formatNumber(count)} de plus`,

  stopExport: {
    title: 'Arrêter l’exportation ?',
    message: 'Aucune sauvegarde ne sera créée.',
    confirmLabel: 'Arrêter',
    cancelLabel: 'Continuer',
  },
  stopRestore: {
    title: 'Arrêter la restauration ?',
    message: 'Aucun document ne sera ajouté à votre bibliothèque.',
    confirmLabel: 'Arrêter',
    cancelLabel: 'Continuer',
  },

  formatConflictTitle: (count) =>
    formatPlural(count, { one: '# document diffère', other: '# documents diffèrent' }),
  conflictMessage: 'La version de la sauvegarde n’est pas la même que la vôtre.',
  differences: {
    pages: 'Pages différentes',
    title: 'Titre différent',
    notes: 'Notes différentes',
    details: 'Date, montant ou expiration différents',
    codes: 'Codes saisis différents',
  },
  isOnWatch: 'Sur votre montre',
  hasDraft: 'Modifications de pages non enregistrées',
  resolutions: {
    keepBoth: {
      label: 'Garder les deux',
      description: 'Ajoute la version sauvegardée à côté de la vôtre',
    },
    keepMine: { label: 'Garder la mienne', description: 'Ignore la version sauvegardée' },
    useBackup: {
      label: 'Utiliser la sauvegarde',
      description: 'Place la vôtre dans « Supprimés récemment »',
    },
  },
  useBackupOnWatch: 'Place la vôtre dans « Supprimés récemment » et la retire de la montre',
  continue: 'Continuer',
  formatCopyTitle: (title) => `${title} (sauvegarde)`,

  formatFileName: (date) => `Sauvegarde Wristfolio ${date}`,
  textFile: {
    formatDate: (date) => `Date : ${date}`,
    formatAmount: (amount) => `Montant : ${amount}`,
    formatExpiry: (date) => `Expiration : ${date}`,
    formatCategory: (name) => `Catégorie : ${name}`,
    formatNotes: (notes) => `Notes : ${notes}`,
    formatCode: (format, value) => `Code (${format}) : ${value}`,
  },

  exportedTitle: 'Sauvegarde créée',
  exportedPartlyTitle: 'Sauvegarde créée, mais incomplète',
  formatExportedMessage: (count) =>
    formatPlural(count, {
      one: 'Elle contient # document. Si vous ne l’avez ni enregistrée ni envoyée, exportez-la de nouveau.',
      other:
        'Elle contient # documents. Si vous ne l’avez ni enregistrée ni envoyée, exportez-la de nouveau.',
    }),
  exportFailedTitle: 'Impossible de créer la sauvegarde',

  restoredTitle: 'Sauvegarde restaurée',
  restoredPartlyTitle: 'Sauvegarde restaurée en partie',
  nothingRestoredTitle: 'Aucun document ajouté',
  emptyBackupMessage: 'La sauvegarde ne contient aucun document.',
  formatOutcome: {
    added: (count) =>
      formatPlural(count, { one: '# document ajouté.', other: '# documents ajoutés.' }),
    undeleted: (count) =>
      formatPlural(count, {
        one: '# document récupéré depuis « Supprimés récemment ».',
        other: '# documents récupérés depuis « Supprimés récemment ».',
      }),
    keepBoth: (count) =>
      formatPlural(count, {
        one: 'Les deux versions de # document ont été gardées.',
        other: 'Les deux versions de # documents ont été gardées.',
      }),
    useBackup: (count) =>
      formatPlural(count, {
        one: 'La version sauvegardée de # document a été utilisée. La vôtre est dans « Supprimés récemment ».',
        other:
          'La version sauvegardée de # documents a été utilisée. Les vôtres sont dans « Supprimés récemment ».',
      }),
    keepMine: (count) =>
      formatPlural(count, {
        one: 'Votre version de # document a été gardée.',
        other: 'Votre version de # documents a été gardée.',
      }),
    identical: (count) =>
      formatPlural(count, {
        one: '# document était déjà dans votre bibliothèque.',
        other: '# documents étaient déjà dans votre bibliothèque.',
      }),
  },
  formatRepairedFiles: (count) =>
    formatPlural(count, {
      one: '# fichier manquant ou endommagé a été réparé.',
      other: '# fichiers manquants ou endommagés ont été réparés.',
    }),

  omissionsSection: 'Ignoré : manquant ou endommagé',
  omissions: {
    categories: 'Catégories',
    categoriesDescription: 'La liste des catégories',
    formatUnidentified: commonStrings.formatDocumentCount,
    unidentifiedDescription: 'Même le titre est illisible',
    document: 'Le document entier',
    original: 'L’original importé',
    formatImages(pageNumbers) {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return formatPlural(remainingCount, {
          one: `Les images des pages ${list} et de # autre`,
          other: `Les images des pages ${list} et de # autres`,
        });
      }
      return formatPlural(pageNumbers.length, {
        one: `L’image de la page ${list}`,
        other: `Les images des pages ${list}`,
      });
    },
    formatText(pageNumbers) {
      const { list, remainingCount } = truncateNumberList(pageNumbers);
      if (remainingCount > 0) {
        return formatPlural(remainingCount, {
          one: `Le texte et les codes des pages ${list} et de # autre. Une page restaurée est relue.`,
          other: `Le texte et les codes des pages ${list} et de # autres. Une page restaurée est relue.`,
        });
      }
      return formatPlural(pageNumbers.length, {
        one: `Le texte et les codes de la page ${list}. Une page restaurée est relue.`,
        other: `Le texte et les codes des pages ${list}. Une page restaurée est relue.`,
      });
    },
  },

  restoreFailedTitle: 'Impossible de restaurer cette sauvegarde',
  restoreInterruptedTitle: 'La restauration n’a pas abouti',
  restoreInterruptedMessage: 'Aucun document n’a été ajouté ni retiré. Veuillez réessayer.',
  unchanged: 'Votre bibliothèque n’a pas changé.',
  failures: {
    foreign: 'Ce fichier n’est pas une sauvegarde Wristfolio.',
    truncated: 'Le fichier est incomplet. Téléchargez-le ou copiez-le de nouveau.',
    damaged: 'Le fichier est endommagé.',
    newerVersion:
      'Elle provient d’une version plus récente de Wristfolio. Mettez d’abord l’app à jour.',
    passwordProtected:
      'Le fichier ZIP est protégé par un mot de passe. Décompressez-le, puis recompressez-le sans mot de passe.',
    severalBackups:
      'Le fichier ZIP contient plusieurs sauvegardes. Décompressez-le, puis compressez chacune séparément.',
    unsafePath: 'Elle contient un fichier qui pointe hors de la sauvegarde.',
    unsupportedCompression:
      'Wristfolio ne peut pas lire ce type de compression. Recompressez la sauvegarde avec Deflate.',
    tooLarge: 'Elle dépasse la capacité d’une sauvegarde Wristfolio.',
  },
};
