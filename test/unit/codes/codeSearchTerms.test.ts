import { listCodeSearchTerms } from '@/lib/features/codes/codeSearchTerms';
import { BOARDING_PASS } from '@/test/support/boardingPass';

it('lists the parsed fields of a boarding pass', () => {
  const terms = listCodeSearchTerms({ format: 'aztec', value: BOARDING_PASS });

  expect(terms).toEqual([
    BOARDING_PASS,
    'Alex Rivera',
    'LIS',
    'AMS',
    'NW 482',
    'NW482',
    '14A',
    'X7K2QP',
  ]);
});

it('lists the terms of a later leg', () => {
  const value = `${BOARDING_PASS.replace('M1', 'M2')}ZZ9TOP AMSOSLU2 8571 074Y027F0007 100`;

  const terms = listCodeSearchTerms({ format: 'aztec', value });

  expect(terms.slice(-5)).toEqual(['OSL', 'U2 8571', 'U28571', '27F', 'ZZ9TOP']);
});

it('lists the digits of a retail code as they are printed, with its add-on', () => {
  const code = { format: 'ean8', value: '96385074', payloadBase64: btoa('9638507412') };

  expect(listCodeSearchTerms(code)).toEqual(['96385074', '9638 5074 12']);
});

it('lists the value and the data characters of Full ASCII Code 39', () => {
  const code = { format: 'code39', value: 'Gates', payloadBase64: btoa('G+A+T+E+S') };

  expect(listCodeSearchTerms(code)).toEqual(['Gates', 'G+A+T+E+S']);
});
