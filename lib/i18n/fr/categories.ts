import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const categoryStrings: Dictionary['categoryStrings'] = {
  add: 'Ajouter une catégorie',
  newCategory: 'Nouvelle catégorie',
  newCategoryChip: 'Nouvelle catégorie…',
  rename: 'Renommer la catégorie',
  formatRenameLabel: (name) => `Renommer ${name}`,
  formatDeleteLabel: (name) => `Supprimer ${name}`,
  name: 'Nom',
  namePlaceholder: 'Reçus, Voyages…',
  nameRequired: 'Saisissez un nom. Des espaces seuls ne suffisent pas.',
  formatNameTaken: (name) => `« ${name} » existe déjà. Choisissez un autre nom.`,
  discardNameMessage: 'Le nom saisi n’a pas été enregistré.',
  formatDeleteTitle: (name) => `Supprimer « ${name} » ?`,
  formatDeleteMessage(documentCount) {
    if (documentCount === 0) return 'Elle ne contient aucun document.';
    return formatPlural(documentCount, {
      one: 'Son document passe dans « Sans catégorie ».',
      other: 'Ses # documents passent dans « Sans catégorie ».',
    });
  },
  added: 'Catégorie ajoutée',
  deleted: 'Catégorie supprimée',
  emptyTitle: 'Aucune catégorie',
  emptyMessage:
    'Regroupez vos documents, par exemple en Reçus ou Voyages, puis filtrez la Bibliothèque par catégorie.',
  formatShowAll: (count) => `Les ${formatNumber(count)} catégories…`,
  choose: 'Choisir une catégorie',
  find: 'Rechercher une catégorie',
  noMatches: 'Aucune catégorie ne porte ce nom.',
};
