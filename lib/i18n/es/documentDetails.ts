import type { Dictionary } from '../dictionary';
import { formatExampleAmount } from '../values';

export const documentDetailsStrings: Dictionary['documentDetailsStrings'] = {
  title: 'Detalles',
  names: { date: 'Fecha', amount: 'Importe', expiry: 'Vence' },
  sheetTitles: { date: 'Fecha del documento', amount: 'Importe', expiry: 'Fecha de vencimiento' },
  clear: 'Borrar',
  clearLabels: {
    date: 'Borrar la fecha',
    amount: 'Borrar el importe',
    expiry: 'Borrar la fecha de vencimiento',
  },
  statuses: {
    reading: 'Leyendo la página…',
    read: 'Leído de la página',
    partlyRead: 'Leído en parte de la página',
    failed: 'No se pudo leer la página',
    notFound: 'No aparece en la página',
  },
  add: 'Añadir',
  setManually: 'Definido por ti',
  clearedManually: 'Borrado por ti',
  formatWording: (wording) => `“${wording}”`,
  readAgain: 'Volver a leer de la página',
  chooseDate: 'Elegir una fecha',

  total: 'Total',
  amountInvalid: `Escribe un importe, como ${formatExampleAmount()}, o -${formatExampleAmount()} para un reembolso.`,
  discardAmountMessage: 'El importe que escribiste no se ha guardado.',
  currency: 'Moneda',
  noCurrency: 'Ninguna',
  otherCurrency: 'Otra…',
  currencyCode: 'Código de moneda',
  currencyCodeInvalid: 'Escribe el código de tres letras de la moneda, como CHF.',
};
