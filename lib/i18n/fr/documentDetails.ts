import type { Dictionary } from '../dictionary';
import { formatExampleAmount } from '../values';

export const documentDetailsStrings: Dictionary['documentDetailsStrings'] = {
  title: 'Détails',
  names: { date: 'Date', amount: 'Montant', expiry: 'Expiration' },
  sheetTitles: { date: 'Date du document', amount: 'Montant', expiry: 'Date d’expiration' },
  clear: 'Effacer',
  clearLabels: {
    date: 'Effacer la date',
    amount: 'Effacer le montant',
    expiry: 'Effacer la date d’expiration',
  },
  statuses: {
    reading: 'Lecture de la page…',
    read: 'Lu sur la page',
    partlyRead: 'Lu en partie sur la page',
    failed: 'La page n’a pas pu être lue',
    notFound: 'Introuvable sur la page',
  },
  add: 'Ajouter',
  setManually: 'Défini par vous',
  clearedManually: 'Effacé par vous',
  formatWording: (wording) => `« ${wording} »`,
  readAgain: 'Relire sur la page',
  chooseDate: 'Choisir une date',

  total: 'Total',
  amountInvalid: `Saisissez un montant, comme ${formatExampleAmount()}, ou -${formatExampleAmount()} pour un remboursement.`,
  discardAmountMessage: 'Le montant saisi n’a pas été enregistré.',
  currency: 'Devise',
  noCurrency: 'Aucune',
  otherCurrency: 'Autre…',
  currencyCode: 'Code de la devise',
  currencyCodeInvalid: 'Saisissez le code à trois lettres de la devise, comme CHF.',
};
