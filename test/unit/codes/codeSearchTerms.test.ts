import { listCodeSearchTerms } from '@/lib/features/codes/codeSearchTerms';
import { BOARDING_PASS } from '@/test/support/boardingPass';

it('lists what the card of a boarding pass shows, and its booking reference', () => {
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

it('lists the digits of a retail code as they are printed', () => {
  const terms = listCodeSearchTerms({ format: 'ean8', value: '96385074' });

  expect(terms).toEqual(['96385074', '9638 5074']);
});
