import { truncateText } from '@/lib/foundation/text/truncateText';
import { formatFieldDate, formatFieldNumber, formatZonedTime } from '@/lib/i18n/wallet';

import { findTime, parseTimestamp, type LocalDateTime } from './passDates';
import type { FieldJson, PassJson } from './passJson';

/** A field after translation and formatting. */
export interface FormattedField {
  /** The issuer's name for the field, which is not translated. */
  key: string;
  label: string;
  value: string;
  /** The date and the time in `value`. Each is null if it is absent or cannot be parsed. */
  date: LocalDateTime['date'] | null;
  time: LocalDateTime['time'];
  zoneName?: LocalDateTime['zoneName'];
}

export interface PassText {
  organization: string;
  description: string;
  logoText: string;
  headerFields: FormattedField[];
  primaryFields: FormattedField[];
  secondaryFields: FormattedField[];
  auxiliaryFields: FormattedField[];
  backFields: FormattedField[];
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

/**
 * Converts `html` to plain text. A web link's URL is appended to its text, so that the Text tab
 * links it.
 */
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

function normalizeText(text: string, maxCharacterCount: number): string {
  // A code point is at most two UTF-16 units, so the rest of `text` is truncated anyway.
  const lines = text.slice(0, 2 * maxCharacterCount + 1).split(/\r\n?|[\n\u2028\u2029]/);
  const cleanLines = lines.map((line) => line.replace(/[\0-\x20\x7f-\x9f]+/g, ' ').trim());
  const joinedLines = cleanLines.join('\n').replace(/\n{3,}/g, '\n\n');
  return truncateText(joinedLines.trim(), maxCharacterCount);
}

function translateText(text: string | undefined, translations: Translations): string {
  return text === undefined ? '' : (translations.get(text) ?? text);
}

/** Translates and normalizes `text`, and truncates it to `MAX_FRONT_CHARACTER_COUNT`. */
export function getFrontText(text: string | undefined, translations: Translations): string {
  return normalizeText(translateText(text, translations), MAX_FRONT_CHARACTER_COUNT);
}

/** Returns the time zone of the departure or the event in `semantics`, if any. */
export function getTimeZone({ semantics }: PassJson): string | undefined {
  return semantics.departureLocationTimeZone ?? semantics.eventStartDateInfo?.timeZone;
}

function isVisibleStyle(style: string | undefined): boolean {
  return style !== undefined && !style.endsWith('None');
}

function formatDateValue(
  field: FieldJson,
  json: PassJson,
): Pick<FormattedField, 'value' | 'date' | 'time' | 'zoneName'> | null {
  const [hasDate, hasTime] = [isVisibleStyle(field.dateStyle), isVisibleStyle(field.timeStyle)];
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
  const fullText = translateText(attributedValue || value?.toString(), translations);
  // Markup can be several times as long as its text.
  const text = fullText.slice(0, 4 * MAX_BACK_CHARACTER_COUNT);
  // Issuers also put links into a plain value.
  return attributedValue || text.includes('</a>') ? convertHtml(text) : text;
}

/**
 * Applies `translations` to the fields of `json`, and formats their dates and numbers. Empty fields
 * are omitted.
 */
export function getPassText(json: PassJson, translations: Translations): PassText {
  function formatField(field: FieldJson, maxCharacterCount: number): FormattedField {
    const names = { key: field.key ?? '', label: getFrontText(field.label, translations) };
    const dateValue = formatDateValue(field, json);
    if (dateValue) return { ...names, ...dateValue };
    const value = normalizeText(formatValue(field, translations), maxCharacterCount);
    const timestamp = parseTimestamp(value, { ignoresTimeZone: true });
    return { ...names, value, ...(timestamp ?? { date: null, time: findTime(value) }) };
  }

  const formatFrontFields = (fields: readonly FieldJson[]): FormattedField[] =>
    fields
      .slice(0, MAX_FRONT_FIELD_COUNT)
      .map((field) => formatField(field, MAX_FRONT_CHARACTER_COUNT))
      .filter(({ label, value }) => label || value);

  const { structure } = json;
  const backFields: FormattedField[] = [];
  let remainingCharacterCount = MAX_BACK_CHARACTER_COUNT;
  for (const field of [...structure.additionalInfoFields, ...structure.backFields]) {
    if (remainingCharacterCount <= 0) break;
    const formattedField = formatField(field, remainingCharacterCount);
    if (formattedField.label || formattedField.value) backFields.push(formattedField);
    remainingCharacterCount -= formattedField.value.length;
  }

  return {
    organization: getFrontText(json.organizationName, translations),
    description: getFrontText(json.description, translations),
    logoText: getFrontText(json.logoText, translations),
    headerFields: formatFrontFields(structure.headerFields),
    primaryFields: formatFrontFields(structure.primaryFields),
    secondaryFields: formatFrontFields(structure.secondaryFields),
    auxiliaryFields: formatFrontFields([...structure.auxiliaryFields, ...structure.footerFields]),
    backFields,
  };
}
