import { parseBoardingPass, type FlightLeg } from './boardingPass';
import type { CodeContent } from './payload';
import { getPrintedDigits } from './printedDigits';

// No term has a date, so any year serves.
const REFERENCE_TIME = 0;

function listLegTerms({
  origin,
  destination,
  flight,
  seat,
  bookingReference,
}: FlightLeg): string[] {
  return [origin, destination, flight, flight.replace(' ', ''), seat ?? '', bookingReference];
}

/** Lists the distinct, non-empty texts by which a code is found. Each is a field of its own. */
export function listCodeSearchTerms(code: CodeContent): string[] {
  const pass = parseBoardingPass(code.value, REFERENCE_TIME);
  const passTerms = pass ? [pass.passenger, ...pass.legs.flatMap(listLegTerms)] : [];
  return [...new Set([code.value, getPrintedDigits(code), ...passTerms])].filter(Boolean);
}
