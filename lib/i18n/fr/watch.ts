import { commonStrings } from './common';
import { formatPlural } from './plural';
import type { Dictionary } from '../dictionary';
import { formatNumber } from '../format';

export const watchStrings: Dictionary['watchStrings'] = {
  status: { pending: 'En attente', sent: 'Envoyé', failed: 'Échec', empty: 'Vide' },
  badge: { pending: 'En attente', sent: 'Sur la montre', failed: 'Échec', empty: 'Vide' },
  formatStatusLabel: (status, detail) => `État sur la montre : ${status}. ${detail}`,
  notices: {
    awaitingCodes: 'En attente de la détection de ses codes.',
    empty: 'Cet élément est maintenant vide. Choisissez quoi envoyer à la place.',
    codesDeleted: 'Il n’a plus de code. Celui que vous aviez envoyé n’est plus dans le document.',
  },
  outdatedCopy:
    'Votre montre ne gardera pas la copie précédente, qui contient des éléments que vous avez retirés.',
  syncErrors: {
    timeout: 'La montre n’a pas répondu. Ouvrez Wristfolio sur votre montre.',
    transferFailed: 'Le transfert a été interrompu.',
    storageFull: 'La montre n’a plus d’espace. Retirez un élément ou libérez de l’espace.',
    writeFailed: 'La montre n’a pas pu l’enregistrer.',
    malformed: 'Il est arrivé endommagé.',
    unsupportedVersion: 'Mettez Wristfolio à jour sur votre montre.',
    tooLarge: 'Retirez des pages ou choisissez « Compacte »',
    itemOverBudget: 'Retirez des pages ou choisissez « Compacte »',
    totalOverBudget: 'Retirez un autre élément de votre montre pour faire de la place',
    phoneStorageFull: 'Votre téléphone n’a pas assez d’espace pour le préparer.',
    payloadFailed: 'Une page n’a pas pu être préparée. Réessayez, ou retirez-la de la sélection.',
  },
  contents: {
    formatClipCount: (count) => formatPlural(count, { one: '# extrait', other: '# extraits' }),
    text: 'texte',
    notes: 'notes',
    formatCodeCount: (count) => formatPlural(count, { one: '# code', other: '# codes' }),
    titleOnly: 'Titre seul',
  },
  formatUsage: (byteCount, maxByteCount) =>
    `${commonStrings.formatByteCount(byteCount)} sur ${commonStrings.formatByteCount(maxByteCount)}`,

  pairAdvice:
    '« Envoyer » garde votre sélection pour plus tard. Elle ira sur votre Apple Watch dès que vous en jumellerez une.',
  appleWatchOnly: 'L’app pour montre nécessite une Apple Watch et un iPhone.',
  installAdvice:
    'Installez Wristfolio depuis l’app Watch de votre iPhone. Vos envois attendront jusque-là.',

  previewTitle: 'Aperçu',
  previewMessages: {
    clip: 'Les extraits d’abord. Fonctionne sans téléphone.',
    code: 'S’ouvre sur le code. Fonctionne sans téléphone.',
    denseCode: 'Ce code est trop dense pour être bien lu sur une montre.',
    page: 'S’ajuste à la largeur et défile. Fonctionne sans téléphone.',
    text: 'S’ouvre sur le texte. Fonctionne sans téléphone.',
    empty: 'Cochez ce que vous voulez au poignet, ou ajoutez un extrait.',
  },
  formatNextDate: (date) =>
    `Passe en tête sur votre montre la semaine précédant sa date (${date}).`,
  formatCodesHeader: (selectedCount, codeCount) =>
    `Codes · ${formatNumber(selectedCount)} sur ${formatNumber(codeCount)}`,
  formatMoreCodes: (count) => formatPlural(count, { one: '# autre', other: '# autres' }),
  pin: 'Épingler en haut',
  pinned: 'Épinglé',
  unpin: 'Désépingler',
  formatPagesHeader: (selectedCount, pageCount) =>
    `Pages · ${formatNumber(selectedCount)} sur ${formatNumber(pageCount)}`,
  selectAllCodes: 'Tout cocher : codes',
  selectNoCodes: 'Tout décocher : codes',
  range: 'Plage',
  rangeTitle: 'Plage de pages',
  rangeFirst: 'De la page',
  rangeLast: 'À la page',
  rangeSelect: 'Sélectionner ces pages',
  rangeAdd: 'Ajouter à la sélection',
  rangeReversed: 'Ne peut pas précéder la première page.',
  formatPageOutOfRange: (pageCount) => `Saisissez une page de 1 à ${formatNumber(pageCount)}.`,
  imageQuality: 'Qualité des images',
  extractedText: 'Texte reconnu',
  textScopes: { wholeDocument: 'Document entier', selectedPages: 'Pages cochées seulement' },
  formatTextDescription: (scope, detail) => `${scope} · ${detail}`,
  followsAddedPages: 'Les pages et les codes ajoutés plus tard seront aussi envoyés.',
  textRecognizing: 'Reconnaissance… La montre le recevra dès qu’il sera prêt.',
  textFailed: 'Le texte n’a pas pu être reconnu',
  formatTextLength: (count) =>
    formatPlural(count, { one: '# caractère', many: '# de caractères', other: '# caractères' }),
  formatTextCut: (maxCount, count) =>
    `Réduit à ${formatNumber(maxCount)} caractères sur ${formatNumber(count)}`,
  formatCodeName: (formatName, pageNumber) => `${formatName} · Page ${pageNumber}`,
  codeTooDense: 'Trop dense pour la montre',
  codeTooDenseAdvice:
    'Il risque de ne pas être lu à votre poignet. Gardez votre téléphone à portée de main.',
  formatSendPageInstead: (pageNumber) => `Envoyer plutôt la page ${pageNumber}`,
  formatCodeNotRedrawable: (formatName) =>
    `Son code (${formatName}) ne peut pas être redessiné sur la montre.`,
  codes: 'Codes',
  lookingForCodes: 'Recherche de codes',
  formatFindingProgress: (finishedCount, pageCount) =>
    formatPlural(finishedCount, {
      one: `# page vérifiée sur ${formatNumber(pageCount)}`,
      other: `# pages vérifiées sur ${formatNumber(pageCount)}`,
    }),
  codeScanFailed: 'La recherche de codes a échoué sur certaines pages',
  sizeMeter: 'Taille sur la montre',
  formatFreeSpace: (byteCount) =>
    `Espace libre pour la montre : ${commonStrings.formatByteCount(byteCount)}`,
  formatOtherItemsUsage: (byteCount, maxByteCount) =>
    `Les autres éléments de votre montre occupent ${commonStrings.formatByteCount(byteCount)} sur ${commonStrings.formatByteCount(maxByteCount)}.`,
  send: 'Envoyer',
  sendWithoutWaiting: 'Envoyer sans attendre',
  sending: 'Envoi à votre montre',
  sendingAfterCodes: 'Il ira sur votre montre une fois ses codes détectés',
  savedForLater: 'Sélection gardée pour plus tard',
  toolbarAction: 'Montre',
  formatSendingCount: (count) =>
    formatPlural(count, {
      one: 'Envoi de # document à votre montre',
      other: 'Envoi de # documents à votre montre',
    }),
  formatTooManyDocuments: (maxCount) =>
    `Sélectionnez jusqu’à ${formatNumber(maxCount)} documents à envoyer à votre montre`,
  formatAddedCount: (addedCount, documentCount) =>
    formatPlural(addedCount, {
      one: `# sur ${formatNumber(documentCount)} ajouté pour la montre`,
      other: `# sur ${formatNumber(documentCount)} ajoutés pour la montre`,
    }),
  sendOutcomes: {
    totalOverBudget: 'Non envoyé. Retirez un autre élément de votre montre pour faire de la place.',
    itemOverBudget: 'Non envoyé. Il est trop volumineux : choisissez quoi envoyer.',
    needsSelection: 'Non envoyé. Il est long : choisissez ses pages ou un extrait.',
    stillScanning:
      'Non envoyé. Il est long et en cours de lecture. Réessayez bientôt, ou choisissez ses pages.',
    awaitingCodes: 'En cours de lecture. Il sera envoyé une fois ses codes détectés.',
    hasItem: 'Déjà dans la liste « Sur la montre ». Votre sélection est conservée.',
  },
  removeFromWatch: 'Retirer de la montre',
  removing: 'Retrait en cours sur votre montre',
  removedUnsent: 'Retiré de la liste « Sur la montre »',
  formatWaitingRemovals: (count) =>
    formatPlural(count, { one: '# retrait en attente', other: '# retraits en attente' }),
  removalAdvice:
    'Votre montre affiche peut-être encore ce que vous avez retiré. Ouvrez-y Wristfolio pour terminer.',
  removalAdviceWithoutWatch:
    'L’opération se terminera à la prochaine connexion de Wristfolio sur votre montre.',

  linkTitles: {
    unknown: 'Apple Watch',
    notPaired: 'Aucune montre jumelée',
    appNotInstalled: 'App de la montre non installée',
    paired: 'Montre jumelée',
    reachable: 'Montre connectée',
  },
  linkAdvice: {
    notPaired: 'Vos éléments iront sur votre Apple Watch dès que vous en jumellerez une.',
    appNotInstalled: 'Installez Wristfolio depuis l’app Watch de votre iPhone.',
  },
  pendingAdvice: 'Ouvrez Wristfolio sur votre montre pour accélérer les envois en attente.',
  formatUsed: (byteCount, maxByteCount) =>
    `Utilisé : ${commonStrings.formatByteCount(byteCount)} sur ${commonStrings.formatByteCount(maxByteCount)}`,
  formatItemCount: (count) => formatPlural(count, { one: '# élément', other: '# éléments' }),
  formatStatusCounts: (sentCount, pendingCount, failedCount) =>
    `Envoyés : ${sentCount}, en attente : ${pendingCount}, en échec : ${failedCount}`,
  emptyTitle: 'Encore rien sur votre montre',
  emptyTitleWhileRemoving: 'Aucun élément pour la montre',
  emptyMessage:
    'Ouvrez un document et choisissez « Envoyer à la montre » pour avoir ses pages, son texte ou ses codes au poignet.',
  emptyMessageOnAndroid:
    'Pour utiliser une montre, sauvegardez votre bibliothèque dans Réglages et restaurez-la sur un iPhone.',
  openLibrary: 'Aller à la Bibliothèque',
  remove: 'Retirer',
  change: 'Modifier',
  changeSelection: 'Modifier la sélection',
  openDocument: 'Ouvrir le document',
  formatLastSent: (dateTime) => `Dernier envoi le ${dateTime}`,
  formatActionsLabel: (title) => `Autres actions pour ${title}`,
  formatChangeLabel: (title) => `Modifier ${title}`,
  formatRetryLabel: (title) => `Réessayer : ${title}`,
  formatRemoveLabel: (title) => `Retirer ${title}`,
};
