// The tables are in the form of `getWordKey`: lowercase, without accents and punctuation.

import { foldText } from '@/lib/features/search/foldText';

function createSet(...rows: string[]): ReadonlySet<string> {
  return new Set(rows.flatMap((row) => row.split(' ')));
}

/** Folds `word`, and keeps only its letters and digits: "S.à.r.l." gives "sarl". */
export function getWordKey(word: string): string {
  return foldText(word).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Folds `text`, and splits it at spaces and punctuation: "Tel/Fax:" gives "tel" and "fax". */
export function listWordKeys(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

export const LEGAL_FORMS = createSet(
  'ltd limited llc llp inc incorporated corp corporation plc pty pte pvt',
  'gmbh mbh ohg gbr sarl sasu eurl snc slu sau srl lda sdn bhd sdnbhd berhad',
);

/** Legal forms that are also units, states or words. */
export const AMBIGUOUS_LEGAL_FORMS = createSet('ag kg ug se ek sa sas sl cb bv nv sb');

/** The legal forms that can precede the name, as in "SARL Dupont". */
export const LEADING_LEGAL_FORMS = createSet('sarl sas sasu eurl snc');

export const TRADE_WORDS = createSet(
  'shop store stores market mart supermarket grocery pharmacy hardware bakery books stationery',
  'restaurant cafe coffee bar pub inn grill bistro diner pizza kitchen deli hotel motel garage',
  'enterprise enterprises trading services supplies company co sons clinic florist salon taxi',
  'markt supermarkt apotheke backerei metzgerei drogerie baumarkt gasthaus tankstelle',
  'marche supermarche pharmacie boulangerie boucherie brasserie librairie tabac',
  'mercado supermercado supermercados farmacia panaderia ferreteria restaurante cafeteria',
  'kedai restoran syarikat perniagaan farmasi pasaraya',
);

/** A line that has mostly these words names the kind of document, not its issuer. */
export const DOCUMENT_WORDS = createSet(
  'receipt invoice bill tax vat sales sale cash simplified official customer merchant copy',
  'duplicate original reprint guest check paid payment card credit statement your welcome to',
  'debit contactless posted received void',
  'rechnung quittung kassenbon kassenbeleg beleg kundenbeleg bon ihre ihr herzlich willkommen bei',
  'facture ticket de caisse recu note client duplicata bienvenue chez carte bancaire sans contact',
  'factura simplificada recibo copia cliente venta compra bienvenido bienvenidos',
);

/** A line that starts with one of these is a field or a polite phrase. */
export const FIELD_LABELS = createSet(
  'date time page order table cashier server served operator terminal ref qty item description',
  'total subtotal amount thank thanks please open opening hours manager your attn from to',
  'datum uhrzeit seite tisch kasse bediener summe vielen danke offnungszeiten inhaber inh',
  'heure caisse vendeur merci ouvert fecha hora mesa caja gracias horario',
);

/** A line that starts with one of these is the header of the item table. */
export const ITEM_HEADINGS = createSet('description qty bezeichnung designation descripcion');

/** These end a name at any position in a line. */
export const NAME_END_LABELS = createSet(
  'invoice receipt rechnung facture factura',
  'tel telephone phone fax email telefon telefono tlf tfno',
  'vat gst abn reg roc ust ustid ustidnr stnr steuernummer siret siren rcs tva cif nif',
);

/** The words that start a street's name. */
export const STREET_PREFIXES = createSet(
  'rue avenue av boulevard bd chemin impasse quai calle avenida avda paseo carretera ctra carrer',
  'jalan jln lorong taman',
);

/** The words that end a street's name. */
export const STREET_SUFFIXES = createSet(
  'street st road rd avenue ave boulevard blvd lane ln drive dr highway hwy parkway pkwy',
);

/** The words that indicate an address only in a line with a digit. */
export const NUMBERED_ADDRESS_WORDS = createSet(
  'no lot unit suite level floor box way place square plaza route allee postfach',
);

export const MINOR_WORDS = createSet(
  'a an and at by for in of on the to und am im an der von zum zur',
  'de du des la le les et au aux en y del el los las',
);

/** Any other word of two capitals is treated as initials. */
export const TWO_LETTER_WORDS = createSet('mr dr st co my go up no da di al un ma mi');

/** Each pattern applies to a line in any case, and captures the name. */
export const GREETING_PATTERNS = [
  /\b(?:welcome to|willkommen (?:bei|im|in der)|bienvenue (?:chez|au|à|a)|bienvenid[oa]s? al?) (.+)/i,
  /\b(?:(?:shopping|dining) (?:at|with)|for (?:visiting|choosing)|einkauf bei|visite chez|compra en) (.+)/i,
];

/** A greeting that continues with one of these, as "Thanks for visiting us" does, has no name. */
export const PRONOUNS = createSet('us our uns unserem unserer nous notre nuestro nuestra');

/** Matches the phrase before the name of a shop's operator. */
export const OWNER_PREFIX_PATTERN =
  /^\(?(?:(?:own\w*|operated|managed) by|betrieben von|exploitée? par|dimiliki oleh)\b[ :]*/i;

/** A line in capitals with one of these is a sentence. */
export const SENTENCE_WORDS = createSet('are is not sind ist nicht sont est');

/** Applies to folded text. The lines after it name the customer. */
export const RECIPIENT_PATTERN =
  /^(?:(?:bill|billed|ship|sold|invoice|deliver) to\b|(?:to|customer|kunde|client|cliente) ?:|rechnungsadresse|facturer? a\b|facturar a\b)/;
