import { readPassContent } from '@/test/support/readPassContent';
import { buildPass } from '@/test/support/walletFiles';
import { decodeMatrix } from '@/test/support/zxingReader';

async function readFieldValue(field, files, languageTags) {
  const pass = buildPass('generic', { backFields: [field] });
  const { text } = await readPassContent(pass, files, languageTags);
  // `Intl` writes no-break spaces.
  return text.backFields[0].value.replace(/[\u00a0\u202f]/g, ' ');
}

function encodeUtf16(text, isBigEndian = false) {
  const bytes = Buffer.from(text, 'utf16le');
  return new Uint8Array(isBigEndian ? bytes.swap16() : bytes);
}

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

  it('is truncated after 20,000 characters', async () => {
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
    const { text } = await readPassContent(json);

    expect(text.backFields.map(({ value }) => value)).toEqual([expectedValue]);
  });
});

describe('the code', () => {
  async function readCode(fields) {
    return (await readPassContent(buildPass('generic', {}, fields))).code;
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
