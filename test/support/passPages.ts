import { encode } from 'bcbp';

const LINE_HEIGHT = 0.02;
const CHARACTER_WIDTH = 0.01;

/**
 * Returns the text fields of a seeded page that looks like `rows` in a monospaced font. Two or more
 * spaces separate the lines of a row.
 */
export function layOutPage(...rows) {
  const lines = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      bounds: {
        x: index * CHARACTER_WIDTH,
        y: rowIndex * 1.5 * LINE_HEIGHT,
        width: text.length * CHARACTER_WIDTH,
        height: LINE_HEIGHT,
      },
    })),
  );
  return { text: rows.map((row) => row.trim().replace(/ {2,}/g, '  ')).join('\n'), lines };
}

/** Returns a seeded Aztec code. Each of `legs` is NW 482 from LIS to AMS unless it says otherwise. */
export function createBoardingCode({ name = 'RIVERA/ALEX', legs = [{}], ...codeFields } = {}) {
  const encodedLegs = legs.map(
    ({ from = 'LIS', to = 'AMS', number = '0482', date = '2027-01-11', seat = '014A' }) => ({
      operatingCarrierPNR: 'X7K2QP',
      departureAirport: from,
      arrivalAirport: to,
      operatingCarrierDesignator: 'NW',
      flightNumber: number,
      flightDate: new Date(date),
      compartmentCode: 'Y',
      seatNumber: seat,
      checkInSequenceNumber: '0027',
      passengerStatus: '1',
    }),
  );
  const value = encode({ data: { passengerName: name, legs: encodedLegs } });
  return { format: 'aztec', value, ...codeFields };
}

export function createBoardingPage(codeOptions = {}) {
  return {
    ...layOutPage('GATE    BOARDS', 'B12     09:25'),
    codes: [createBoardingCode(codeOptions)],
  };
}

export function createTicketPage(printedDate = '16 Jan 2027', value = 'RH-4821') {
  return {
    ...layOutPage(
      'Jazz in the Park',
      'DATE           DOORS    ROW   SEAT',
      `${printedDate}    19:30    F     12`,
    ),
    codes: [{ format: 'qr', value }],
  };
}

export function createWalletPage(passFields = {}) {
  const walletPass = {
    style: 'boardingPass',
    organization: 'Northwind Air',
    heading: 'NW 482',
    title: 'Boarding pass',
    route: { origin: 'LIS', destination: 'AMS', transitType: 'air' },
    date: '2027-01-11',
    time: '09:25',
    passenger: 'Noa Rivera',
    gate: 'B12',
    seat: '14C',
    otherFields: [],
    colors: null,
    expiryDate: null,
    isVoided: false,
    ...passFields,
  };
  return { isDrawn: true, walletPass, codes: [{ format: 'qr', value: 'W-1', origin: 'imported' }] };
}
