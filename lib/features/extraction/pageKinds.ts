import type { ParsedPage } from './parsedPage';
import { compileWords, countDistinctMatches } from './vocabulary';

const MIN_TICKET_WORD_COUNT = 2;

const SALE_PATTERN = compileWords([
  'receipt|invoice|bill|cashier|sub total|vat|gst|tax|visa|mastercard|approved|purchase|ticket',
  'rechnung\\w*|quittung|\\w*beleg|kassenbon|mwst|kauf\\w+|fahrkarte',
  'factura|recibo|iva|compra|entrada|billete|facture|recu|tva|achat|billet|carte bancaire',
]);
const INVOICE_PATTERN = /^(?:tax )?(?:invoice|rechnung|factura|facture)\b/m;
const REFUND_PATTERN = new RegExp(
  '^[* ]*(?:refund|(?:refund|return) receipt|credit (?:note|memo)|gutschrift|retoure|' +
    "nota de credito|devolucion|(?:facture d')?avoir|remboursement)(?:[* ]*$| (?:n[or°]|#))",
  'm',
);
const TICKET_HEADING_PATTERN = compileWords([
  'boarding pass|admits? one|general admission|e ticket|bordkarte|eintrittskarte|fahrkarte',
  "fahrschein|online ticket|tarjeta de embarque|carte d'embarquement|e billet",
]);
const TICKET_WORD_PATTERN = compileWords(
  [
    'tickets?|admission|seat|row|gate|doors|venue|flight|coach|platform|passenger|depart\\w*',
    'event|concert|einlass|beginn|reihe|sitz|(?:sitz)?platz|gleis|wagen|abfahrt|hinfahrt|flug',
    'entrada|billete|asiento|butaca|fila|puertas?|vuelo|tren|pasajero|salida|concierto',
    'billet|rang|siege|voiture|portes?|vol|train|passager|voyageur|spectacle',
  ],
  'g',
);
const IDENTITY_PATTERN = compileWords([
  "passport|identity card|driv(?:ing|er'?s?) licen[cs]e|residence permit|nationality",
  'reisepass|personalausweis|fuhrerschein|aufenthaltstitel|staatsangehorigkeit',
  'pasaporte|de identidad|permiso de conduc\\w+|nacionalidad',
  "passeport|d'identite|permis de conduire|titre de sejour|nationalite",
]);

export function isSale({ headingText }: ParsedPage): boolean {
  return SALE_PATTERN.test(headingText);
}

export function isRefund({ headingText }: ParsedPage): boolean {
  return REFUND_PATTERN.test(headingText);
}

export function isIdentityDocument({ headingText }: ParsedPage): boolean {
  return IDENTITY_PATTERN.test(headingText);
}

/** True for a ticket to an event or for a journey, and false for the invoice for one. */
export function isTicket({ headingText }: ParsedPage): boolean {
  return (
    !INVOICE_PATTERN.test(headingText) &&
    (TICKET_HEADING_PATTERN.test(headingText) ||
      countDistinctMatches(headingText, TICKET_WORD_PATTERN) >= MIN_TICKET_WORD_COUNT)
  );
}
