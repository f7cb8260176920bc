import type { Dictionary } from '../dictionary';
import { formatDateTime } from '../format';

export const addCodeStrings: Dictionary['addCodeStrings'] = {
  title: 'Ajouter un code',
  importDescription: 'Saisir le numéro d’une carte ou d’un billet',
  valueLabel: 'Numéro ou texte',
  valuePlaceholder: 'Tel qu’imprimé sous le code',
  emptyPicture: 'Le code s’affiche ici pendant la saisie',
  valueRequired: 'Saisissez le numéro ou le texte du code.',
  valueTooLong: 'C’est trop long pour un code.',
  duplicate: 'Ce document contient déjà ce code.',
  keepSeparators: 'Garder espaces et tirets',
  keepSeparatorsDescription: 'La plupart des cartes les omettent dans le code',
  formatLabel: 'Format',
  formatHint: 'Comme sur votre carte',
  formatFailedCheck: (formatName) =>
    `Le dernier chiffre ne correspond pas au format ${formatName}. Si c’est celui de votre carte, vérifiez la saisie.`,
  formatDefaultTitle: (time) => `Code ${formatDateTime(time)}`,
  discardMessage: 'Le code saisi n’est pas enregistré.',
  added: 'Code ajouté',
  remove: 'Retirer',
  removeLabel: 'Retirer ce code',
  removeTitle: 'Retirer ce code ?',
  removeMessages: {
    code: 'Vous avez saisi ce code. Les pages du document ne changent pas.',
    page: 'La page qui l’affiche est aussi retirée.',
    document:
      'Le document ne contient rien d’autre : il est donc placé dans « Supprimés récemment ».',
  },
  removed: 'Code retiré',
};
