import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const pageEditorStrings: Dictionary['pageEditorStrings'] = {
  formatEditPage: (pageNumber) => `Modifier la page ${pageNumber}`,
  swipeHint: 'Balayez pour la suite',
  pages: 'Pages',
  rotate: 'Pivoter',
  crop: 'Recadrer',
  filter: 'Filtre',

  findEdges: 'Détecter',
  edgesFound: 'Bords détectés',
  noEdgesFound: 'Aucun bord détecté. Faites glisser les coins vous-même.',
  wholePhoto: 'Photo entière',
  moveInSteps: 'Déplacer les coins avec des boutons',
  cornerNames: ['Haut gauche', 'Haut droit', 'Bas droit', 'Bas gauche'],
  nextCornerHint: 'Choisit le coin suivant',
  directions: {
    left: 'Vers la gauche',
    up: 'Vers le haut',
    down: 'Vers le bas',
    right: 'Vers la droite',
  },
  formatCornerPosition: (cornerName, leftPercent, topPercent) =>
    `${cornerName} : à ${leftPercent} % de la gauche et ${topPercent} % du haut`,

  filterNames: {
    original: 'Original',
    clean: 'Net',
    gray: 'Gris',
    blackAndWhite: 'N&B',
  },
  formatApplyToAll: (count) =>
    formatPlural(count, { one: 'Appliquer à # page', other: 'Appliquer aux # pages' }),
  formatAppliedToAll: (count) =>
    formatPlural(count, { one: '# page a ce filtre', other: 'Les # pages ont ce filtre' }),

  formatDeleteTitle: (pageNumber) => `Supprimer la page ${pageNumber} ?`,
  deleteMessage: 'Jusqu’à l’enregistrement, le bouton « Annuler » sous vos pages la rétablit.',
  discardMessage: 'Les pages redeviennent telles qu’elles étaient à l’ouverture de l’éditeur.',
};
