import { getCode39Value } from '@/lib/features/codes/code39';

it.each(['LAB/PC/A17', 'LAB/A17', 'A+B+C', '50%OFF', '$CASH', '+A+B+C+D/1', '+A+B+C+D%'])(
  'returns the data characters %s unchanged',
  (dataCharacters) => {
    expect(getCode39Value(dataCharacters)).toBe(dataCharacters);
  },
);

it.each([
  ['M+E+M+B+E+R 12', 'Member 12'],
  ['+A+L+E+X%V+E+X.+O+R+G', 'alex@ex.org'],
  ['+S+E+A+T/Z /C1%J/O/L%O$I', 'seat: #1?/,_\t'],
])('decodes the Full ASCII %s', (dataCharacters, expectedValue) => {
  expect(getCode39Value(dataCharacters)).toBe(expectedValue);
});
