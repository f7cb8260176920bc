import { SAMPLE_CODE } from './phoneMessages';
import { createCode, getTime, LINK_CODE, OUTWARD_PASS, RETURN_PASS } from './samplePasses';

/** Declares the tests of a code's caption. `showItem` sends an item and returns what is shown. */
export function describeCodeScreenScenarios(showItem) {
  it('has its position, passenger, seat, gate and time', async () => {
    const { screens } = await showItem({ codes: [LINK_CODE, createCode(OUTWARD_PASS)] });

    expect(screens[1]).toEqual({
      title: '2 of 2',
      caption: {
        title: 'Alex Rivera · 14A',
        detail: 'Gate B12 · 09:25',
        singleLine: 'Alex · 14A · B12 · 09:25',
      },
    });
  });

  it('shows the next leg of a code that has two, with its route', async () => {
    const codes = [createCode(OUTWARD_PASS, RETURN_PASS)];

    const { screens } = await showItem({ codes }, getTime('2027-01-12', 8));

    expect(screens[0].caption.detail).toBe('AMS → LIS');
  });

  it('shortens a long name, so that the seat stays in view', async () => {
    const codes = [createCode({ ...OUTWARD_PASS, passenger: 'Maximiliana Oyelaran-Whitfield' })];

    expect((await showItem({ codes })).screenNames).toEqual(['Maximiliana · 14A']);
  });

  it.each([
    ['Midsummer Jazz on the Harbour Steps', 'Midsummer Jazz … · B4'],
    ['東京交響楽団ニューイヤー公演', '東京交響楽団ニ… · B4'],
  ])('shortens the title %s, so that the seat stays in view', async (title, expectedName) => {
    const codes = [createCode({ title, seat: 'B4' })];

    expect((await showItem({ codes })).screenNames).toEqual([expectedName]);
  });

  it('has the gate and time before the route, which can be cut off', async () => {
    const { screens } = await showItem({ codes: [createCode(OUTWARD_PASS, RETURN_PASS)] });

    expect(screens[0].caption.detail).toBe('Gate B12 · 09:25 · LIS → AMS');
  });

  it('has the route once if the pass names no passenger', async () => {
    const { screens } = await showItem({
      codes: [createCode({ ...RETURN_PASS, passenger: null })],
    });

    expect(screens[0].caption).toMatchObject({ title: 'AMS → LIS · 14A', detail: '' });
  });

  it.each([
    ['a barcode', { format: 'ean13', value: '4006381333931' }],
    ['a barcode with letters', { format: 'code128', value: 'LIB 0047-710' }],
    ['a QR code of digits', { value: '6331740012345678' }],
    ["a store's Wallet pass", { value: '88231140', passes: [{ title: 'Club' }] }],
  ])('has the number of a card with %s', async (_name, fields) => {
    const { screens } = await showItem({ codes: [{ ...SAMPLE_CODE, ...fields }] });

    expect(screens[0].caption.detail).toBe(fields.value);
  });

  it.each([
    ['a token', { value: 'TKT-2027-0042' }],
    ['a long barcode', { format: 'code128', value: '1'.repeat(25) }],
    ['a barcode with separators', { format: 'code128', value: '10AB12\u001d21X' }],
  ])('does not take %s for a number', async (_name, fields) => {
    const { screens } = await showItem({ codes: [{ ...SAMPLE_CODE, ...fields }] });

    expect(screens[0].caption.detail).toBe('');
  });

  it.each([
    ['the value', 'TKT-2027-0042', 'TKT-2027-0042', 'Trip'],
    ['the start of the value', 'BEGIN:VCARD\r\nN:Rivera', 'BEGIN:VCARD N:Ri…', 'Trip'],
    ['the size of binary data', '#UT01\u0000', 'Binary data · 6 bytes', 'Trip'],
    ["a link's host", 'https://example.com/a', 'example.com', 'example.com'],
    ["a network's name", 'WIFI:S:Cabin;P:secret;;', 'Wi-Fi · Cabin', 'Wi-Fi · Cabin'],
  ])('has no raw payload if the label is %s', async (_name, value, label, expectedName) => {
    const { screenNames } = await showItem({ codes: [{ ...SAMPLE_CODE, value, label }] });

    expect(screenNames).toEqual([expectedName]);
  });
}
