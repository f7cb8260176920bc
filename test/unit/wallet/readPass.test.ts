import { readPass } from '@/lib/features/wallet/readPass';
import { openWalletArchive } from '@/lib/features/wallet/walletArchive';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { BOARDING_PASS, buildPass, createPkpass, FLIGHT_MESSAGE } from '@/test/support/walletFiles';
import { decodeMatrix } from '@/test/support/zxingReader';

async function readContent(pass, files = {}, languageTags = ['en-GB']) {
  const services = await createFakeServices();
  services.locale.listLanguageTags.mockReturnValue(languageTags);
  const { uri } = services.createIncomingFile('ticket.pkpass', createPkpass(pass, files));
  const reader = await services.fileStore.openIncoming(uri);
  const archive = await openWalletArchive({ reader, checksum: services.checksum });
  return readPass(services, await archive.openPass(0)).finally(reader.close);
}

async function readCard(pass) {
  return (await readContent(pass)).pass;
}

async function readFieldValue(field, files, languageTags) {
  const pass = buildPass('generic', { backFields: [field] });
  const { text } = await readContent(pass, files, languageTags);
  // `Intl` writes no-break spaces.
  return text.backFields[0].value.replace(/[\u00a0\u202f]/g, ' ');
}

function buildJourney(structure, fields = {}) {
  return buildPass('boardingPass', { transitType: 'PKTransitTypeAir', ...structure }, fields);
}

function encodeUtf16(text, isBigEndian = false) {
  const bytes = Buffer.from(text, 'utf16le');
  return new Uint8Array(isBigEndian ? bytes.swap16() : bytes);
}

