import { parseBoardingPass, type FlightLeg } from './boardingPass';
import { getPayloadBytes, toByteString, type CodeContent } from './payload';
import { getPrintedDigits } from './printedDigits';

// No term contains a date, so the reference time is irrelevant.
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

/** Returns the data characters of a Code 39 `code`, which differ from a Full ASCII `value`. */
function getCode39Characters(code: CodeContent): string {
  const bytes = code.format === 'code39' && getPayloadBytes(code);
  return bytes ? toByteString(bytes) : '';
}

/** Lists the distinct, non-empty search terms of `code`. Each is indexed as a separate field. */
export function listCodeSearchTerms(code: CodeContent): string[] {
  const pass = parseBoardingPass(code.value, REFERENCE_TIME);
  const passTerms = pass ? [pass.passenger, ...pass.legs.flatMap(listLegTerms)] : [];
  // A card prints a Codabar number without its start and stop letters.
  const printedValue = code.format === 'codabar' ? code.value.slice(1, -1) : getPrintedDigits(code);
  const terms = [code.value, printedValue, getCode39Characters(code), ...passTerms];
  return [...new Set(terms)].filter(Boolean);
}
