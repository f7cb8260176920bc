import { parseFlightDate, parseIssueDate } from './flightDate';

export interface FlightLeg {
  /** IATA airport codes. */
  origin: string;
  destination: string;
  /** The carrier and number, such as `NW 482`. */
  flight: string;
  /** Midnight UTC of the flight's date. The year can be inferred, so it is not for display. */
  date: number | null;
  seat: string | null;
  bookingReference: string;
}

export interface BoardingPass {
  passenger: string;
  legs: [FlightLeg, ...FlightLeg[]];
}

// The fixed-width fields of IATA Resolution 792: the number of legs and the passenger's name.
const HEADER_PATTERN = /^M([1-9])(.{20})[A-Z ]/i;
// Booking reference, origin, destination, carrier, flight number, day of the year, seat, and the
// hexadecimal length of the conditional fields that follow.
const LEG_PATTERN =
  /^(.{7})([A-Z]{3})([A-Z]{3})([A-Z\d ]{3})([\d ]{4}[A-Z\d ])([\d ]{3}).(.{4}).{6}([\dA-F]{2})/i;
// In the first leg's conditional fields: the length of the unique fields, and the issue date.
const ISSUE_DATE_PATTERN = /^>.([\dA-F]{2}).{3}(.{4})/i;
const MIN_UNIQUE_FIELDS_LENGTH = 7;
const HONORIFIC_PATTERN = / (MR|MRS|MS|MISS|MSTR|DR)$/i;

interface LegFields extends Omit<FlightLeg, 'date'> {
  dayOfYear: string;
  conditionalFields: string;
}

/** Converts a `name` such as `RIVERA/ALEX MR` to `Alex Rivera`. */
function formatPassengerName(name: string): string {
  const [surname = '', givenName = ''] = name.trim().split('/');
  return `${givenName.replace(HONORIFIC_PATTERN, '').trim()} ${surname.trim()}`
    .trim()
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => word.charAt(0).toUpperCase() + word.slice(1));
}

function removeLeadingZeros(field = ''): string {
  return field.trim().replace(/^0+/, '');
}

/** Reads up to `legCount` legs from the start of `text`, and stops at the first invalid one. */
function readLegFields(text: string, legCount: number): LegFields[] {
  const match = legCount > 0 && LEG_PATTERN.exec(text);
  if (!match) return [];
  const [mandatoryFields, reference = '', origin = '', destination = '', carrier = ''] = match;
  const [flightNumber, dayOfYear = '', seat, hexadecimalLength = ''] = match.slice(5);
  const endIndex = mandatoryFields.length + parseInt(hexadecimalLength, 16);
  const leg = {
    origin,
    destination,
    flight: `${carrier.trim()} ${removeLeadingZeros(flightNumber)}`.trim(),
    seat: removeLeadingZeros(seat) || null,
    bookingReference: reference.trim(),
    dayOfYear,
    conditionalFields: text.slice(mandatoryFields.length, endIndex),
  };
  return [leg, ...readLegFields(text.slice(endIndex), legCount - 1)];
}

function findIssueDate(conditionalFields: string, referenceTime: number): number | null {
  const [, hexadecimalLength = '0', field = ''] = ISSUE_DATE_PATTERN.exec(conditionalFields) ?? [];
  const hasIssueDate = parseInt(hexadecimalLength, 16) >= MIN_UNIQUE_FIELDS_LENGTH;
  return hasIssueDate ? parseIssueDate(field, referenceTime) : null;
}

function createFlightLeg(fields: LegFields, referenceTime: number): FlightLeg {
  const { origin, destination, flight, seat, bookingReference } = fields;
  const date = parseFlightDate(fields.dayOfYear, referenceTime);
  return { origin, destination, flight, date, seat, bookingReference };
}

/**
 * Parses `value` as an IATA bar-coded boarding pass. The flight's year is the one nearest to the
 * issue date, or to `referenceTime` if the pass has none.
 */
export function parseBoardingPass(value: string, referenceTime: number): BoardingPass | null {
  const [header = '', legCount = '0', name = ''] = HEADER_PATTERN.exec(value) ?? [];
  const [firstFields, ...laterFields] = readLegFields(value.slice(header.length), Number(legCount));
  const passenger = formatPassengerName(name);
  if (!firstFields || !passenger) return null;

  const issueTime = findIssueDate(firstFields.conditionalFields, referenceTime) ?? referenceTime;
  const firstLeg = createFlightLeg(firstFields, issueTime);
  const laterLegs = laterFields.map((fields) =>
    createFlightLeg(fields, firstLeg.date ?? issueTime),
  );
  return { passenger, legs: [firstLeg, ...laterLegs] };
}
