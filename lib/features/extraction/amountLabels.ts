import { CURRENCY_MARK } from './currencies';
import { compileWords, countWords, isProse } from './vocabulary';

export type AmountRole =
  /** A total that is labelled as final, such as "Amount due". */
  | 'finalTotal'
  | 'total'
  /** A label that also names other amounts, such as "Amount" or "Total for March". */
  | 'possibleTotal'
  | 'subtotal'
  | 'payment'
  /** The part of a bill that an insurer pays. */
  | 'coverage'
  | 'change'
  | 'tip'
  /** A tax or a delivery charge, which can be included in a total or added to it. */
  | 'surcharge'
  | 'other';

const SURCHARGE =
  'tax(?:es)?|vat|gst|hst|pst|sst|shipping|postage|mwst|ust|(?:umsatz|mehrwert)?steuer|versand\\w*|' +
  'iva|igic|impuestos?|envio|tva|tps|tvq|livraison';
const TOTAL = 'total|totale|totaal|totaux|summe|gesamt|insgesamt|suma';
const REFUND =
  'refund(?:ed)?|credit note|erstattung\\w*|gutschrift\\w*|reembolso|devolucion|rembours\\w+';
const INCLUDING = 'incl?|inclu\\w+|with|after|inkl\\w*|mit|con|avec';

// "Total including VAT" is a total, and "Total VAT" is not.
const INCLUDED_PATTERN = compileWords(
  [
    `(?:${INCLUDING})[^a-z]{0,12}(?:[a-z]{2,12}[^a-z]{1,12})?(?:${SURCHARGE})`,
    `(?:${SURCHARGE}) (?:incl|inclu\\w+|comprises?)`,
  ],
  'g',
);
const FILLER_PATTERN = compileWords(
  [
    `${CURRENCY_MARK}|${TOTAL}`,
    'amount|amt|sales?|price|cost|bill|order|invoice|charge[sd]?|purchase|nett?|gross|rounded|in',
    'betrag|brutto|importe|precio|compra|pedido|montant|prix|facture|commande',
    REFUND,
  ],
  'g',
);
const ITEM_COUNT_PATTERN = /\((?:qty:? ?\d+|\d+ items?)\)/;
// In a sentence, a verb or a preposition precedes the amount.
const SENTENCE_END_PATTERN = /\b(?:of|is|was|be|von|betragt|de|es|est|sera)\s*$/;

export const TOTAL_WORD_PATTERN = compileWords([TOTAL]);
export const REFUND_WORD_PATTERN = compileWords([REFUND]);

