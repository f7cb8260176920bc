import { CURRENCY_MARK } from './currencies';
import { compileWords, countWords, isProse } from './vocabulary';

export type AmountRole =
  /** A total whose label says that it is the last one, such as "Amount due". */
  | 'finalTotal'
  | 'total'
  /** A label that also names other amounts, such as "Amount" or "Total for March". */
  | 'possibleTotal'
  | 'subtotal'
  | 'payment'
  | 'change'
  | 'tip'
  | 'other';

const TAX = 'tax(?:es)?|vat|gst|hst|pst|sst|mwst|ust|\\w*steuer|iva|igic|impuestos?|tva|tps|tvq';
const TOTAL = 'total|totale|totaal|totaux|summe|gesamt|insgesamt|suma';
const INCLUDING = 'incl?|inclu\\w+|with|after|inkl\\w*|mit|con|avec';

// "Total including VAT" is a total, and "Total VAT" is not.
const INCLUDED_TAX_PATTERN = compileWords(
  [`(?:${INCLUDING})[^a-z]{0,8}(?:of )?(?:${TAX})|(?:${TAX}) (?:incl|inclu\\w+|comprises?)`],
  'g',
);
const FILLER_PATTERN = compileWords(
  [
    `${CURRENCY_MARK}|${TOTAL}`,
    'amount|amt|sales?|price|bill|order|invoice|charges?|purchase|in|betrag|importe|montant|prix',
  ],
  'g',
);
// A sentence leads to its amount with a verb or a preposition.
const SENTENCE_END_PATTERN = /\b(?:of|is|was|be|von|betragt|de|es|est|sera)\s*$/;

export const TOTAL_WORD_PATTERN = compileWords([TOTAL]);

/** The first row that matches gives the role. */
const ROLE_WORDS: [AmountRole, string[]][] = [
  ['finalTotal', ['(?:after|incl\\w*|with) (?:round\\w*|adj\\w*|discounts?|tip|gratuity)']],
  [
    'other',
    [
      'sav(?:ings?|ed)|disc(?:ounts?)?|promo\\w*|points?|qty|quantity|weight|hours|area|suggested',
      '(?:previous|prior|last|opening|closing|available|remaining|card) (?:balance|bill|total)',
      'forward|page total|minimum|past due|limit|deposits|withdrawals|deductions|year to date|ytd',
      'rabatt\\w*|ersparnis|gespart|punkte|menge|\\w*gewicht|stunden|ubertrag|kontostand|guthaben',
      'descuentos?|dto|ahorro|puntos|cantidad|peso|horas|suma y sigue|saldo anterior',
      'remises?|economies?|quantite|poids|heures|report|a reporter|solde precedent|cagnotte',
    ],
  ],
  ['change', ['change?|ruckgeld|wechselgeld|zuruck|cambio|vuelto|a devolver|rendu|monnaie']],
  ['tip', ['tip|gratuity|trinkgeld|propina|pourboire']],
  [
    'subtotal',
    [
      'sub total|excl?|exclu\\w+|ex (?:vat|gst|tax)|before|without|pre tax|total net|items? total',
      'zwischensumme|\\w*netto\\w*|ohne|exkl|zzgl|base|sin|neto|sous total|h t|hors',
    ],
  ],
  ['other', [TAX, 'shipping|postage|versand\\w*|envio|livraison|rounding|total items?']],
  [
    'finalTotal',
    [
      '(?:grand|final|nett?|rounded|invoice) total|total (?:rounded|due|to pay)|payable|net pay',
      '(?:amount|amt|balance|payment) (?:due|to pay)|to pay|please pay',
      '(?:gesamt|rechnungs|end|zahl|zahlungs|brutto) (?:betrag|summe|preis)|zu zahlen\\w*',
      'a pagar|importe total|total (?:factura|general)|a payer|a regler|(?:total|montant) t t c',
      '(?:total|montant) du$',
    ],
  ],
  [
    'payment',
    [
      'cash|tender\\w*|paid|pay|payments?|received|accepted|deposit|card|credit|debit|contactless',
      'visa|master(?:card)?|amex|maestro|discover|paypal|eftpos|voucher',
      'bar|bargeld|gegeben|geg|bezahlt|\\w*zahlung|\\w*karte|ec|girocard|gutschein',
      'efectivo|entregado|entrega|pagado|pago|tarjeta|contado',
      'especes?|carte|cb|cheque|recu|regle|paye|reglement|acompte',
    ],
  ],
  ['total', [TOTAL]],
  [
    'possibleTotal',
    [
      'amount|amt|due|balance|nett?|price|fare|refund',
      'betrag|brutto|\\w*preis|importe|precio|montant|prix|tarif|ttc',
    ],
  ],
];
const ROLE_PATTERNS = ROLE_WORDS.map(([role, words]) => ({ role, pattern: compileWords(words) }));

/** Returns the role of the amount that `foldedLabel` names, or null if the label is unknown. */
export function classifyAmountLabel(foldedLabel: string): AmountRole | null {
  if (countWords(foldedLabel) === 0) return null;
  if (SENTENCE_END_PATTERN.test(foldedLabel) || isProse(foldedLabel)) return 'other';
  const label = foldedLabel.replace(INCLUDED_TAX_PATTERN, '').replace(/[^a-z]+$/, '');
  const role = ROLE_PATTERNS.find(({ pattern }) => pattern.test(label))?.role ?? null;
  const isQualified = role === 'total' && /[a-z]{3}/.test(label.replace(FILLER_PATTERN, ''));
  return isQualified ? 'possibleTotal' : role;
}
