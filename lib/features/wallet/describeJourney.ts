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
import type { FormattedField } from './passFields';

const TRANSIT_TYPES = ['air', 'train', 'bus', 'boat'] as const;
const BARE_TIME_PATTERN = /^\d{1,2}[:.h]\d\d(\s?[ap]\.?m\.?)?$/i;

interface Schedule extends Pick<Card, 'usedFields'> {
  values: Pick<WalletPass, 'date' | 'time' | 'otherFields'>;
}

function joinWords(...words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

/**
 * Returns the station or airport of `field`. Rail operators put the time in its value, and the
 * station in its label.
 */
function getLocationName(field: FormattedField | undefined): string | undefined {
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
    (destinationField && getLocationName(originField)) ||
    (semantics.departureAirportCode ??
      semantics.departureStationName ??
      flightCode?.legs[0].origin);
  const destination =
    getLocationName(destinationField) ||
    (semantics.destinationAirportCode ??
      semantics.destinationStationName ??
      flightCode?.legs[0].destination);
  if (!origin || !destination) return null;
  const typeName = structure.transitType?.toLowerCase() ?? '';
  const transitType = TRANSIT_TYPES.find((type) => typeName.endsWith(type)) ?? 'generic';
  return { origin: normalizeLine(origin), destination: normalizeLine(destination), transitType };
}

/**
 * Returns `statedDate`, or the date of `flightCode` if that is within one day of it. The code has
 * the local date, from which a UTC date can differ by one day.
 */
function getFlightDate(
  statedDate: CalendarDate | undefined,
  flightCode: BoardingPass | null,
): CalendarDate | null {
  const flightTime = flightCode?.legs[0].date;
  const codeDate = flightTime ? new Date(flightTime).toISOString().slice(0, 10) : null;
  if (!statedDate || !codeDate) return statedDate ?? codeDate;
  return Math.abs(countDays(statedDate, codeDate)) <= 1 ? codeDate : statedDate;
}

/** Returns the card's date and time, and the entries of `fields` that they were read from. */
function describeSchedule(
  { json, text, fields, relevantTime, parseTime, currentTime }: CardSource,
  flightCode: BoardingPass | null,
): Schedule {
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
  const usesBoardingTime =
    boarding?.time && !isBoardingBeforeMidnight(boarding.time, departure?.time);

  const datedValues = [...departureFields, departureTag, boardingField, boardingTag, relevantTime];
  const statedDate = datedValues.find((value) => value?.date)?.date ?? undefined;
  const date = getFlightDate(statedDate, flightCode) ?? readTextDate(departureFields, currentTime);
  const { labels } = passStrings;
  const timeValues = usesBoardingTime
    ? describeTime(boarding, labels.boarding, labels.boarding)
    : describeTime(departure, labels.departure, labels.boarding);
  // The card's header shows `date`, so the date-only fields count as used.
  const dayFields = date ? startFields.filter(({ time }) => time === null) : [];
  return {
    values: { date, ...timeValues },
    usedFields: [usesBoardingTime ? boardingField : departureField, ...dayFields],
  };
}

/** Describes a pass of the style `boardingPass`, whose code holds `codeValue`. */
export function describeJourney(source: CardSource, codeValue: string): Card {
  const { json, text, fields, relevantTime, parseTime, currentTime } = source;
  const { semantics } = json;
  // The flight of an expired pass precedes its expiry, which then determines the year.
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
  const schedule = describeSchedule(source, flightCode);

  const [seat] = semantics.seats ?? [];
  const { givenName, familyName } = semantics.passengerName ?? {};
  // For a name like `RIVERA/ALEX MR`, the formatted name from the code is preferred.
  const printedName = passengerField?.value.includes('/') ? null : passengerField?.value;
  const flight =
    semantics.flightCode ??
    (semantics.flightNumber && joinWords(semantics.airlineCode, semantics.flightNumber));
  // A value without letters ("482") lacks the airline, which the code has ("NW 482").
  const printedVehicle = /\p{L}/u.test(vehicleField?.value ?? '') ? vehicleField?.value : null;
  const vehicle = printedVehicle || flight || flightCode?.legs[0].flight || semantics.vehicleNumber;

  const values: CardValues = {
    heading: vehicle || text.logoText || text.organization || null,
    title: route ? walletStrings.formatRoute(route.origin, route.destination) : text.description,
    route,
    ...schedule.values,
    passenger:
      printedName ||
      joinWords(givenName, familyName) ||
      (parsedCode?.passenger ?? passengerField?.value ?? null),
    gate: gateField?.value ?? semantics.departureGate ?? null,
    seat:
      seatField?.value ??
      (`${seat?.seatRow ?? ''}${seat?.seatNumber ?? ''}` || (flightCode?.legs[0].seat ?? null)),
  };
  const usedFields = [passengerField, gateField, seatField, ...schedule.usedFields];
  if (vehicle) usedFields.push(vehicleField);
  if (route) usedFields.push(...text.primaryFields.slice(0, 2));
  return { values, usedFields };
}