/** The first entry that matches determines the role. */
const ROLE_WORDS: [AmountRole, string[]][] = [
  [
    'finalTotal',
    [
      'total (?:after|incl\\w*|with) (?:round\\w*|adj\\w*|discounts?|tip|gratuity)',
      'net (?:a payer(?! avant)|paye|t t c)|neto a pagar',
    ],
  ],
  [
    'other',
    [
      'sav(?:ings?|ed)|disc(?:ounts?)?|promo\\w*|points?|qty|quantity|weight|hours|area|suggested',
      '(?:opening|closing|available|remaining|card) (?:balance|bill|total)|previous|prior|overdue',
      'last (?:balance|bill|invoice|statement|month|year|total)|(?:due|pay|payable|paid) after|late',
      'forward|page total|minimum|past due|limit|deposits|withdrawals|deductions|year to date|ytd',
      'rabatt\\w*|skonto|ersparnis|gespart|punkte|menge|\\w*gewicht|stunden|ubertrag|kontostand|guthaben',
      'vorherige\\w*|vormonat\\w*|vorjahr\\w*|letzten? (?:ab)?rechnung',
      'descuentos?|dto|ahorro|puntos|cantidad|peso|horas|suma y sigue|anterior',
      'remises?|escompte|economies?|quantite|poids|heures|report|a reporter|precedente?|cagnotte',
    ],
  ],
  [
    'change',
    ['change?|ruckgeld|wechselgeld|zuruck|cambio|vuelto|a devolver|^devolucion|rendu|monnaie'],
  ],
  ['tip', ['tip|gratuity|trinkgeld|propina|pourboire']],
  [
    'subtotal',
    [
      'sub total|excl?|exclu\\w+|ex (?:vat|gst|tax)|before|without|pre tax|total net|items? total',
      'zwischensumme|\\w*netto\\w*|ohne|exkl|zzgl|base|sin|neto|sous total|h t|hors|avant',
    ],
  ],
  ['surcharge', [SURCHARGE]],
  ['other', ['rounding|total items?']],
  [
    'finalTotal',
    [
      '(?:grand|final|rounded|invoice) total|total (?:rounded|due|to pay)|payable|net pay',
      '(?:amount|amt|balance|payment) (?:due|to pay)|to pay|please pay',
      '(?:gesamt|rechnungs|end|zahl|zahlungs|brutto|gutschrifts) (?:betrag|summe|preis)',
      'zu zahlen\\w*|zu bezahlen',
      'a pagar|importe total|total (?:factura|general)|a payer|a regler|(?:total|montant) t t c',
      '(?:total|montant) du$',
      "(?:patient|your)(?:'s)? (?:responsibility|portion|share)|patient balance|you (?:may )?owe",
      'eigenanteil|a cargo del paciente|reste a (?:votre )?charge|part (?:du )?patient',
    ],
  ],
  [
    'coverage',
    [
      '(?:insurance|insurer|ins|plan|medicare|medicaid) (?:paid|payments?|adj\\w*|portion)',
      '(?:paid|covered) by (?:your )?(?:insurance|insurer|plan)',
      '(?:kranken)?kassen (?:anteil|leistung)|festzuschuss',
      '(?:a cargo de|cubierto por) (?:la|el) (?:aseguradora|seguro)',
      'part (?:amo|amc|mutuelle|securite sociale|assurance maladie)',
    ],
  ],
  [
    'payment',
    [
      'cash|tender\\w*|paid|pay|payments?|received|accepted|deposit|card|debit|contactless',
      'visa|master(?:card)?|amex|maestro|discover|paypal|eftpos|voucher|credit(?! note)',
      'bar|bargeld|gegeben|geg|bezahlt|\\w*zahlung|\\w*karte|ec|girocard|gutschein',
      'efectivo|entregado|entrega|pagado|pago|tarjeta|contado',
      'especes?|carte|cb|cheque|recu|regle|paye|reglement|acompte',
    ],
  ],
  ['total', [TOTAL]],
  [
    'possibleTotal',
    [
      'amount|amt|due|bal|balance|nett?|gross|price|fare|refund',
      'betrag|brutto|\\w*preis|importe|precio|montant|prix|tarif|ttc',
    ],
  ],
];
const ROLE_PATTERNS = ROLE_WORDS.map(([role, words]) => ({ role, pattern: compileWords(words) }));

/** True if `foldedLabel` is like "Total including VAT", which can name the tax as well. */
export function hasIncludedSurcharge(foldedLabel: string): boolean {
  return foldedLabel.search(INCLUDED_PATTERN) >= 0;
}

/** Returns the role of the amount that `foldedLabel` names, or null if the label is unknown. */
export function classifyAmountLabel(foldedLabel: string): AmountRole | null {
  if (countWords(foldedLabel) === 0) return null;
  if (SENTENCE_END_PATTERN.test(foldedLabel) || isProse(foldedLabel)) return 'other';
  const label = foldedLabel
    .replace(INCLUDED_PATTERN, '')
    .replace(ITEM_COUNT_PATTERN, '')
    .replace(/[^a-z]+$/, '');
  const role = ROLE_PATTERNS.find(({ pattern }) => pattern.test(label))?.role ?? null;
  const isQualified = role === 'total' && countWords(label.replace(FILLER_PATTERN, '')) > 0;
  return isQualified ? 'possibleTotal' : role;
}
