import type { Dictionary } from '../dictionary';

export const shellStrings: Dictionary['shellStrings'] = {
  tagline: 'Vos papiers, en un coup d’œil',
  drawerFooter: 'Sans compte. Fonctionne hors ligne.',
  closeMenu: 'Fermer le menu',
  library: 'Bibliothèque',
  backToLibrary: 'Retour à la Bibliothèque',
  crashTitle: 'Un problème est survenu',
  crashMessage: 'Vos documents sont en sécurité. Revenez à la Bibliothèque et réessayez.',
  notFoundTitle: 'Rien à afficher ici',
  notFoundMessage: 'Ce lien ne mène nulle part dans Wristfolio.',
  upgradeTitle: 'Mise à jour de votre bibliothèque',
  upgradeMessage:
    'Cela n’arrive qu’une fois. Si vous quittez maintenant, rien n’est perdu et l’opération recommencera la prochaine fois.',
  newerDatabaseTitle: 'Mettez Wristfolio à jour',
  newerDatabaseMessage:
    'Votre bibliothèque a été enregistrée par une version plus récente de l’app. Faites la mise à jour pour l’ouvrir. Rien n’a été supprimé.',
  openFailedTitle: 'Impossible d’ouvrir votre bibliothèque',
  openFailedMessage:
    'Rien n’a été supprimé. Réessayez, ou redémarrez votre téléphone si le problème persiste.',
};
