import type { Dictionary } from '../dictionary';
import { formatNumber, formatPercent } from '../format';

export const clipStrings: Dictionary['clipStrings'] = {
  title: 'Extrait pour la montre',
  formatHint: (pageNumber) => `Page ${pageNumber} · Touchez ou encadrez`,
  formatMoveHint: (pageNumber) => `Page ${pageNumber} · Glissez pour la déplacer`,
  formatName: (clipNumber) => `Extrait ${formatNumber(clipNumber)}`,
  showAs: 'Afficher en',
  kinds: { text: 'Texte', picture: 'Image' },
  notes: {
    noArea: 'Choisissez une partie de la page.',
    ready: 'S’affiche en premier sur la montre.',
    wholeLines: 'Le texte prend des lignes entières, l’image votre cadre seul.',
    noText: 'Aucun texte trouvé ici : l’extrait sera une image.',
    recognizing: 'L’extrait reste une image tant que la page n’est pas lue.',
  },
  send: 'Envoyer à la montre',
  add: 'Ajouter l’extrait',

  zoomIn: 'Zoomer',
  zoomOut: 'Afficher la page entière',
  movePage: 'Glisser pour déplacer la page',
  selectWithButtons: 'Sélectionner avec des boutons',
  previousParagraph: 'Paragraphe précédent',
  nextParagraph: 'Paragraphe suivant',
  edgeNames: { top: 'Bord haut', right: 'Bord droit', bottom: 'Bord bas', left: 'Bord gauche' },
  formatEdgeLabel: (edgeName) => `${edgeName}, Choisir le bord suivant`,
  formatArea: ({ x, y, width, height }) =>
    `De ${formatPercent(x)} à ${formatPercent(x + width)} en largeur, et de ${formatPercent(y)} à ${formatPercent(y + height)} en hauteur`,

  addClip: 'Extrait',
  formatHeader: (clipCount) => `Extraits · ${formatNumber(clipCount)}`,
  formatRowLabel: (clipNumber, pageNumber) =>
    `Extrait ${formatNumber(clipNumber)} · Page ${pageNumber}`,
  formatRemoveLabel: (clipNumber) => `Retirer l’extrait ${formatNumber(clipNumber)}`,
};
