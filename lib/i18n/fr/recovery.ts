import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';

export const recoveryStrings: Dictionary['recoveryStrings'] = {
  screenTitle: 'Récupérer la bibliothèque',
  damagedTitle: 'Votre bibliothèque est endommagée',
  damagedMessage:
    'Une partie du fichier qui répertorie vos documents est illisible. Vos pages sont stockées à part, et aucune n’a été supprimée.',
  recover: 'Récupérer mes pages',
  recoverDescription: 'Garde ce qui est lisible et propose de réenregistrer les autres pages',
  restore: 'Restaurer une sauvegarde',
  restoreDescription: 'Récupère d’abord, puis ouvre la restauration',
  footnote:
    'La récupération conserve l’ancien fichier. Les documents de votre montre devront être renvoyés.',
  recovering: 'Récupération de votre bibliothèque…',
  open: 'Récupérer',
  formatOutcome(documentCount) {
    if (documentCount === 0) return 'Aucun document n’a pu être lu. Vos pages ont été conservées.';
    return formatPlural(documentCount, {
      one: '# document récupéré',
      other: '# documents récupérés',
    });
  },
};
