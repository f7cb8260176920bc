import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const detailStrings: Dictionary['detailStrings'] = {
  title: 'Document',
  notFoundTitle: 'Document introuvable',
  notFoundMessage: 'Il a peut-être été supprimé. Vos autres documents sont dans la Bibliothèque.',
  formatSubtitle: (categoryName, pageCount) =>
    `${categoryName} · ${commonStrings.formatPageCount(pageCount)}`,
  addFavorite: 'Ajouter aux favoris',
  removeFavorite: 'Retirer des favoris',
  editPages: 'Modifier les pages',
  copy: 'Copier',
  copied: 'Copié',
  unsupportedLink: 'Lien incompatible',

  suggestedTitle: 'Titre suggéré',
  useSuggestedTitle: 'Utiliser',
  dismissSuggestedTitle: 'Ignorer le titre suggéré',

  pages: 'Pages',
  formatPageCounter: (pageNumber, pageCount) => `${pageNumber} / ${pageCount}`,
  showPages: 'Afficher les pages',
  hidePages: 'Masquer les pages',
  formatViewPage: (pageNumber) => `Voir la page ${formatNumber(pageNumber)}`,
  openViewer: 'Voir en plein écran',
  zoomHint: 'Pincez pour zoomer',
  previousPage: 'Page précédente',
  nextPage: 'Page suivante',
  goToPage: 'Aller à la page',
  formatGoToPageLabel: (counter) => `${counter}, Aller à la page`,
  pageNumber: 'Numéro de page',
  formatPageRange: (pageCount) => `De 1 à ${pageCount}`,
  formatInvalidPageNumber: (pageCount) => `Saisissez un numéro de page de 1 à ${pageCount}.`,
  go: 'Aller',

  tabs: 'Contenu du document',
  textTab: 'Texte',
  formatCodesTab: (codeCount) => (codeCount > 0 ? `Codes · ${codeCount}` : 'Codes'),
  infoTab: 'Infos',

  formatProgress: (finishedPageCount, pageCount) =>
    formatPlural(finishedPageCount, {
      one: `# page sur ${formatNumber(pageCount)}`,
      other: `# pages sur ${formatNumber(pageCount)}`,
    }),
  formatFailedPages: (count) =>
    formatPlural(count, {
      one: '# page n’a pas pu être lue.',
      other: '# pages n’ont pas pu être lues.',
    }),
  ocr: {
    running: commonStrings.recognizing,
    done: 'Reconnaissance du texte terminée',
    failed: 'Échec de la reconnaissance du texte',
  },
  codeScan: {
    running: commonStrings.findingCodes,
    done: 'Détection des codes terminée',
    failed: 'Échec de la détection des codes',
  },

  copyAll: 'Tout copier',
  formatCopyPage: (pageNumber) => `Copier la page ${formatNumber(pageNumber)}`,
  pageLinks: 'Liens de cette page',
  selectText: 'Sélectionner le texte',
  noTextMessage:
    'Si la page contient du texte, recadrez-la dans « Modifier les pages » ou scannez-la de nouveau, bien éclairée.',
  pageWithoutText: {
    pending: 'Pas encore lue',
    done: 'Aucun texte sur cette page',
    failed: 'Le texte de cette page est manquant',
  },

  find: 'Rechercher dans le document',
  findPlaceholder: 'Rechercher',
  closeFind: 'Fermer la recherche',
  previousMatch: 'Résultat précédent',
  nextMatch: 'Résultat suivant',
  noMatches: 'Aucun résultat',
  approximateMatches: 'Aucun résultat exact. Ceux-ci sont proches.',
  formatQueryPosition: (query, matchNumber, matchCount) =>
    `« ${query} » · ${formatNumber(matchNumber)} sur ${formatNumber(matchCount)}`,
  formatMatchPosition: (matchNumber, matchCount) =>
    `${formatNumber(matchNumber)} sur ${formatNumber(matchCount)}`,

  saveChanges: 'Enregistrer',
  discardMessage: 'Vos modifications de l’onglet Infos n’ont pas été enregistrées.',
  properties: {
    title: 'À propos de ce document',
    source: 'Source',
    created: 'Ajouté',
    updated: 'Modifié',
    watch: 'Montre',
    notSynced: 'Non envoyé',
    sourceTypes: {
      scan: 'Scan',
      pdf: 'PDF',
      image: 'Image',
      wallet: 'Carte Wallet',
      mixed: 'Plusieurs sources',
    },
  },
};
