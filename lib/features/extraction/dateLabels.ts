import { listHighestScoring } from './candidates';
import { compileWords, countWords } from './vocabulary';

export type DateRole =
  | 'birth'
  | 'expiry'
  /** Spanish for both an expiry and the day on which an invoice is due. */
  | 'expiryOrDue'
  | 'validFrom'
  | 'event'
  | 'issue'
  /** The day of an agreement, which is named in a sentence. */
  | 'signing'
  | 'purchase'
  /** The word "date" alone. */
  | 'plain'
  | 'other';

// A label can be repeated in other languages before its value.
const MAX_TRAILING_WORD_COUNT = 4;
const MAX_LABEL_LENGTH = 80;

const VALID = 'valid\\w*|good|covered|warranty|guarantee\\w*|\\w*gultig\\w*|garanti\\w*|valable';
const UNTIL = "until|till?|through|thru|to|ends?|bis|hasta|jusqu'(?:au|a|en)";

export const BIRTH_PATTERN = compileWords([
  'birth\\w*|born|d o b|geburts\\w+|geboren|geb|nacimiento|nacid[oa]|naiss\\w*|ne(?:e|\\(e\\))? le',
]);

/** The match that ends nearest to the date determines the role. The longest wins a tie. */
const ROLE_WORDS: [DateRole, string[]][] = [
  [
    'other',
    [
      'due|pay(?:able)? (?:by|before|until)|return\\w*|exchange|deadline|deliver\\w*|ship\\w*|since',
      'period|next|last|previous|rev|revis\\w+|version|updated|edition|sort code|tel|phone|fax|ref',
      'check out|not valid (?:until|before)|arriv(?:al|es|ee)|start\\w*|ends?|ending|before',
      'your \\w+ dated',
      "hired?|join(?:ed|ing)|eintritts datum|antiguedad|fecha de alta|date d'(?:entree|embauche)",
      'fallig\\w*|zahlbar|zahlungsziel|liefer\\w+|leistungs\\w+|\\w*zeitraum|seit|stand|ruck\\w+',
      'umtausch|abreise|entrega|periodo|vuelta|regreso|devolucion\\w*|limite de pago|proxim[oa]',
      'echeance|livraison|periode|depuis|retour|prochaine?|avant le|limite de paiement|mise a jour',
    ],
  ],
  [
    'expiry',
    [
      `(?:${VALID})(?:[^.\\d]{0,30}\\s)? (?:${UNTIL})(?:\\sdate)?`,
      "(?:date of |fecha de |date d')?(?:expir\\w+|caduc\\w+)(?: end)?",
      'exp|thru|use by|best before(?: end)?|best by|not valid after|redeem by|4b',
      '(?:offer|cover|coverage|policy|membership|lease|contract) ends?(?: date)?',
      'ablauf\\w*|lauft (?:ab|am)|verfall\\w*|mhd|garantieende',
      '(?:haltbar|verwendbar|einlosbar|verbrauchen) bis(?: ende)?',
      'cad|validez|consumir (?:preferentemente )?antes del?|fin de (?:la )?garanti[ae]',
      "(?:fin|limite|date) de validite|a (?:consommer|utiliser)[^.\\d]{0,15} (?:avant le|jusqu'au)",
    ],
  ],
  ['expiryOrDue', ['vencimiento|vence|vto']],
  [
    'validFrom',
    [
      `(?:${VALID})(?: (?:from|period|ab|vom|von|desde|del?|du|a partir d[eu]))?`,
      '(?:policy|cover|coverage|insurance) (?:period|term)|period of (?:cover|insurance)|effective',
      '\\w*laufzeit|versicherungs(?:zeitraum|dauer)|vigencia|periode de (?:validite|garantie)',
    ],
  ],
  [
    'event',
    [
      'depart\\w*|travel|journey|outbound|outward|flight|event|show|performance|doors|valid on',
      'abfahrt|abflug|hinfahrt|reise(?:datum|tag)|veranstaltung\\w*|einlass|beginn|gultig am',
      'salida|ida|viaje|vuelo|evento|sesion|funcion|aller|voyage|vol|seance|spectacle',
    ],
  ],
  [
    'issue',
    [
      '(?:invoice|inv|receipt|bill|billing|statement|document|tax) date|issued?|iss|dated|4a',
      'date of (?:invoice|issuance)|(?:rechnungs|beleg|ausstellungs) datum|ausgestellt',
      '(?:rechnung|quittung|gutschrift)[^.]{0,3}(?:nr\\.?)?[^a-z]{0,20}vom',
      'fecha (?:de )?(?:la )?factura|emision|emitid[oa]|expedicion|expedid[oa]',
      'date (?:de )?(?:la )?factur\\w+|facture[^a-z]{0,3}(?:n°\\s?\\S+\\s)?du|emission|emise?|delivr\\w+',
    ],
  ],
  [
    'signing',
    [
      '(?:agreement|lease|contract) (?:is )?(?:made|dated|entered into)|signed',
      'fait a\\s[^.\\d]{1,30}\\sle',
    ],
  ],
  [
    'purchase',
    [
      'purchased?|bought|sold|sale|order(?:ed)?|book(?:ed|ing)|paid|payment|transaction|print(?:ed)?',
      'kauf\\w*|gekauft|bestell\\w+|buchung\\w*|gebucht|gedruckt|compra(?:d[oa])?|pedido|reserva',
      'achat|achete|commande|reserv\\w+|imprime',
    ],
  ],
];
const ROLE_PATTERNS = ROLE_WORDS.map(([role, words]) => ({
  role,
  pattern: compileWords(words, 'g'),
}));
const PLAIN_PATTERN = compileWords(['date|datum|fecha']);
// A label with its own value, as in "Ref 4471" or "Ref: A1 Date:", does not belong to the date.
const OWN_VALUE_PATTERN = /\d{3}|[:#\d].*(?:date|datum|fecha)/;
// With these words, the expiry is that of something other than the document.
const OTHER_SUBJECT_PATTERN =
  /return|points|rewards?\b|miles\b|punkte|puntos|prices?\b|\bpreise?\b/;

export interface DateLabel {
  role: DateRole;
  /** The offset in the classified text at which the label starts. */
  start: number;
}

/** Classifies the label at the end of `foldedText`, which precedes a date or is above it. */
export function classifyDateLabel(foldedText: string): DateLabel | null {
  const sentence = foldedText.slice(-MAX_LABEL_LENGTH).replace(/^.*[a-z]{5}[.!?] (?=[a-z])/, '');
  const offset = foldedText.length - sentence.length;
  if (!/[a-z]/.test(sentence)) return null;
  if (BIRTH_PATTERN.test(sentence)) return { role: 'birth', start: offset };

  const matches = ROLE_PATTERNS.flatMap(({ role, pattern }) =>
    [...sentence.matchAll(pattern)].map(({ 0: text, index }) => ({
      role,
      start: offset + index,
      end: index + text.length,
    })),
  ).filter(({ end }) => {
    const trailingText = sentence.slice(end);
    return (
      countWords(trailingText) <= MAX_TRAILING_WORD_COUNT && !OWN_VALUE_PATTERN.test(trailingText)
    );
  });
  const nearestMatches = listHighestScoring(matches, ({ end }) => end);
  const [label] = listHighestScoring(nearestMatches, ({ start }) => -start);
  if (!label) return PLAIN_PATTERN.test(sentence) ? { role: 'plain', start: offset } : null;
  const isOther = label.role === 'expiry' && OTHER_SUBJECT_PATTERN.test(sentence);
  return { role: isOther ? 'other' : label.role, start: label.start };
}
