import { parseBoardingPass, type BoardingPass } from '@/lib/features/codes/boardingPass';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import { normalizeLine } from '@/lib/foundation/text/typedText';
import { countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { walletStrings } from '@/lib/i18n/wallet';

import { listFieldsWithRole } from './fieldRoles';
import { getPassColors } from './passColors';
import { parseTimestamp, type LocalDateTime } from './passDates';
import { getTimeZone, type PassText, type ShownField } from './passFields';
import type { PassJson } from './passJson';

type CardValues = Pick<WalletPass, 'heading' | 'title'> & Partial<WalletPass>;

interface PassSource {
  json: PassJson;
  text: PassText;
  /** The front's fields that have a value. */
  fields: ShownField[];
  /** When the issuer wants the pass on the lock screen, which can be hours before it is used. */
  relevantTime: LocalDateTime | null;
  parseTime: (timestamp: string | undefined) => LocalDateTime | null;
}

/** A card's values, and the fields that they were taken from. */
type Card = [values: CardValues, usedFields: (ShownField | undefined)[]];

const TRANSIT_TYPES = ['air', 'train', 'bus', 'boat'] as const;
// Issuers write a dash or "TBA" until a gate or a seat is assigned.
const PLACEHOLDER_PATTERN = /^([\s\p{P}]*|tba|tbd|tbc|n\/a)$/iu;
const BARE_TIME_PATTERN = /^\d{1,2}[:.h]\d\d(\s?[ap]\.?m\.?)?$/i;

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

/** Rail operators put the time in the large value, and the station in the label. */
function getPlaceName(field: ShownField | undefined): string | undefined {
  const isTime = field && (field.date !== null || BARE_TIME_PATTERN.test(field.value));
  return isTime ? field.label : field?.value;
}

function getRoute(
  { json, text }: PassSource,
  flightCode: BoardingPass | null,
): WalletPass['route'] {
  const { semantics, structure } = json;
  const [originField, destinationField] = text.primaryFields;
  const origin =
    (destinationField && getPlaceName(originField)) ||
    (semantics.departureAirportCode ??
      semantics.departureStationName ??
      flightCode?.legs[0].origin);
  const destination =
    getPlaceName(destinationField) ||
    (semantics.destinationAirportCode ??
      semantics.destinationStationName ??
      flightCode?.legs[0].destination);
  if (!origin || !destination) return null;
  const typeName = structure.transitType?.toLowerCase() ?? '';
  const transitType = TRANSIT_TYPES.find((type) => typeName.endsWith(type)) ?? 'generic';
  return { origin: normalizeLine(origin), destination: normalizeLine(destination), transitType };
}

/** A boarding pass code has the flight's local day, which the relevant time can miss by one. */
function getFlightDate(
  { relevantTime }: PassSource,
  flightCode: BoardingPass | null,
): CalendarDate | null {
  const flightTime = flightCode?.legs[0].date;
  const flightDate = flightTime ? new Date(flightTime).toISOString().slice(0, 10) : null;
  if (!relevantTime || !flightDate) return relevantTime?.date ?? flightDate;
  return Math.abs(countDays(relevantTime.date, flightDate)) <= 1 ? flightDate : relevantTime.date;
}

function describeJourney(source: PassSource, codeValue: string, currentTime: number): Card {
  const { json, text, fields, relevantTime, parseTime } = source;
  const { semantics } = json;
  const referenceTime = relevantTime ? Date.parse(relevantTime.date) : currentTime;
  const parsedCode = parseBoardingPass(codeValue, referenceTime);
  // Each pass of a journey can hold the code of all its legs, without saying which leg it is for.
  const flightCode = parsedCode?.legs.length === 1 ? parsedCode : null;
  const route = getRoute(source, flightCode);

  const [passengerField] = listFieldsWithRole(fields, 'passenger');
  const [gateField] = listFieldsWithRole(fields, 'gate');
  const [seatField] = listFieldsWithRole(fields, 'seat');
  const [vehicleField] = listFieldsWithRole(fields, 'vehicle');
  const boardingField = listFieldsWithRole(fields, 'boarding').find(({ time }) => time);
  const departureFields = [
    ...listFieldsWithRole(fields, 'departure'),
    ...listFieldsWithRole(fields, 'start'),
    ...text.primaryFields.slice(0, 1),
  ];
  const departureField = departureFields.find(({ time }) => time);
  const dateField = [boardingField, ...departureFields].find((field) => field?.date);

  const boarding = parseTime(semantics.currentBoardingDate ?? semantics.originalBoardingDate);
  const departure = parseTime(semantics.currentDepartureDate ?? semantics.originalDepartureDate);
  const boardingTime = boardingField?.time ?? boarding?.time;
  const departureTime = departureField?.time ?? departure?.time;
  const [seat] = semantics.seats ?? [];
  const { givenName, familyName } = semantics.passengerName ?? {};
  // `RIVERA/ALEX MR` reads better as the code's parser writes it.
  const printedName = passengerField?.value.includes('/') ? null : passengerField?.value;
  const flight =
    semantics.flightCode ??
    (semantics.flightNumber && joinWords(semantics.airlineCode, semantics.flightNumber));
  // "482" alone says less than the code's "NW 482".
  const printedVehicle = /\p{L}/u.test(vehicleField?.value ?? '') ? vehicleField?.value : null;
  const vehicle = printedVehicle || flight || flightCode?.legs[0].flight || semantics.vehicleNumber;

  const values: CardValues = {
    heading: vehicle || text.logoText || text.organization || null,
    title: route ? walletStrings.formatRoute(route.origin, route.destination) : text.description,
    route,
    date: dateField?.date ?? (boarding ?? departure)?.date ?? getFlightDate(source, flightCode),
    time: boardingTime ?? departureTime ?? null,
    passenger:
      printedName ||
      joinWords(givenName, familyName) ||
      (parsedCode?.passenger ?? passengerField?.value ?? null),
    gate: gateField?.value ?? semantics.departureGate ?? null,
    seat:
      seatField?.value ??
      (`${seat?.seatRow ?? ''}${seat?.seatNumber ?? ''}` || (flightCode?.legs[0].seat ?? null)),
    // A card calls its time "Boards", unless one of the other fields has that time.
    otherFields:
      !boardingTime && departureTime
        ? [{ label: walletStrings.departs, value: departureTime }]
        : [],
  };
  const timeField = boardingTime ? boardingField : departureField;
  const usedFields = [passengerField, gateField, seatField, timeField];
  if (vehicle) usedFields.push(vehicleField);
  if (route) usedFields.push(...text.primaryFields.slice(0, 2));
  // The card has the day in its header, also where the field's own wording could not be read.
  const dayFields = listFieldsWithRole(fields, 'start').filter(({ time }) => time === null);
  if (values.date) usedFields.push(...dayFields);
  return [values, usedFields];
}

function describeEvent({ json, text, fields, relevantTime, parseTime }: PassSource): Card {
  const { semantics } = json;
  const [gateField] = listFieldsWithRole(fields, 'gate');
  const [seatField] = listFieldsWithRole(fields, 'seat');
  const startFields = listFieldsWithRole(fields, 'start');
  const dateField = startFields.find(({ date }) => date);
  const timeField = startFields.find(({ time }) => time);
  const nameField = text.primaryFields.find(({ date, value }) => value && date === null);
  const start = parseTime(semantics.eventStartDate ?? semantics.eventStartDateInfo?.date);
  // A time under a label that is not understood is more exact than the relevant time.
  const fallbackTime = fields.some(({ time }) => time) ? null : relevantTime?.time;

  const values: CardValues = {
    heading: text.logoText || text.organization || null,
    title: nameField?.value ?? semantics.eventName ?? text.description,
    date:
      dateField?.date ??
      (start ?? relevantTime)?.date ??
      fields.find(({ date }) => date)?.date ??
      null,
    time: timeField?.time ?? start?.time ?? fallbackTime ?? null,
    gate: gateField?.value ?? null,
    seat: seatField?.value ?? null,
  };
  // A field of free text can hold the date beside the time, so it stays unless the date is known.
  return [
    values,
    [gateField, seatField, dateField, nameField, values.date ? timeField : undefined],
  ];
}

/** The large field of these styles is a balance, a discount or a member, which names no card. */
function describeCard({ json, text, relevantTime }: PassSource): Card {
  const issuer = text.logoText || text.organization;
  const [title, heading] =
    json.style === 'coupon' ? [text.description, issuer] : [issuer, text.description];
  const values = {
    heading: title && heading && heading !== title ? heading : null,
    title: title || heading,
    date: relevantTime?.date ?? null,
  };
  return [values, []];
}

/** Returns what the pass's card shows. `currentTime` settles the year of a flight without a date. */
export function describePass(
  json: PassJson,
  text: PassText,
  codeValue: string,
  currentTime: number,
): WalletPass {
  const parseTime: PassSource['parseTime'] = (timestamp) =>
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
  const source = { json, text, fields, relevantTime, parseTime };

  const [values, usedFields] =
    json.style === 'boardingPass'
      ? describeJourney(source, codeValue, currentTime)
      : (json.style === 'eventTicket' ? describeEvent : describeCard)(source);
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
