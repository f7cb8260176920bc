import { describeCode } from '@/lib/features/codes/describeCode';
import { getCodeLabel } from '@/lib/i18n/codes';

const REFERENCE_TIME = Date.UTC(2027, 0, 10);
const FIRST_LEG = 'X7K2QP LISAMSNW 0482 073Y014A0042 100';

function createCode(value) {
  const payloadBase64 = Buffer.from(value, 'latin1').toString('base64');
  return { format: 'qr', value, payloadBase64, symbologyIdentifier: null };
}

function createBoardingPass({ name = 'RIVERA/ALEX MR', legs = [FIRST_LEG] } = {}) {
  return createCode(`M${legs.length}${name.padEnd(20)}E${legs.join('')}`);
}

describe('a boarding pass', () => {
  it('has its passenger, route, flight, date and seat', () => {
    expect(describeCode(createBoardingPass(), REFERENCE_TIME)).toEqual({
      kind: 'boardingPass',
      passenger: 'Alex Rivera',
      legs: [
        {
          origin: 'LIS',
          destination: 'AMS',
          flight: 'NW 482',
          date: Date.UTC(2027, 2, 14),
          seat: '14A',
          bookingReference: 'X7K2QP',
        },
      ],
    });
  });

  it('takes its date from the next year when that is nearer, leap day included', () => {
    const { legs } = describeCode(createBoardingPass(), Date.UTC(2027, 11, 20));

    expect(legs[0].date).toBe(Date.UTC(2028, 2, 13));
  });

  it('takes its year from the issue date when it has one', () => {
    const legWithIssueDate = FIRST_LEG.replace(/00$/, '0B>5070WW4070');

    const { legs } = describeCode(createBoardingPass({ legs: [legWithIssueDate] }), REFERENCE_TIME);

    expect(legs[0].date).toBe(Date.UTC(2024, 2, 13));
  });

  it.each([
    ['a day after it, in a leap year', '114', '4115', Date.UTC(2024, 3, 23)],
    ['a week after it, in the year before a leap year', '114', '3121', Date.UTC(2023, 3, 24)],
    ['in the January after it', '365', '5001', Date.UTC(2024, 11, 30)],
    ['in the January after day 366', '366', '5002', Date.UTC(2024, 11, 31)],
    ['on day 366', '366', '4366', Date.UTC(2024, 11, 31)],
    ['in the December before a leap year', '061', '3360', Date.UTC(2024, 2, 1)],
    ['on the first day of a leap year', '061', '4001', Date.UTC(2024, 2, 1)],
  ])('has the date of its flight when issued %s', (_description, day, issueDate, expectedDate) => {
    const leg = FIRST_LEG.replace('073Y', `${day}Y`).replace(/00$/, `0B>5070WW${issueDate}`);

    const { legs } = describeCode(createBoardingPass({ legs: [leg] }), REFERENCE_TIME);

    expect(legs[0].date).toBe(expectedDate);
  });

  it('dates day 366 as the last day of a leap year without an issue date', () => {
    const pass = createBoardingPass({ legs: [FIRST_LEG.replace('073Y', '366Y')] });

    expect(describeCode(pass, REFERENCE_TIME).legs[0].date).toBe(Date.UTC(2028, 11, 31));
  });

  it('reads a second leg after the conditional fields of the first', () => {
    const firstLeg = FIRST_LEG.replace(/00$/, '0B>5070WW4070');
    const pass = createBoardingPass({ legs: [firstLeg, FIRST_LEG.replace('073Y', '074Y')] });

    expect(describeCode(pass, REFERENCE_TIME).legs[1].date).toBe(Date.UTC(2024, 2, 14));
  });

  it('has no date or seat where those fields are blank', () => {
    const pass = createBoardingPass({ legs: [FIRST_LEG.replace('073Y014A', '   Y    ')] });

    expect(describeCode(pass, REFERENCE_TIME).legs[0]).toMatchObject({ date: null, seat: null });
  });

  it('is labelled with its passenger first, which distinguishes the passes of one flight', () => {
    const label = getCodeLabel(createBoardingPass({ name: 'RIVERA/SAM' }), REFERENCE_TIME);

    expect(label).toMatch(/^Sam Rivera · 14A · LIS → AMS · NW 482 · .*14/);
  });

  it('is labelled with every airport of a connecting journey', () => {
    const pass = createBoardingPass({ legs: [FIRST_LEG, FIRST_LEG.replace('LISAMS', 'AMSOSL')] });

    expect(getCodeLabel(pass)).toContain('LIS → AMS → OSL');
  });
});

describe('a Wi-Fi code', () => {
  const code = createCode(String.raw`WIFI:T:WPA;P:se\;S:cret;S:Café\: Guests;;`);

  it('has its network name and password, unescaped', () => {
    expect(describeCode(code)).toEqual({
      kind: 'wifi',
      networkName: 'Café: Guests',
      password: 'se;S:cret',
    });
  });

  it('is labelled without its password', () => {
    expect(getCodeLabel(code)).toBe('Wi-Fi · Café: Guests');
  });
});

it('shows the real host of a link with user information', () => {
  expect(getCodeLabel(createCode('https://bank.example@other.example'))).toBe('other.example');
});

it.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'intent://scan/#Intent;end',
  'TEL:+15550100',
  'mailto:alex@example.com',
])('describes %s as an unsupported link', (value) => {
  expect(describeCode(createCode(value)).kind).toBe('unsupportedLink');
});

it('labels a payload with NUL as binary data', () => {
  expect(getCodeLabel(createCode('#UT01\0x\xda'))).toBe('Binary data · 8 bytes');
});

it.each([
  ['a truncated boarding pass', 'M1RIVERA/ALEX         EX7K2QP LIS'],
  ['prose that starts like a boarding pass', `M1 motorway ${'is closed today '.repeat(5)}`],
  ['a Wi-Fi code without a network name', 'WIFI:T:WPA;;'],
  ['a contact card', 'BEGIN:VCARD\r\nFN:Alex\r\nEND:VCARD'],
  ['GS1 data', '0109504000059101\x1d10123'],
])('describes %s as text', (_description, value) => {
  expect(describeCode(createCode(value)).kind).toBe('text');
});

it('labels long text with one shortened line', () => {
  expect(getCodeLabel(createCode(`Gate\n${'9'.repeat(100)}`))).toBe(`Gate ${'9'.repeat(54)}…`);
});
