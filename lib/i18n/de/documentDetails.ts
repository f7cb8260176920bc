import type { Dictionary } from '../dictionary';
import { formatExampleAmount } from '../values';

export const documentDetailsStrings: Dictionary['documentDetailsStrings'] = {
  title: 'Details',
  names: { date: 'Datum', amount: 'Betrag', expiry: 'Gültig bis' },
  sheetTitles: { date: 'Dokumentdatum', amount: 'Betrag', expiry: 'Ablaufdatum' },
  clear: 'Entfernen',
  clearLabels: {
    date: 'Datum entfernen',
    amount: 'Betrag entfernen',
    expiry: 'Ablaufdatum entfernen',
  },
  statuses: {
    reading: 'Seite wird gelesen …',
    read: 'Von der Seite gelesen',
    partlyRead: 'Teils von der Seite gelesen',
    failed: 'Die Seite war nicht lesbar',
    notFound: 'Nichts gefunden',
  },
  add: 'Hinzufügen',
  setManually: 'Von dir festgelegt',
  clearedManually: 'Von dir entfernt',
  formatWording: (wording) => `„${wording}“`,
  readAgain: 'Erneut von der Seite lesen',
  chooseDate: 'Datum wählen',

  total: 'Summe',
  amountInvalid: `Gib einen Betrag ein, etwa ${formatExampleAmount()} oder -${formatExampleAmount()} für eine Erstattung.`,
  discardAmountMessage: 'Der eingegebene Betrag wurde nicht gesichert.',
  currency: 'Währung',
  noCurrency: 'Keine',
  otherCurrency: 'Andere …',
  currencyCode: 'Währungscode',
  currencyCodeInvalid: 'Gib die drei Buchstaben des Währungscodes ein, etwa CHF.',
};