describe('the card', () => {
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

  it('calls a departure by its label, although its key says boarding', async () => {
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

  it('leads with the departure if boarding is on the day before', async () => {
    const auxiliaryFields = [
      { key: 'boarding', value: '23:40' },
      { key: 'departure', value: '00:25' },
    ];

    expect((await readCard(buildJourney({ auxiliaryFields }))).time).toBe('00:25');
  });

  it('names the zone of a time in UTC if the pass names no place', async () => {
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

  it('names an event by its large field', async () => {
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
  ])('keeps the large field of a %s as a field, under the title "%s"', async (style, title) => {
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

  it('has the expiry and the void mark', async () => {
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
  ])('makes readable colors of %j', async (colors, expectedColors) => {
    const [backgroundColor, foregroundColor, labelColor] = colors;

    const card = await readCard(
      buildPass('generic', {}, { backgroundColor, foregroundColor, labelColor }),
    );

    expect(card.colors).toEqual(expectedColors);
  });
});

describe('a field', () => {
  const dateStyle = 'PKDateStyleMedium';
  const timeStyle = 'PKDateStyleShort';

  it.each([
    [{ value: '2027-01-16T19:30+09:00', dateStyle }, 'Jan 16, 2027'],
    [{ value: '2027-01-16T19:30+09:00', dateStyle: 'PKDateStyleNone', timeStyle }, '7:30 PM'],
    [
      { value: '2027-01-16T23:30Z', dateStyle, timeStyle, ignoresTimeZone: true },
      'Jan 16, 2027, 11:30 PM',
    ],
    [{ value: 'On the day', dateStyle }, 'On the day'],
    [{ value: 21.5, currencyCode: 'EUR' }, '€21.50'],
    [{ value: 0.25, numberStyle: 'PKNumberStylePercent' }, '25%'],
    [{ value: 12500, numberStyle: 'PKNumberStyleDecimal' }, '12,500'],
    [{ value: 40123456 }, '40123456'],
    [{ value: 'One\r\nTwo\0' }, 'One\nTwo'],
    [
      { value: 'Terms', attributedValue: "<a href='https://a.example/?b=1&amp;c=2'>Terms</a>" },
      'Terms https://a.example/?b=1&c=2',
    ],
  ])('shows %j as %j', async (field, expectedValue) => {
    expect(await readFieldValue(field)).toBe(expectedValue);
  });

  it('is cut off after 20,000 characters', async () => {
    expect(await readFieldValue({ value: 'a'.repeat(500_000) })).toBe(`${'a'.repeat(19_999)}…`);
  });
});

describe('pass.strings', () => {
  const strings =
    '/* "k" = "no"; */\n// "k" = "no";\n"k" = "Tür \\"A\\"\\n\\U00e9 https://a.example";';

  it.each([
    ['UTF-8', Buffer.from(strings)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${strings}`)],
    ['UTF-16LE', encodeUtf16(`\ufeff${strings}`)],
    ['UTF-16BE', encodeUtf16(`\ufeff${strings}`, true)],
    ['UTF-16LE without a byte order mark', encodeUtf16(strings)],
    ['Latin-1', Buffer.from(strings, 'latin1')],
  ])('is read in %s, with escapes and comments', async (_name, bytes) => {
    const value = await readFieldValue({ value: 'k' }, { 'en.lproj/pass.strings': bytes });

    expect(value).toBe('Tür "A"\né https://a.example');
  });

  it('can have unquoted keys and lack semicolons', async () => {
    const files = { 'en.lproj/pass.strings': 'first = "One"\nsecond = "Two"' };

    expect(await readFieldValue({ value: 'second' }, files)).toBe('Two');
  });

  it.each([
    [['de-AT'], 'de'],
    [['sv-SE', 'de-DE'], 'de'],
    [['sv-SE'], 'en'],
    [['pt-BR'], 'pt_BR'],
    [['pt-PT'], 'pt'],
    [['zh-TW'], 'zh-Hant'],
    [['zh-Hans-HK'], 'zh-Hans'],
  ])('is chosen for the languages %j from %s.lproj', async (languageTags, expectedName) => {
    const names = ['de', 'en', 'pt_BR', 'pt', 'zh-Hans', 'zh-Hant'];
    const files = Object.fromEntries(
      names.map((name) => [`${name}.lproj/pass.strings`, `"k" = "${name}";`]),
    );

    expect(await readFieldValue({ value: 'k' }, files, languageTags)).toBe(expectedName);
  });

  it('is taken from the only language of the pass', async () => {
    const files = { 'fr.lproj/pass.strings': '"k" = "Porte";' };

    expect(await readFieldValue({ value: 'k' }, files)).toBe('Porte');
  });
});

describe('pass.json', () => {
  const wrapFields = (fields) => `{"generic": {"backFields": [${fields}]}}`;

  it.each([
    ['a byte order mark', `\ufeff${wrapFields('{"value": "Zoë"}')}`, 'Zoë'],
    ['UTF-16', encodeUtf16(`\ufeff${wrapFields('{"value": "Zoë"}')}`), 'Zoë'],
    ['stray commas', wrapFields(',{"value": "a,]",},,'), 'a,]'],
    ['comments', wrapFields('/* " */ {"value": "https://a.example"} // }\n'), 'https://a.example'],
    ['a missing value', wrapFields('{"label": , "value": "a"}'), 'a'],
    ['a raw line break', wrapFields('{"value": "a\nb"}'), 'a\nb'],
    ['an unknown escape', wrapFields(String.raw`{"value": "it\'s \\"}`), "it's \\"],
    ['a number of 19 digits', wrapFields('{"value": 6011000990139424567}'), '6011000990139424567'],
    ['nulls', wrapFields('null, {"key": null, "label": {}, "value": "a"}'), 'a'],
    ['padding', `${wrapFields('{"value": "a"}')}\0\0`, 'a'],
  ])('is read despite %s', async (_name, json, expectedValue) => {
    const { text } = await readContent(json);

    expect(text.backFields.map(({ value }) => value)).toEqual([expectedValue]);
  });
});

describe('the code', () => {
  async function readCode(fields) {
    return (await readContent(buildPass('generic', {}, fields))).code;
  }

  it.each([
    ['QR', 'iso-8859-1', 'Zoë', '5a6feb'],
    ['QR', 'UTF-8', 'Zoë', '5a6fc3ab'],
    ['QR', 'Shift_JIS', '東京', '938c8b9e'],
    ['QR', 'windows-1252', '€5', '8035'],
    ['QR', 'utf-16be', 'é', '00e9'],
    ['QR', 'iso-8859-1', '東', 'e69db1'],
    ['Aztec', 'iso-8859-1', '#UT\0\x80\x9f\xff^', '23555400809fff5e'],
    ['PDF417', 'utf-8', ' é\n', '20c3a90a'],
    ['Code128', 'iso-8859-1', '0042', '30303432'],
  ])('in %s and %s has the exact bytes of %j', async (name, messageEncoding, message, hex) => {
    const barcode = { format: `PKBarcodeFormat${name}`, message, messageEncoding };

    const code = await readCode({ barcode });

    expect(await decodeMatrix(code.matrix)).toMatchObject({
      format: name.toLowerCase(),
      payloadBase64: Buffer.from(hex, 'hex').toString('base64'),
      hasEci: false,
    });
  });

  it.each([
    ['EAN13', '400638133393', 'ean13', '4006381333931'],
    ['Code39', 'AB-12', 'code39', 'AB-12'],
    ['Codabar', '212340', 'codabar', 'A212340A'],
    ['I2of5', '12345678', 'itf', '12345678'],
  ])('is drawn in %s', async (name, message, format, value) => {
    const code = await readCode({ barcodes: [{ format: `PKBarcodeFormat${name}`, message }] });

    expect(await decodeMatrix(code.matrix)).toMatchObject({ format, value });
  });

  it('is the first of `barcodes` that can be drawn, before the older `barcode`', async () => {
    const code = await readCode({
      barcode: { format: 'PKBarcodeFormatQR', message: 'old' },
      barcodes: [
        { format: 'PKBarcodeFormatHologram', message: 'unknown' },
        { format: 'PKBarcodeFormatAztec', message: 'new' },
      ],
    });

    expect(code).toMatchObject({ format: 'aztec', value: 'new' });
  });

  it('is absent if its message is empty', async () => {
    expect(await readCode({ barcode: { format: 'PKBarcodeFormatQR', message: '' } })).toBeNull();
  });
});
