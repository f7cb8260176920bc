import { parseBoardingPass, type BoardingPass } from '@/lib/features/codes/boardingPass';
import type { WalletPass } from '@/lib/features/pages/walletPass';
import { isBoardingBeforeMidnight } from '@/lib/features/passes/flightDates';
import { normalizeLine } from '@/lib/foundation/text/typedText';
import { countDays, type CalendarDate } from '@/lib/foundation/values/calendarDate';
import { passStrings, walletStrings } from '@/lib/i18n/strings';

import {
  describeTime,
  readTextDate,
  type Card,
  type CardSource,
  type CardValues,
} from './cardSource';
import { listFieldsWithRole } from './fieldRoles';
import type { ShownField } from './passFields';

const TRANSIT_TYPES = ['air', 'train', 'bus', 'boat'] as const;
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
  { json, text }: CardSource,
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

/** A boarding pass code has the flight's local day, which a time in UTC can miss by one. */
function getFlightDate(
  statedDate: CalendarDate | undefined,
  flightCode: BoardingPass | null,
): CalendarDate | null {
  const flightTime = flightCode?.legs[0].date;
  const codeDate = flightTime ? new Date(flightTime).toISOString().slice(0, 10) : null;
  if (!statedDate || !codeDate) return statedDate ?? codeDate;
  return Math.abs(countDays(statedDate, codeDate)) <= 1 ? codeDate : statedDate;
}

/** Returns the day and the time that the card leads with, and the fields that they replace. */
function describeSchedule(
  { json, text, fields, relevantTime, parseTime, currentTime }: CardSource,
  flightCode: BoardingPass | null,
): [Pick<WalletPass, 'date' | 'time' | 'otherFields'>, Card[1]] {
  const { semantics } = json;
  const startFields = listFieldsWithRole(fields, 'start');
  const departureFields = [
    ...listFieldsWithRole(fields, 'departure'),
    ...startFields,
    ...text.primaryFields.slice(0, 1),
  ];
  const boardingField = listFieldsWithRole(fields, 'boarding').find(({ time }) => time);
  const departureField = departureFields.find(({ time }) => time);
  const boardingTag = parseTime(semantics.currentBoardingDate ?? semantics.originalBoardingDate);
  const departureTag = parseTime(semantics.currentDepartureDate ?? semantics.originalDepartureDate);
  const boarding = boardingField ?? boardingTag;
  const departure = departureField ?? departureTag;
  const leadsWithBoarding =
    boarding?.time && !isBoardingBeforeMidnight(boarding.time, departure?.time);

  const datedValues = [...departureFields, departureTag, boardingField, boardingTag, relevantTime];
  const statedDate = datedValues.find((value) => value?.date)?.date ?? undefined;
  const date = getFlightDate(statedDate, flightCode) ?? readTextDate(departureFields, currentTime);
  const { labels } = passStrings;
  const timeValues = leadsWithBoarding
    ? describeTime(boarding, labels.boarding, labels.boarding)
    : describeTime(departure, labels.departure, labels.boarding);
  // The card has the day in its header.
  const dayFields = date ? startFields.filter(({ time }) => time === null) : [];
  return [
    { date, ...timeValues },
    [leadsWithBoarding ? boardingField : departureField, ...dayFields],
  ];
}

/** Describes a pass of the style `boardingPass`, whose code holds `codeValue`. */
export function describeJourney(source: CardSource, codeValue: string): Card {
  const { json, text, fields, relevantTime, parseTime, currentTime } = source;
  const { semantics } = json;
  // The flight of a pass that has expired was before that, not in the year nearest to today.
  const expiryDate = parseTime(json.expirationDate)?.date;
  const latestTime = Math.min(currentTime, expiryDate ? Date.parse(expiryDate) : Infinity);
  const referenceTime = relevantTime ? Date.parse(relevantTime.date) : latestTime;
  const parsedCode = parseBoardingPass(codeValue, referenceTime);
  // Each pass of a journey can hold the code of all its legs, without saying which leg it is for.
  const flightCode = parsedCode?.legs.length === 1 ? parsedCode : null;
  const route = getRoute(source, flightCode);

  const [passengerField] = listFieldsWithRole(fields, 'passenger');
  const gateField = listFieldsWithRole(fields, 'gate').find(({ time }) => time === null);
  const [seatField] = listFieldsWithRole(fields, 'seat');
  const [vehicleField] = listFieldsWithRole(fields, 'vehicle');
  const [schedule, scheduleFields] = describeSchedule(source, flightCode);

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
    ...schedule,
    passenger:
      printedName ||
      joinWords(givenName, familyName) ||
      (parsedCode?.passenger ?? passengerField?.value ?? null),
    gate: gateField?.value ?? semantics.departureGate ?? null,
    seat:
      seatField?.value ??
      (`${seat?.seatRow ?? ''}${seat?.seatNumber ?? ''}` || (flightCode?.legs[0].seat ?? null)),
  };
  const usedFields = [passengerField, gateField, seatField, ...scheduleFields];
  if (vehicle) usedFields.push(vehicleField);
  if (route) usedFields.push(...text.primaryFields.slice(0, 2));
  return [values, usedFields];
}
