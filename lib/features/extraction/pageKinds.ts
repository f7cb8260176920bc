import type { ParsedPage } from './parsedPage';
import { compileWords, countDistinctMatches } from './vocabulary';

const MIN_TICKET_WORD_COUNT = 2;

const SALE_PATTERN = compileWords([
  'receipt|invoice|bill|sale|cash|cashier|sub total|vat|gst|tax|visa|mastercard|approved',
  'purchase|ticket',
  'rechnung\\w*|quittung|\\w*beleg|kassenbon|zwischensumme|mwst|kauf\\w+|fahrkarte',
  'factura|recibo|iva|compra|efectivo|entrada|billete',
  'facture|recu|tva|achat|especes|sous total|billet|carte bancaire',
]);
const PRICE_LIST_PATTERN = compileWords([
  'price list|preisliste|speisekarte|lista de precios|liste des? prix|nos tarifs',
]);
const BANK_STATEMENT_PATTERN = compileWords([
  '(?:bank|account|checking|savings) statement|kontoauszug',
  'extracto (?:de cuenta|bancario)|releve (?:de compte|bancaire)',
]);
const PAYMENT_SLIP_PATTERN = compileWords([
  '(?:approval|auth\\w*) code|(?:customer|merchant|cardholder) copy|(?:kunden|handler) beleg',
  'ticket (?:client|commercant)|copia (?:para el )?cliente',
]);
const MEASUREMENT_PATTERN = compileWords([
  'hours|weight|score|grade|credits|distance|stunden|gewicht|horas|peso|heures|poids',
]);
const INVOICE_PATTERN = /^(?:tax )?(?:invoice|rechnung|factura|facture)\b/m;
const REFUND_PATTERN = new RegExp(
  '(?:^|  )[* ]*(?:refund|(?:refund|return) receipt|credit (?:note|memo)|gutschrift|retoure|' +
    "nota de credito|devolucion|(?:facture d')?avoir|remboursement)(?:[* ]*$| {1,2}(?:n[or°]|#))",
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
  return SALE_PATTERN.test(headingText) && !PRICE_LIST_PATTERN.test(headingText);
}

export function isPaymentSlip({ amounts, headingText }: ParsedPage): boolean {
  return amounts.length > 0 && PAYMENT_SLIP_PATTERN.test(headingText);
}

export function isBankStatement({ headingText }: ParsedPage): boolean {
  return BANK_STATEMENT_PATTERN.test(headingText);
}

/** True if `amounts` include a subtotal or a payment. */
export function hasCheckoutAmount({ amounts }: ParsedPage): boolean {
  return amounts.some(({ role }) => role === 'payment' || role === 'subtotal');
}

export function isRefund({ rows }: ParsedPage): boolean {
  return rows.some(({ foldedText }) => REFUND_PATTERN.test(foldedText));
}

/** True if the numbers on `page` are hours, weights or grades, and nothing indicates money. */
export function isMeasurementTable(page: ParsedPage): boolean {
  return (
    page.currencyMarks.length === 0 &&
    !hasCheckoutAmount(page) &&
    MEASUREMENT_PATTERN.test(page.headingText) &&
    !isSale(page)
  );
}

export function isIdentityDocument({ headingText }: ParsedPage): boolean {
  return IDENTITY_PATTERN.test(headingText);
}

/** True if `headingText` indicates an event or travel ticket, and not the invoice for one. */
export function isTicket({ amounts, headingText }: ParsedPage): boolean {
  // A cash register also prints "ticket" and "seat".
  const isRegisterReceipt = amounts.some(({ role }) => role === 'change' || role === 'tip');
  return (
    !INVOICE_PATTERN.test(headingText) &&
    (TICKET_HEADING_PATTERN.test(headingText) ||
      (!isRegisterReceipt &&
        countDistinctMatches(headingText, TICKET_WORD_PATTERN) >= MIN_TICKET_WORD_COUNT))
  );
}
