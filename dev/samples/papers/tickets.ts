import { encode } from 'bcbp';

import { formatSampleDate, getSampleDate } from './dates';
import {
  drawCentered,
  drawCode,
  drawFields,
  drawRule,
  FONTS,
  GRAY,
  setFont,
  type Pdf,
} from './drawing';

const TICKET_PAGE = { size: [340, 480], margins: { top: 28, left: 28, right: 28, bottom: 8 } };
const AIRLINE_COLOR = '#0B3A8F';
const AIRPLANE_PATH = 'M0 15h6l3 4h12L15 4h5l12 15h9a3 3 0 0 1 0 6h-9L20 40h-5l6-15H9l-3 4H0l3-7z';
const CHECK_IN_URL = 'https://example.com/checkin';
const FLIGHT_DAY_OFFSET = 1;
const CONCERT_DAY_OFFSET = 6;
const PASSENGERS = [
  { givenName: 'Alex', seat: '14A' },
  { givenName: 'Sam', seat: '14B' },
  { givenName: 'Noa', seat: '14C' },
];

function addAirlinePage(pdf: Pdf, heading: string): void {
  pdf.addPage(TICKET_PAGE).rect(0, 0, 340, 68).fill(AIRLINE_COLOR);
  setFont(pdf, FONTS.bold, 20, 'white').text('Northwind Air', 28, 22);
  setFont(pdf, FONTS.regular, 13, 'white').text(heading, 28, 29, { align: 'right' });
}

async function drawPassengerPage(pdf: Pdf, givenName: string, seat: string): Promise<void> {
  const payload = encode({
    data: {
      passengerName: `RIVERA/${givenName.toUpperCase()}`,
      legs: [
        {
          operatingCarrierPNR: 'X7K2QP',
          departureAirport: 'LIS',
          arrivalAirport: 'AMS',
          operatingCarrierDesignator: 'NW',
          flightNumber: '0482',
          flightDate: getSampleDate(FLIGHT_DAY_OFFSET),
          compartmentCode: 'Y',
          seatNumber: `0${seat}`,
          checkInSequenceNumber: '0027',
          passengerStatus: '1',
        },
      ],
    },
  });

  addAirlinePage(pdf, 'Boarding pass');
  setFont(pdf, FONTS.bold, 46).text('LIS', 28, 82).text('AMS', 28, 82, { align: 'right' });
  pdf.save().translate(132, 89).path(AIRPLANE_PATH).fill(AIRLINE_COLOR).restore();
  setFont(pdf, FONTS.regular, 12, GRAY).text('Lisbon', 28, 136);
  pdf.text('Amsterdam', 28, 136, { align: 'right' });
  drawFields(
    pdf,
    [
      [28, 'FLIGHT', 'NW 482'],
      [128, 'GATE', 'B12'],
      [194, 'SEAT', seat],
      [258, 'BOARDS', '09:25'],
    ],
    168,
  );
  drawRule(pdf, 218);
  await drawCode(pdf, { bcid: 'azteccode', text: payload }, { y: 238, width: 186 });
  drawCentered(setFont(pdf, FONTS.bold, 13), `${givenName} Rivera · Booking X7K2QP`, 434);
  drawCentered(setFont(pdf, FONTS.regular, 11, GRAY), formatSampleDate(FLIGHT_DAY_OFFSET), 452);
}

/** Adds to `pdf` a page for each of `PASSENGERS`, and one with an advertisement's QR code. */
export async function drawBoardingPass(pdf: Pdf): Promise<void> {
  for (const { givenName, seat } of PASSENGERS) await drawPassengerPage(pdf, givenName, seat);

  addAirlinePage(pdf, 'Before you fly');
  setFont(pdf, FONTS.regular, 13).text(
    `Check in online at\n${CHECK_IN_URL}\nup to one hour before departure.\n\n` +
      'The gate closes 20 minutes before departure. One cabin bag of up to 8 kg is included.',
    28,
    96,
    { lineGap: 4 },
  );
  await drawCode(pdf, { bcid: 'qrcode', text: 'https://example.com/app' }, { y: 262, width: 150 });
  drawCentered(setFont(pdf, FONTS.regular, 12, GRAY), 'Get our app and save 10% on hotels', 432);
}

export async function drawEventTicket(pdf: Pdf): Promise<void> {
  pdf.addPage(TICKET_PAGE).rect(0, 0, 340, 176).fill('#3B0764');
  pdf.circle(296, 36, 84).fill('#6D28D9').circle(310, 24, 40).fill('#FBBF24');
  setFont(pdf, FONTS.regular, 12, '#E9D5FF').text('Riverside Hall presents', 28, 58);
  setFont(pdf, FONTS.bold, 32, 'white').text('Midnight\nJazz Quartet', 28, 76);
  drawFields(
    pdf,
    [
      [28, 'DATE', formatSampleDate(CONCERT_DAY_OFFSET)],
      [164, 'DOORS', '19:30'],
      [234, 'ROW', 'F'],
      [286, 'SEAT', '12'],
    ],
    196,
  );
  drawRule(pdf, 248);
  await drawCode(pdf, { bcid: 'qrcode', text: 'RH-4821-7730-F12-ADULT' }, { y: 272, width: 140 });
  drawCentered(
    setFont(pdf, FONTS.regular, 11, GRAY),
    'Admits one adult. Show this code at the north entrance, 40 Quay Street.',
    432,
  );
}

export async function drawWifiCard(pdf: Pdf): Promise<void> {
  const [networkName, password] = ['Cedar Cabin', 'pinecone-river-58'];
  pdf.addPage(TICKET_PAGE).rect(0, 0, 340, 104).fill('#065F46');
  drawCentered(setFont(pdf, FONTS.bold, 30, 'white'), 'Guest Wi-Fi', 24);
  drawCentered(setFont(pdf, FONTS.regular, 13, '#D1FAE5'), 'Point your camera here to join', 66);
  const text = `WIFI:T:WPA;S:${networkName};P:${password};;`;
  await drawCode(pdf, { bcid: 'qrcode', text }, { y: 134, width: 190 });
  drawRule(pdf, 354);
  drawFields(pdf, [[28, 'NETWORK', networkName]], 370);
  drawFields(pdf, [[28, 'PASSWORD', password]], 418);
}
