// Bounds the table of the longest common subsequence. A longer difference is one hunk.
const MAX_TABLE_SIZE = 10_000;

interface Keyed {
  key: string;
}

/** One pair of equal words of the two sequences, or all the words between two such pairs. */
export interface Hunk<First, Second> {
  isEqual: boolean;
  firstWords: First[];
  secondWords: Second[];
}

/**
 * Lists the index pairs of a longest common subsequence of `first` and `second`. An empty `key`
 * never matches.
 */
function listCommonIndexes(first: readonly Keyed[], second: readonly Keyed[]): [number, number][] {
  if (first.length * second.length > MAX_TABLE_SIZE) return [];
  const rowLength = second.length + 1;
  const lengths = new Uint16Array((first.length + 1) * rowLength);
  const getLength = (row: number, column: number): number => lengths[row * rowLength + column] ?? 0;
  const isMatch = (row: number, column: number): boolean =>
    first[row]?.key !== '' && first[row]?.key === second[column]?.key;

  for (let row = first.length - 1; row >= 0; row--) {
    for (let column = second.length - 1; column >= 0; column--) {
      lengths[row * rowLength + column] = isMatch(row, column)
        ? getLength(row + 1, column + 1) + 1
        : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }

  const pairs: [number, number][] = [];
  let row = 0;
  let column = 0;
  while (row < first.length && column < second.length) {
    if (isMatch(row, column)) {
      pairs.push([row, column]);
      row++;
      column++;
    } else if (getLength(row + 1, column) >= getLength(row, column + 1)) {
      row++;
    } else {
      column++;
    }
  }
  return pairs;
}

/** Aligns `first` and `second` by `key`. The hunks contain every word once, in order. */
export function diffWords<First extends Keyed, Second extends Keyed>(
  first: readonly First[],
  second: readonly Second[],
): Hunk<First, Second>[] {
  const hunks: Hunk<First, Second>[] = [];
  let firstStart = 0;
  let secondStart = 0;

  function addHunk(isEqual: boolean, firstEnd: number, secondEnd: number): void {
    if (firstEnd === firstStart && secondEnd === secondStart) return;
    const firstWords = first.slice(firstStart, firstEnd);
    hunks.push({ isEqual, firstWords, secondWords: second.slice(secondStart, secondEnd) });
    firstStart = firstEnd;
    secondStart = secondEnd;
  }

  for (const [firstIndex, secondIndex] of listCommonIndexes(first, second)) {
    addHunk(false, firstIndex, secondIndex);
    addHunk(true, firstIndex + 1, secondIndex + 1);
  }
  addHunk(false, first.length, second.length);
  return hunks;
}
