import { readPassContent } from '@/test/support/readPassContent';
import { BOARDING_PASS, buildPass, FLIGHT_MESSAGE } from '@/test/support/walletFiles';

async function readCard(pass) {
  return (await readPassContent(pass)).pass;
}

function buildJourney(structure, fields = {}) {
  return buildPass('boardingPass', { transitType: 'PKTransitTypeAir', ...structure }, fields);
}

it('takes the values of a boarding pass from its fields', async () => {
  expect(await readCard(BOARDING_PASS)).toEqual({
    style: 'boardingPass',
    organization: 'Northwind Air',
    heading: 'NW 482',
    title: 'LIS → AMS',
    route: { origin: 'LIS', destination: 'AMS', transitType: 'air' },
    date: '2027-01-11',
    time: '09:25',
    passenger: 'Alex Rivera',
    gate: 'B12',
    seat: '14A',
    otherFields: [{ label: 'GROUP', value: '2' }],
    colors: { background: '#0f4c5c', foreground: '#ffffff', label: '#bee6ec' },
    expiryDate: null,
    isVoided: false,
  });
});

it('takes a boarding pass without fields from its semantic tags, in their time zone', async () => {
  const semantics = {
    airlineCode: 'NW',
    flightNumber: 9,
    departureAirportCode: 'NRT',
    destinationAirportCode: 'LIS',
    departureLocationTimeZone: 'Asia/Tokyo',
    currentBoardingDate: '2027-01-11T15:10:00Z',
    departureGate: '41',
    passengerName: { givenName: 'Yui', familyName: 'Sato' },
    seats: [{ seatRow: '52', seatNumber: 'C' }],
  };

  expect(await readCard(buildJourney({}, { semantics }))).toMatchObject({
    heading: 'NW 9',
    title: 'NRT → LIS',
    date: '2027-01-12',
    time: '00:10',
    gate: '41',
    passenger: 'Yui Sato',
    seat: '52C',
  });
});

it('takes a boarding pass without fields or tags from its code', async () => {
  const barcode = { format: 'PKBarcodeFormatQR', message: FLIGHT_MESSAGE };

  expect(await readCard(buildJourney({}, { barcode }))).toMatchObject({
    heading: 'NW 482',
    title: 'LIS → AMS',
    date: '2027-01-11',
    passenger: 'Alex Rivera',
    seat: '14A',
  });
});

it('takes neither a gate nor a time from "Gate closes"', async () => {
  const auxiliaryFields = [{ key: 'gateClose', label: 'Gate closes', value: '09:40' }];

  expect(await readCard(buildJourney({ auxiliaryFields }))).toMatchObject({
    gate: null,
    time: null,
    otherFields: [{ label: 'Gate closes', value: '09:40' }],
  });
});

it.each([
  [{ key: 'gate', label: 'GATE CLOSES', value: '17:05' }],
  [{ key: 'gate', label: '搭乗締切', value: '17:05' }],
  [{ key: 'gate', label: 'Terminal', value: '2' }],
  [{ key: 'boardingTime', label: 'Gate closes', value: '17:05' }],
])('takes neither a gate nor a time from the reused key of %j', async (field) => {
  const card = await readCard(buildJourney({ auxiliaryFields: [field] }));

  expect(card).toMatchObject({ gate: null, time: null });
});

it('treats a field as a departure by its label, although its key is boardingTime', async () => {
  const auxiliaryFields = [{ key: 'boardingTime', label: 'DEPARTS', value: '17:35' }];

  const card = await readCard(buildJourney({ auxiliaryFields }));

  expect(card.otherFields).toEqual([{ label: 'Departs', value: '17:35' }]);
});

it('keeps the label of the time at which the doors open', async () => {
  const auxiliaryFields = [{ key: 'time', label: 'DOORS OPEN', value: '7:00 PM' }];
  const fields = { relevantDate: '2027-01-16T19:00-05:00' };

  const card = await readCard(buildPass('eventTicket', { auxiliaryFields }, fields));

  expect(card.otherFields).toEqual([{ label: 'DOORS OPEN', value: '19:00' }]);
});

it('uses the departure time if boarding is on the day before', async () => {
  const auxiliaryFields = [
    { key: 'boarding', value: '23:40' },
    { key: 'departure', value: '00:25' },
  ];

  expect((await readCard(buildJourney({ auxiliaryFields }))).time).toBe('00:25');
});

it('names the zone of a time in UTC if the pass has no time zone', async () => {
  const semantics = { currentBoardingDate: '2027-01-11T12:00:00Z' };

  const card = await readCard(buildJourney({}, { semantics }));

  expect(card.otherFields).toEqual([
    { label: 'Boards', value: expect.stringMatching(`^${card.time} UTC`) },
  ]);
});

it('takes the day of a flight from its code if a time in UTC is on the day before', async () => {
  const auxiliaryFields = [
    { key: 'departure', value: '2027-01-10T12:00Z', dateStyle: 'PKDateStyleShort' },
  ];
  const barcode = { format: 'PKBarcodeFormatQR', message: FLIGHT_MESSAGE };

  const card = await readCard(buildJourney({ auxiliaryFields }, { barcode }));

  expect(card.date).toBe('2027-01-11');
});

