import { decode, type Leg } from 'bcbp';

export interface FlightLeg {
  /** IATA airport codes. */
  origin: string;
  destination: string;
  /** The carrier and number, such as `NW 482`. */
  flight: string;
  /** Midnight UTC of the flight's date. The year can be inferred, so it is not for display. */
  date: number | null;
  seat: string | null;
}

export interface BoardingPass {
  passenger: string;
  legs: [FlightLeg, ...FlightLeg[]];
}

// The mandatory fields of the first leg. `decode` validates nothing and accepts any text.
const BOARDING_PASS_PATTERN =
  /^M[1-9].{20}[A-Z ].{7}[A-Z]{6}[A-Z0-9 ]{3}[\d ]{4}[A-Z\d ][\d ]{3}.{11}[\dA-F]{2}/i;
const HONORIFIC_PATTERN = / (MR|MRS|MS|MISS|MSTR|DR)$/i;

/** Turns `RIVERA/ALEX MR` into `Alex Rivera`. */
function formatPassengerName(name: string): string {
  const [surname = '', givenName = ''] = name.split('/');
  return `${givenName.replace(HONORIFIC_PATTERN, '').trim()} ${surname.trim()}`
    .trim()
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => word.charAt(0).toUpperCase() + word.slice(1));
}

function removeLeadingZeros(field: string): string {
  return field.trim().replace(/^0+/, '');
}

function toFlightLeg(leg: Leg): FlightLeg[] {
  const { departureAirport: origin, arrivalAirport: destination } = leg;
  if (!origin || !destination) return [];
  const flightNumber = removeLeadingZeros(leg.flightNumber ?? '');
  const flight = `${leg.operatingCarrierDesignator ?? ''} ${flightNumber}`.trim();
  const date = leg.flightDate?.getTime() || null;
  const seat = removeLeadingZeros(leg.seatNumber ?? '') || null;
  return [{ origin, destination, flight, date, seat }];
}

function decodeForYear(value: string, year: number): BoardingPass | null {
  const { passengerName, legs = [] } = decode(value, year).data ?? {};
  const [firstLeg, ...laterLegs] = legs.flatMap(toFlightLeg);
  if (!passengerName || !firstLeg) return null;
  return { passenger: formatPassengerName(passengerName), legs: [firstLeg, ...laterLegs] };
}

/**
 * Parses an IATA bar-coded boarding pass. Its flight date is a day of the year, whose month and day
 * depend on leap years. Without an issue date, the year nearest to `referenceTime` is assumed.
 */
export function parseBoardingPass(value: string, referenceTime: number): BoardingPass | null {
  if (!BOARDING_PASS_PATTERN.test(value)) return null;
  const year = new Date(referenceTime).getUTCFullYear();
  const getDistance = (pass: BoardingPass | null): number =>
    Math.abs((pass?.legs[0].date ?? 0) - referenceTime);
  return [year, year + 1, year - 1]
    .map((candidateYear) => decodeForYear(value, candidateYear))
    .reduce((nearest, pass) => (getDistance(pass) < getDistance(nearest) ? pass : nearest));
}
