import type { FlightLeg } from '@/lib/features/codes/boardingPass';
import type { PageLine } from '@/lib/features/pages/pageTextFields';
import { passStrings } from '@/lib/i18n/strings';
import type { Rectangle } from '@/lib/services/geometry';

import { isBoardingBeforeMidnight } from './flightDates';
import { getOnlyValue, listLabeledValues, type LabeledValue, type ValueFormat } from './pageLabels';
import type { Pass } from './pass';
import { GATE_FORMAT, TIME_FORMAT } from './valueFormats';

/** One passenger's leg, and the bounds of the code or the flight number that locates it. */
export interface PrintedLeg {
  leg: FlightLeg;
  bounds: Rectangle;
}

export type BoardingLabels = Pick<Pass, 'gate' | 'time' | 'otherFields'>;

const AXES = [
  { axisName: 'y', sizeName: 'height' },
  { axisName: 'x', sizeName: 'width' },
] as const;

function getFlightKey({ flight, date }: FlightLeg): string {
  return `${flight} ${date}`;
}

function sortAlongAxis<Item extends { bounds: Rectangle }>(
  items: readonly Item[],
  axisName: 'x' | 'y',
): Item[] {
  return [...items].sort((first, second) => first.bounds[axisName] - second.bounds[axisName]);
}

/** Returns the axis along which `legs` follow each other without overlap, if there is one. */
function findSeparatingAxis(legs: readonly PrintedLeg[]): 'x' | 'y' | undefined {
  return AXES.find(({ axisName, sizeName }) =>
    sortAlongAxis(legs, axisName).every(({ bounds }, index, sortedLegs) => {
      const nextBounds = sortedLegs[index + 1]?.bounds;
      return !nextBounds || bounds[axisName] + bounds[sizeName] <= nextBounds[axisName];
    }),
  )?.axisName;
}

/**
 * Selects the value of `printedLeg` from `labeledValues`. The passes on a page share a layout, so
 * the values divide into equal runs in the order of `legs`. Distance is unreliable: a pass's labels
 * can be nearer to the previous pass's code.
 */
function getLegValue(
  printedLeg: PrintedLeg,
  legs: readonly PrintedLeg[],
  labeledValues: readonly LabeledValue[],
): string | null {
  const isOneFlight = legs.every(({ leg }) => getFlightKey(leg) === getFlightKey(printedLeg.leg));
  if (isOneFlight) return getOnlyValue(labeledValues.map(({ value }) => value));

  const axis = findSeparatingAxis(legs);
  const runLength = labeledValues.length / legs.length;
  if (!axis || !Number.isInteger(runLength)) return null;
  const startIndex = sortAlongAxis(legs, axis).indexOf(printedLeg) * runLength;
  const run = sortAlongAxis(labeledValues, axis).slice(startIndex, startIndex + runLength);
  return getOnlyValue(run.map(({ value }) => value));
}

/** Rejects the seats and flight numbers of `legs`, which can have the shape of a gate or a time. */
function excludeKnownValues(format: ValueFormat, legs: readonly PrintedLeg[]): ValueFormat {
  const knownValues = new Set(
    legs.flatMap(({ leg }) => [leg.seat, leg.flight.split(' ')[1], leg.flight.replace(' ', '')]),
  );
  const parseValue: ValueFormat['parse'] = (text, followingText) =>
    knownValues.has(text.replace(/^0+/, '')) ? null : format.parse(text, followingText);
  return { ...format, parse: parseValue };
}

function describeTimes(
  boardingTime: string | null,
  departureTime: string | null,
): Omit<BoardingLabels, 'gate'> {
  if (!boardingTime || !departureTime || !isBoardingBeforeMidnight(boardingTime, departureTime)) {
    return { time: boardingTime, otherFields: [] };
  }
  const { labels } = passStrings;
  const otherFields = [
    { label: labels.departure, value: departureTime },
    { label: labels.boarding, value: boardingTime },
  ];
  return { time: departureTime, otherFields };
}

/** Reads the gate and boarding time of each of a page's `legs` from its `lines`. */
export function readBoardingLabels(
  lines: readonly PageLine[],
  legs: readonly PrintedLeg[],
): Map<FlightLeg, BoardingLabels> {
  const timeFormat = excludeKnownValues(TIME_FORMAT, legs);
  const gates = listLabeledValues(lines, 'gate', excludeKnownValues(GATE_FORMAT, legs));
  const boardingTimes = listLabeledValues(lines, 'boarding', timeFormat);
  const departureTimes = listLabeledValues(lines, 'departure', timeFormat);
  return new Map(
    legs.map((printedLeg) => {
      const getValue = (values: LabeledValue[]): string | null =>
        getLegValue(printedLeg, legs, values);
      const times = describeTimes(getValue(boardingTimes), getValue(departureTimes));
      return [printedLeg.leg, { gate: getValue(gates), ...times }];
    }),
  );
}
