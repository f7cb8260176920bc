import { readDocumentCodes } from '@/lib/features/passes/documentCodes';
import { createBoardingCode, layOutPage } from '@/test/support/passPages';
import { seedDocument } from '@/test/support/seedDocument';
import { createTestDependencies } from '@/test/support/testDependencies';

const RETURN_LEG = { from: 'AMS', to: 'LIS', number: '0483', date: '2027-01-18' };

async function readLabels(...pages) {
  const dependencies = await createTestDependencies();
  const { document } = await seedDocument(dependencies, { pages });
  const { rankedCodes } = await readDocumentCodes(dependencies.database, document.id);
  return rankedCodes.flatMap(({ passes }) => passes.map(({ gate, time }) => [gate, time]));
}

function readPageLabels(rows, codes = [createBoardingCode()]) {
  return readLabels({ ...layOutPage(...rows), codes });
}

function createBounds(x, y) {
  return { x, y, width: 0.1, height: 0.08 };
}

describe('one pass on a page', () => {
  it.each([
    ['under their labels', ['FLIGHT   GATE   SEAT   BOARDS', 'NW 482   B12    14A    09:25']],
    ['beside their labels', ['Departure   09:55', 'Boarding    09:25', 'Gate        B12']],
    ['after a colon', ['Gate: B12', 'Boarding time: 09:25']],
    ['on one line', ['Boarding starts at 09:25 from gate B12']],
    ['in rows that OCR joined', ['FLIGHT GATE SEAT BOARDS', 'NW482 B12 14A 09:25']],
    ['in German', ['Flugsteig   Einsteigezeit   Abflug', 'B 12        09.25 Uhr       09.55 Uhr']],
    [
      'in Spanish',
      [
        'Puerta de embarque   Hora de embarque   Salida',
        'B12                  09:25              09:55',
      ],
    ],
    [
      'in French',
      ['Porte   Heure d’embarquement   Départ', 'B12     09h25                  09h55'],
    ],
    ['in two languages', ['Puerta / Gate   Embarque / Boarding', 'B12             09:25']],
    ['without a colon in the time', ['GATE   BOARDING', 'B-12   0925']],
    ['beside "gate closes"', ['GATE   GATE CLOSES   BOARDING', 'B12    09:40         09:25']],
    ['in Italian', ['Uscita   Imbarco   Chiusura gate', 'B12      09:25     09:40']],
    ['in a joined row with unknown labels', ['CABIN GATE BOARDS', 'ECON  B12  09:25']],
    ['beside the gate of a lounge', ['Gate B12', 'Boarding 09:25', '', 'Lounge near Gate A13']],
    ['on the pass and its stub', ['Gate B12         Gate B12', 'Boarding 09:25']],
  ])('reads the gate and the time %s', async (_name, rows) => {
    expect(await readPageLabels(rows)).toEqual([['B12', '09:25']]);
  });

  it('reads a gate that is a number before the next label', async () => {
    expect(await readPageLabels(['Gate 7 Boarding 09:25'])).toEqual([['7', '09:25']]);
  });

  it.each(['9:25 PM', '9:25p.m.', '925P', '21:25'])('reads the time %s', async (time) => {
    expect(await readPageLabels(['BOARDING', time])).toEqual([[null, '21:25']]);
  });

  it.each([
    ['the time at which the gate closes', ['Gate closes 09:40']],
    ['the end of boarding', ['Boarding ends   Fin d’embarquement', '09:40           09:40']],
    ['a departure time', ['BOARDING   DEPARTURE', '--         09:55']],
    ['the title of the pass', ['Boarding pass', '09:55']],
    ['the seat beside an empty gate', ['GATE SEAT', '14A']],
    ['the flight number', ['GATE', '482']],
    ['a duration', ['BE AT THE GATE 30 MINUTES BEFORE DEPARTURE']],
    ['a sentence', ['Lounge guests are asked to use gate 4 instead']],
    ['two gates that differ', ['Gate B12', 'Gate C3']],
    ['the next row of a list', ['Departure gate', 'Zone 3']],
    ['a count under an empty gate', ['Gate', '2 pieces of hand baggage']],
    ['a date beside an empty gate', ['Gate:      12 January 2027']],
    ['a date under an empty gate', ['GATE', '12 JAN 2027']],
    ['the gate of a shop', ['Duty Free Shop, Gate 22']],
    ['the gate of a lounge', ['Lounge at Gate A13']],
    ['the entrance of the terminal', ['Entry gate 4']],
    ['the gate of arrival', ['ARRIVAL GATE', '        B4']],
    ['a terminal that shares its label with the gate', ['Terminal / Gate: 2 / F32']],
    ['the latest time to board', ['Latest boarding', '       09:40']],
    ['the end of boarding in other words', ['El embarque finaliza', '   09:40']],
    ['a value far below', ['GATE', '', '', '', '7']],
  ])('omits %s', async (_name, rows) => {
    expect(await readPageLabels(rows)).toEqual([[null, null]]);
  });
});

describe('a flight just after midnight', () => {
  it('has its departure time, because boarding is on the day before', async () => {
    const labels = await readPageLabels(['BOARDING   DEPARTURE', '23:40      00:25']);

    expect(labels).toEqual([[null, '00:25']]);
  });
});

describe('two passes on a page', () => {
  const createCodes = (firstBounds, secondBounds) => [
    createBoardingCode({ bounds: firstBounds }),
    createBoardingCode({ legs: [RETURN_LEG], bounds: secondBounds }),
  ];

  it('assigns each its own labels, even those nearer to the other code', async () => {
    const rows = ['GATE   BOARDS', 'B12    09:25', '', '', '', '', 'GATE   BOARDS', 'D7     17:10'];

    const labels = await readPageLabels(
      rows,
      createCodes(createBounds(0, 0.08), createBounds(0, 0.4)),
    );

    expect(labels).toEqual([
      ['B12', '09:25'],
      ['D7', '17:10'],
    ]);
  });

  it('separates passes that are side by side', async () => {
    const rows = ['Gate B12          Gate D7'];

    const labels = await readPageLabels(
      rows,
      createCodes(createBounds(0, 0.1), createBounds(0.2, 0.09)),
    );

    expect(labels).toEqual([
      ['B12', null],
      ['D7', null],
    ]);
  });

  it('omits a gate that can belong to either flight', async () => {
    const labels = await readPageLabels(
      ['Gate B12'],
      createCodes(createBounds(0, 0.1), createBounds(0, 0.5)),
    );

    expect(labels.flat()).toEqual([null, null, null, null]);
  });

  it('assigns the one gate to both passengers of a flight', async () => {
    const familyCodes = [createBoardingCode(), createBoardingCode({ name: 'RIVERA/SAM' })];

    const labels = await readPageLabels(['Gate B12'], familyCodes);

    expect(labels.map(([gate]) => gate)).toEqual(['B12', 'B12']);
  });
});

describe('a code with two legs', () => {
  const codes = [createBoardingCode({ legs: [{}, RETURN_LEG] })];

  it('assigns the labels only to the leg that the page names', async () => {
    const labels = await readPageLabels(['NW0483', 'Gate D7'], codes);

    expect(labels.map(([gate]) => gate)).toEqual([null, 'D7']);
  });

  it('lists each leg once if each has a page with the code', async () => {
    const labels = await readLabels(
      { ...layOutPage('NW 482', 'Gate B12'), codes },
      { ...layOutPage('NW 483', 'Gate D7'), codes },
    );

    expect(labels.map(([gate]) => gate)).toEqual(['B12', 'D7']);
  });
});
