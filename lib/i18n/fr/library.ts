import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const libraryStrings: Dictionary['libraryStrings'] = {
  emptyTitle: 'Scannez ou importez votre premier document',
  emptyMessage:
    'Gardez reçus, billets et notices sur votre téléphone, et emportez l’essentiel à votre poignet.',
  restoreBackup: 'Restaurer une sauvegarde',
  useDarkTheme: 'Passer en mode sombre',
  useLightTheme: 'Passer en mode clair',

  searchLabel: 'Rechercher',
  searchPlaceholder: 'Chercher titres, texte et codes',
  clearSearch: 'Effacer la recherche',
  recentSearches: 'Recherches récentes',
  clearRecentSearches: 'Effacer les recherches récentes',
  formatResultCount: (count) => formatPlural(count, { one: '# résultat', other: '# résultats' }),
  formatPartialCount: (count) => `${formatNumber(count)}+ résultats`,
  noExactResults: 'Aucun résultat exact',
  similarMatches: 'Résultats proches',
  similarMatchesHint: 'Dans un mot plus long, ou écrit un peu autrement.',
  formatSimilarCount: (count) =>
    formatPlural(count, { one: '# résultat proche', other: '# résultats proches' }),
  formatCodeSource: (pageNumber) => `Code en page ${formatNumber(pageNumber)}`,
  recognitionFailed: 'Échec de lecture',
  formatDateMatch: (date) => `Daté du ${date}`,
  noResultsTitle: 'Aucun résultat',
  noResultsMessage: 'Vérifiez l’orthographe, ou essayez des mots moins nombreux ou plus courts.',
  noFilteredResultsMessage: 'Avec ce filtre, rien ne correspond à votre recherche.',
  searchAllDocuments: 'Rechercher partout',

  filters: 'Filtres',
  all: 'Tous',
  favorites: 'Favoris',
  expiring: 'Expire bientôt',
  showAllDocuments: 'Voir tous les documents',
  emptyFilters: {
    favorites: {
      title: 'Aucun favori',
      message: 'Touchez l’étoile d’un document pour le retrouver ici.',
    },
    category: {
      title: 'Cette catégorie est vide',
      message:
        'Maintenez le doigt sur un document, choisissez « Sélectionner », puis déplacez-le ici.',
    },
    uncategorized: {
      title: 'Tout est classé',
      message: 'Les documents sans catégorie apparaissent ici.',
    },
  },

  sortBy: 'Trier par',
  formatSortLabel: (sortName) => `Tri : ${sortName}`,
  sorts: {
    newest: 'Plus récents',
    title: 'Titre A–Z',
    recentlyOpened: 'Dernière ouverture',
    documentDate: 'Date du document',
  },
  bestMatch: 'Pertinence',
  showGrid: 'Afficher en grille',
  showList: 'Afficher en liste',

  noDate: 'Sans date',
  formatAddedDate: (date) => `Ajouté le ${date}`,
  formatTotal: (sums) => `Total : ${sums}`,
  expired: 'Expiré',
  formatExpiring(remainingDayCount) {
    if (remainingDayCount === 0) return 'Expire aujourd’hui';
    if (remainingDayCount === 1) return 'Expire demain';
    return `Expire dans ${formatNumber(remainingDayCount)} jours`;
  },
  formatWarranty: (end) => `Fin de garantie : ${end}`,

  watchStatuses: {
    pending: 'Envoi à la montre en attente',
    sent: 'Sur la montre',
    failed: 'Échec de l’envoi à la montre',
    empty: 'Élément de la montre vide',
  },
  favorite: 'Favori',
  unfavorite: 'Non favori',
  formatFavoriteLabel: (title) => `Ajouter ${title} aux favoris`,
  formatUnfavoriteLabel: (title) => `Retirer ${title} des favoris`,
  moreActions: 'Autres actions',
  select: 'Sélectionner',

  formatSelectedCount: (count) =>
    formatPlural(count, { one: '# sélectionné', other: '# sélectionnés' }),
  formatUnlistedCount: (count) => `${formatNumber(count)} hors de la liste`,
  selectDocuments: 'Sélectionner des documents',
  move: 'Déplacer',
  formatMoveTitle: (count) =>
    formatPlural(count, { one: 'Déplacer # document', other: 'Déplacer # documents' }),
  formatMoved: (count) =>
    formatPlural(count, { one: '# document déplacé', other: '# documents déplacés' }),
  formatFavorited: (count) =>
    formatPlural(count, {
      one: '# document ajouté aux favoris',
      other: '# documents ajoutés aux favoris',
    }),
  formatUnfavorited: (count) =>
    formatPlural(count, {
      one: '# document retiré des favoris',
      other: '# documents retirés des favoris',
    }),

  formatDeleteNamedTitle: (title) => `Supprimer « ${title} » ?`,
  formatDeleteTitle: (count) =>
    formatPlural(count, { one: 'Supprimer # document ?', other: 'Supprimer # documents ?' }),
  formatDeleted: (count) =>
    formatPlural(count, { one: 'Document supprimé', other: '# documents supprimés' }),
};