it.each([
  ['eventTicket', '14.01.2027', '2027-01-14'],
  ['eventTicket', 'Thu, Jan 14, 2027 8 PM', '2027-01-14'],
  ['boardingPass', '14JAN27', '2027-01-14'],
  ['eventTicket', '03/04/2027', null],
  ['boardingPass', '15 September', null],
])('reads the day of a %s from the text "%s"', async (style, value, expectedDate) => {
  const card = await readCard(buildPass(style, { auxiliaryFields: [{ key: 'date', value }] }));

  expect(card.date).toBe(expectedDate);
});

it('takes the year of a flight from the expiry of a pass that has no date', async () => {
  const barcode = { format: 'PKBarcodeFormatQR', message: FLIGHT_MESSAGE };
  const expirationDate = '2026-01-12T10:00+01:00';

  expect((await readCard(buildJourney({}, { barcode, expirationDate }))).date).toBe('2026-01-11');
});

it.each(['-', '--', 'TBA', ''])('has no gate for the placeholder "%s"', async (value) => {
  const card = await readCard(buildJourney({ headerFields: [{ key: 'gate', value }] }));

  expect(card.gate).toBeNull();
});

it.each([
  ['5:10 PM', '17:10'],
  ['12:05 am', '00:05'],
  ['9h25', '09:25'],
  ['9.25', '09:25'],
  ['11.01.2027 09:25', '09:25'],
  ['11.01.2027', null],
])('reads the boarding time "%s" as %s', async (value, expectedTime) => {
  const card = await readCard(buildJourney({ auxiliaryFields: [{ key: 'boarding', value }] }));

  expect(card.time).toBe(expectedTime);
});

it('takes the stations of a rail ticket from the labels of its times', async () => {
  const primaryFields = [
    { key: 'from', label: 'Berlin Hbf', value: '10:34' },
    { key: 'to', label: 'Köln Hbf', value: '15:09' },
  ];

  const card = await readCard(buildJourney({ transitType: 'PKTransitTypeTrain', primaryFields }));

  expect(card).toMatchObject({
    route: { origin: 'Berlin Hbf', destination: 'Köln Hbf', transitType: 'train' },
    time: '10:34',
    otherFields: [{ label: 'Departs', value: '10:34' }],
  });
});

it('takes the title of an event from its primary field', async () => {
  const structure = {
    primaryFields: [{ key: 'event', label: 'EVENT', value: 'Jazz in the Park' }],
    auxiliaryFields: [{ key: 'row', label: 'ROW', value: 'F' }],
  };

  const card = await readCard(
    buildPass('eventTicket', structure, { relevantDate: '2027-01-16T19:30-05:00' }),
  );

  expect(card).toMatchObject({
    heading: 'Harbor Club',
    title: 'Jazz in the Park',
    date: '2027-01-16',
    time: '19:30',
    otherFields: [{ label: 'ROW', value: 'F' }],
  });
});

it.each([
  ['coupon', 'Harbor pass'],
  ['storeCard', 'Harbor Club'],
  ['generic', 'Harbor Club'],
])('keeps the primary field of a %s as a field, under the title "%s"', async (style, title) => {
  const primaryFields = [{ key: 'points', label: 'Points', value: 120 }];

  expect(await readCard(buildPass(style, { primaryFields }))).toMatchObject({
    style,
    title,
    otherFields: [{ label: 'Points', value: '120' }],
  });
});

it.each([
  [{ relevantDate: '2027-01-16T23:30:00-08:00' }],
  [{ relevantDate: '2027-01-16T00:15+1300' }],
  [{ relevantDates: [{ date: '2027-01-16T19:00+01:00' }] }],
  [
    {
      relevantDates: [{ startDate: '2027-01-16T19:00+01:00', endDate: '2027-01-17T02:00+01:00' }],
    },
  ],
  [{ semantics: { eventStartDate: '2027-01-16T19:00:00.000+01:00' } }],
])('has the local day of %j', async (fields) => {
  expect((await readCard(buildPass('eventTicket', {}, fields))).date).toBe('2027-01-16');
});

it.each(['soon', '2027-02-30T10:00Z', 17])('has no day for the date %j', async (relevantDate) => {
  expect((await readCard(buildPass('eventTicket', {}, { relevantDate }))).date).toBeNull();
});

it('has the expiry date and the voided flag', async () => {
  const fields = { expirationDate: '2027-03-31T23:59+02:00', voided: true };

  expect(await readCard(buildPass('coupon', {}, fields))).toMatchObject({
    expiryDate: '2027-03-31',
    isVoided: true,
  });
});

it.each([
  [['#FC0'], { background: '#ffcc00', foreground: '#000000', label: '#000000' }],
  [
    ['rgb(0,0,0)', '#FFFFFF', 'rgba(255, 255, 255, 0.8)'],
    { background: '#000000', foreground: '#ffffff', label: '#cccccc' },
  ],
  [['#fff', '#333', '#eee'], { background: '#ffffff', foreground: '#333333', label: '#333333' }],
  [
    ['rgb(255, 204, 0)', 'rgb(255, 255, 255)'],
    { background: '#ffcc00', foreground: '#000000', label: '#000000' },
  ],
  [['papayawhip'], null],
])('derives colors with sufficient contrast from %j', async (colors, expectedColors) => {
  const [backgroundColor, foregroundColor, labelColor] = colors;

  const card = await readCard(
    buildPass('generic', {}, { backgroundColor, foregroundColor, labelColor }),
  );

  expect(card.colors).toEqual(expectedColors);
});
