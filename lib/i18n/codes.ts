import type { BoardingPass } from '@/lib/features/codes/boardingPass';
import { describeCode } from '@/lib/features/codes/describeCode';
import type { CodeContent } from '@/lib/features/codes/payload';
import { truncateText } from '@/lib/foundation/text/truncateText';
import type { CodeFormat } from '@/lib/services/codeDetector';

import { joinFields } from './format';
import { createDateFormat } from './locale';
import { codeStrings } from './strings';

const MAX_LABEL_CHARACTER_COUNT = 60;

const FORMAT_NAMES: Record<CodeFormat, string> = {
  qr: 'QR',
  ean13: 'EAN-13',
  ean8: 'EAN-8',
  upc_a: 'UPC-A',
  upc_e: 'UPC-E',
  code128: 'Code 128',
  code39: 'Code 39',
  pdf417: 'PDF417',
  aztec: 'Aztec',
  datamatrix: 'Data Matrix',
  itf: 'ITF',
  codabar: 'Codabar',
  code93: 'Code 93',
};

// A flight's date is a calendar date, which must not shift with the phone's time zone.
const flightDateFormat = createDateFormat({
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export function getFormatName(format: CodeFormat): string {
  return FORMAT_NAMES[format];
}

function listFlightFields({ legs }: BoardingPass): (string | null)[] {
  const [{ origin, flight, date }] = legs;
  const route = [origin, ...legs.map((leg) => leg.destination)].join(' → ');
  return [route, flight, date === null ? null : flightDateFormat.format(date)];
}

export function getBoardingPassTitle(pass: BoardingPass): string {
  return joinFields(listFlightFields(pass));
}

function abbreviateText(text: string): string {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), MAX_LABEL_CHARACTER_COUNT);
}

/** Returns a one-line summary of `code`. `referenceTime` determines the year of a flight date. */
export function getCodeLabel(code: CodeContent, referenceTime?: number): string {
  const description = describeCode(code, referenceTime);
  switch (description.kind) {
    case 'boardingPass':
      // The passenger and seat come first, so that a truncated label still identifies the pass.
      return joinFields([
        description.passenger,
        description.legs[0].seat,
        ...listFlightFields(description),
      ]);
    case 'wifi':
      return abbreviateText(codeStrings.formatWifiNetwork(description.networkName));
    case 'link':
      return description.host;
    case 'binary':
      return codeStrings.formatBinaryData(description.byteCount);
    case 'unsupportedLink':
    case 'text':
      return abbreviateText(code.value) || getFormatName(code.format);
  }
}
