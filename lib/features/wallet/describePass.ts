import { MAX_EVENT_DAY_COUNT } from '@/lib/features/extraction/dateRanges';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import { normalizeLine } from '@/lib/foundation/text/typedText';
import { addDays, countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { passStrings, walletStrings } from '@/lib/i18n/strings';

import {
  describeTime,
  readTextDate,
  type Card,
  type CardSource,
  type CardValues,
} from './cardSource';
import { describeJourney } from './describeJourney';
import { hasSpecificLabel, listFieldsWithRole } from './fieldRoles';
import { getPassColors } from './passColors';
import { parseTimestamp } from './passDates';
import { getTimeZone, type PassText } from './passFields';
import type { PassJson } from './passJson';

// Issuers write a dash or "TBA" until a gate or a seat is assigned.
const PLACEHOLDER_PATTERN = /^([\s\p{P}]*|tba|tbd|tbc|n\/a)$/iu;
// An event that ends before this time belongs to the previous day.
const NIGHT_END_TIME = '07:00';

/** Returns the last day of the event that starts on `date`, or undefined unless it has several. */
function findEndDate(
  { json, parseTime }: CardSource,
  date: CalendarDate,
): CalendarDate | undefined {
  const interval = json.relevantDates.at(-1);
  const end =
    parseTime(json.semantics.eventEndDate) ??
    parseTime(interval?.endDate ?? interval?.date ?? interval?.relevantDate);
  if (!end) return undefined;
  const endDate = end.time !== null && end.time < NIGHT_END_TIME ? addDays(end.date, -1) : end.date;
  return endDate > date && countDays(date, endDate) < MAX_EVENT_DAY_COUNT ? endDate : undefined;
}

function describeEvent(source: CardSource): Card {
  const { json, text, fields, relevantTime, parseTime, currentTime } = source;
  const { semantics } = json;
  const gateField = listFieldsWithRole(fields, 'gate').find(({ time }) => time === null);
  const [seatField] = listFieldsWithRole(fields, 'seat');
  const startFields = listFieldsWithRole(fields, 'start');
  const dateField = startFields.find(({ date }) => date);
  const timeField = startFields.find(({ time }) => time);
  const nameField = text.primaryFields.find(({ date, value }) => value && date === null);
  const start = parseTime(semantics.eventStartDate ?? semantics.eventStartDateInfo?.date);
  // A time field with an unrecognized label is more exact than `relevantTime`, so there is no
  // fallback.
  const fallbackTime = fields.some(({ time }) => time) ? null : relevantTime;
  const startLabel = passStrings.labels.start;
  const timeLabel = timeField && hasSpecificLabel(timeField) ? timeField.label : startLabel;
  const date =
    [dateField, start, relevantTime, ...fields].find((value) => value?.date)?.date ??
    readTextDate(startFields, currentTime);

  const values: CardValues = {
    heading: text.logoText || text.organization || null,
    title: nameField?.value ?? semantics.eventName ?? text.description,
    date,
    endDate: date === null ? undefined : findEndDate(source, date),
    ...describeTime(timeField ?? (start?.time ? start : fallbackTime), timeLabel, startLabel),
    gate: gateField?.value ?? null,
    seat: seatField?.value ?? null,
  };
  // The text of `timeField` can also hold the date, so it is listed unless `date` is known.
  const usedFields = [gateField, seatField, dateField, nameField, date ? timeField : undefined];
  return { values, usedFields };
}

/**
 * Describes a coupon, a store card or a generic pass. The title comes from the issuer or
 * description in `text`, because the primary field is a balance, a discount or a member.
 */
function describeOtherStyle({ json, text, relevantTime }: CardSource): Card {
  const issuer = text.logoText || text.organization;
  const [title, heading] =
    json.style === 'coupon' ? [text.description, issuer] : [issuer, text.description];
  const values = {
    heading: title && heading && heading !== title ? heading : null,
    title: title || heading,
    date: relevantTime?.date ?? null,
  };
  return { values, usedFields: [] };
}

function describeCard(source: CardSource, codeValue: string): Card {
  switch (source.json.style) {
    case 'boardingPass':
      return describeJourney(source, codeValue);
    case 'eventTicket':
      return describeEvent(source);
    default:
      return describeOtherStyle(source);
  }
}

/**
 * Returns the card's values from `json`, `text` and `codeValue`. A flight's missing year is
 * inferred from `currentTime`.
 */
export function describePass(
  json: PassJson,
  text: PassText,
  codeValue: string,
  currentTime: number,
): WalletPass {
  const parseTime: CardSource['parseTime'] = (timestamp) =>
    parseTimestamp(timestamp, { timeZone: getTimeZone(json) });
  const [interval] = json.relevantDates;
  const relevantTime =
    parseTime(json.relevantDate) ??
    parseTime(interval?.date ?? interval?.relevantDate ?? interval?.startDate);
  const fields = [
    ...text.primaryFields,
    ...text.headerFields,
    ...text.secondaryFields,
    ...text.auxiliaryFields,
  ].filter(({ value }) => !PLACEHOLDER_PATTERN.test(value));
  const source = { json, text, fields, relevantTime, parseTime, currentTime };

  const { values, usedFields } = describeCard(source, codeValue);
  const unusedFields = fields
    .filter((field) => !usedFields.includes(field))
    .map(({ label, value }) => ({ label: normalizeLine(label), value: normalizeLine(value) }));
  return {
    style: json.style,
    organization: text.organization,
    route: null,
    date: null,
    time: null,
    passenger: null,
    gate: null,
    seat: null,
    ...values,
    title: normalizeLine(values.title) || text.organization || walletStrings.untitled,
    otherFields: [...(values.otherFields ?? []), ...unusedFields],
    colors: getPassColors(json),
    expiryDate: parseTime(json.expirationDate)?.date ?? null,
    isVoided: json.voided,
  };
}
