import { isPassing } from '@/bench/corpus/report';
import { findColumnFault, measureWordRecall } from '@/bench/corpus/textMetrics';

const TWO_COLUMN_TEXT = 'left one\nleft two\nright three\nright four';

function createCheck(passCount: number, missCount: number) {
  const outcomes = [...Array(passCount).fill(null), ...Array(missCount).fill('missed')];
  return { label: 'codes', outcomes, minPassRatio: 72 / 75 };
}

it('passes a check that is exactly at its threshold', () => {
  expect(isPassing(createCheck(72, 3))).toBe(true);
});

it('fails a check that is one case below its threshold', () => {
  expect(isPassing(createCheck(71, 4))).toBe(false);
});

it('requires a repeated word once for each occurrence', () => {
  expect(measureWordRecall('total tax total cash', 'TOTAL tax cash')).toBe(0.75);
});

it('accepts columns that follow each other', () => {
  expect(findColumnFault(TWO_COLUMN_TEXT, TWO_COLUMN_TEXT)).toBeNull();
});

it('reports interleaved columns', () => {
  const interleavedText = 'left one right three\nleft two right four';

  expect(findColumnFault(TWO_COLUMN_TEXT, interleavedText)).toMatch(
    /followed by the expected line/,
  );
});
