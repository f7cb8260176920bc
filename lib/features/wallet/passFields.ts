import { truncateText } from '@/lib/foundation/text/truncateText';
import { formatFieldDate, formatFieldNumber, formatZonedTime } from '@/lib/i18n/wallet';

import { findTime, parseTimestamp, type LocalDateTime } from './passDates';
import type { FieldJson, PassJson } from './passJson';

/** A field as the pass shows it. */
export interface ShownField {
  /** The issuer's name for the field, which is not translated. */
  key: string;
  label: string;
  value: string;
  /** The date and the time that the field shows, as far as they can be read. */
  date: LocalDateTime['date'] | null;
  time: LocalDateTime['time'];
  zoneName?: LocalDateTime['zoneName'];
}

export interface PassText {
  organization: string;
  description: string;
  logoText: string;
  headerFields: ShownField[];
  primaryFields: ShownField[];
  secondaryFields: ShownField[];
  auxiliaryFields: ShownField[];
  backFields: ShownField[];
}

export type Translations = ReadonlyMap<string, string>;

const MAX_FRONT_CHARACTER_COUNT = 200;
const MAX_FRONT_FIELD_COUNT = 12;
// About eight pages of small print.
const MAX_BACK_CHARACTER_COUNT = 20_000;

const HTML_ENTITIES = new Map(
  Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' }),
);
const LINK_PATTERN = /<a\s([^<>]*)>([^<]*)/gi;
const WEB_HREF_PATTERN = /href\s*=\s*["']?(https?:[^\s"']*)/i;

/** Keeps a web link's address beside its text, where the Text tab makes it tappable. */
function convertHtml(html: string): string {
  return html
    .replace(LINK_PATTERN, (_, attributes: string, text: string) => {
      const url = WEB_HREF_PATTERN.exec(attributes)?.[1];
      return url && text.trim() !== url ? `${text} ${url}` : text;
    })
    .replace(/<br\s*\/?>|<\/p>/gi, '\n')
    .replace(/<\/?[a-z][^<>]*>/gi, '')
    .replace(/&(?:#(\d{1,5})|(\w{2,4}));/g, (entity, digits?: string, name: string = '') =>
      digits ? String.fromCodePoint(Number(digits)) : (HTML_ENTITIES.get(name) ?? entity),
    );
}

function cleanText(text: string, maxCharacterCount: number): string {
  // A code point has at most two units, and the rest of a huge value is never looked at.
  const lines = text.slice(0, 2 * maxCharacterCount + 1).split(/\r\n?|[\n\u2028\u2029]/);
  const cleanLines = lines.map((line) => line.replace(/[\0-\x20\x7f-\x9f]+/g, ' ').trim());
  const joinedLines = cleanLines.join('\n').replace(/\n{3,}/g, '\n\n');
  return truncateText(joinedLines.trim(), maxCharacterCount);
}

function translate(text: string | undefined, translations: Translations): string {
  return text === undefined ? '' : (translations.get(text) ?? text);
}

/** Translates and cleans a short text of the pass. */
export function getFrontText(text: string | undefined, translations: Translations): string {
  return cleanText(translate(text, translations), MAX_FRONT_CHARACTER_COUNT);
}

/** Returns the zone in which the pass is used, if it names one. */
export function getTimeZone({ semantics }: PassJson): string | undefined {
  return semantics.departureLocationTimeZone ?? semantics.eventStartDateInfo?.timeZone;
}

function isShown(style: string | undefined): boolean {
  return style !== undefined && !style.endsWith('None');
}

function formatDateValue(
  field: FieldJson,
  json: PassJson,
): Pick<ShownField, 'value' | 'date' | 'time' | 'zoneName'> | null {
  const [hasDate, hasTime] = [isShown(field.dateStyle), isShown(field.timeStyle)];
  if (!hasDate && !hasTime) return null;
  const timeZone = /arriv/i.test(field.key ?? '')
    ? json.semantics.destinationLocationTimeZone
    : getTimeZone(json);
  const { ignoresTimeZone } = field;
  const timestamp = parseTimestamp(String(field.value), { timeZone, ignoresTimeZone });
  if (!timestamp) return null;
  const time = hasTime ? timestamp.time : null;
  const date = hasDate || time === null ? timestamp.date : null;
  const zoneName = time === null ? undefined : timestamp.zoneName;
  const value = formatZonedTime(formatFieldDate({ date, time }, field.dateStyle), zoneName);
  return { value, date, time, zoneName };
}

function formatValue(field: FieldJson, translations: Translations): string {
  const { value, attributedValue, numberStyle, currencyCode } = field;
  // A number without a style can be a card's number, which must not be grouped or rounded.
  const isAmount = (numberStyle || currencyCode) && /^-?\d{1,15}(\.\d+)?$/.test(String(value));
  if (isAmount) return formatFieldNumber(Number(value), numberStyle, currencyCode);
  const wholeText = translate(attributedValue || value?.toString(), translations);
  // Markup can be several times as long as its text.
  const text = wholeText.slice(0, 4 * MAX_BACK_CHARACTER_COUNT);
  // Issuers also put links into a plain value.
  return attributedValue || text.includes('</a>') ? convertHtml(text) : text;
}

/** Resolves the translations, dates and numbers of the pass. Empty fields are left out. */
export function getPassText(json: PassJson, translations: Translations): PassText {
  function showField(field: FieldJson, maxCharacterCount: number): ShownField {
    const names = { key: field.key ?? '', label: getFrontText(field.label, translations) };
    const dateValue = formatDateValue(field, json);
    if (dateValue) return { ...names, ...dateValue };
    const value = cleanText(formatValue(field, translations), maxCharacterCount);
    const timestamp = parseTimestamp(value, { ignoresTimeZone: true });
    return { ...names, value, ...(timestamp ?? { date: null, time: findTime(value) }) };
  }

  const showFront = (fields: readonly FieldJson[]): ShownField[] =>
    fields
      .slice(0, MAX_FRONT_FIELD_COUNT)
      .map((field) => showField(field, MAX_FRONT_CHARACTER_COUNT))
      .filter(({ label, value }) => label || value);

  const { structure } = json;
  const backFields: ShownField[] = [];
  let remainingCount = MAX_BACK_CHARACTER_COUNT;
  for (const field of [...structure.additionalInfoFields, ...structure.backFields]) {
    if (remainingCount <= 0) break;
    const shownField = showField(field, remainingCount);
    if (shownField.label || shownField.value) backFields.push(shownField);
    remainingCount -= shownField.value.length;
  }

  return {
    organization: getFrontText(json.organizationName, translations),
    description: getFrontText(json.description, translations),
    logoText: getFrontText(json.logoText, translations),
    headerFields: showFront(structure.headerFields),
    primaryFields: showFront(structure.primaryFields),
    secondaryFields: showFront(structure.secondaryFields),
    auxiliaryFields: showFront([...structure.auxiliaryFields, ...structure.footerFields]),
    backFields,
  };
}
