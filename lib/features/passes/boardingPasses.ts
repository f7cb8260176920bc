import { parseBoardingPass, type FlightLeg } from '@/lib/features/codes/boardingPass';
import type { DetectedCode } from '@/lib/features/codes/detectedCode';
import type { PageLine } from '@/lib/features/pages/pageTextFields';
import { passStrings } from '@/lib/i18n/strings';

import { readBoardingLabels, type PrintedLeg } from './boardingLabels';
import type { CodePage } from './codePages';
import { getFlightDate, listPrintedDates } from './flightDates';
import { createPass, type Pass } from './pass';

interface LegPass {
  code: DetectedCode;
  pass: Pass;
  isPrinted: boolean;
}

function findFlightLine(lines: readonly PageLine[], { flight }: FlightLeg): PageLine | undefined {
  // `flight` holds only letters, digits and a space.
  const pattern = new RegExp(String.raw`\b${flight.replace(' ', ' ?0*')}\b`, 'i');
  return lines.find(({ text }) => pattern.test(text));
}

/** Lists the `legs` that `lines` describe. `code` can contain more legs than its page prints. */
function listPrintedLegs(
  lines: readonly PageLine[],
  code: DetectedCode,
  legs: readonly FlightLeg[],
): PrintedLeg[] {
  return legs.flatMap((leg) => {
    const bounds = legs.length === 1 ? code.bounds : findFlightLine(lines, leg)?.bounds;
    return bounds ? [{ leg, bounds }] : [];
  });
}

function listPageLegPasses(page: CodePage): LegPass[] {
  const boardingCodes = page.codes.flatMap((code) => {
    const boardingPass = parseBoardingPass(code.value, page.addedAt);
    return boardingPass ? [{ code, ...boardingPass }] : [];
  });
  const labelsByLeg = readBoardingLabels(
    page.lines,
    boardingCodes.flatMap(({ code, legs }) => listPrintedLegs(page.lines, code, legs)),
  );
  const printedDates = listPrintedDates(page);
  return boardingCodes.flatMap(({ code, passenger, legs }) =>
    legs.map((leg) => {
      const { origin, destination, flight, seat } = leg;
      const pass = createPass({
        style: 'boardingPass',
        heading: flight,
        title: passStrings.formatRoute(origin, destination),
        route: { origin, destination, transitType: 'air' },
        date: getFlightDate(leg, printedDates),
        passenger,
        seat,
        ...labelsByLeg.get(leg),
      });
      return { code, pass, isPrinted: labelsByLeg.has(leg) };
    }),
  );
}

function getLegKey({ pass: { passenger, heading, title } }: LegPass): string {
  return JSON.stringify([passenger, heading, title]);
}

/**
 * Returns a pass for each leg of each code in `pages`, unless only another page prints that leg.
 */
export function readBoardingPasses(pages: readonly CodePage[]): Map<DetectedCode, Pass[]> {
  const legPasses = pages.flatMap(listPageLegPasses);
  const printedKeys = new Set(legPasses.filter(({ isPrinted }) => isPrinted).map(getLegKey));
  const passesByCode = new Map<DetectedCode, Pass[]>();
  for (const legPass of legPasses) {
    if (!legPass.isPrinted && printedKeys.has(getLegKey(legPass))) continue;
    passesByCode.set(legPass.code, [...(passesByCode.get(legPass.code) ?? []), legPass.pass]);
  }
  return passesByCode;
}
