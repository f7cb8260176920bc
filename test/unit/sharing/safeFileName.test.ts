import fc from 'fast-check';

import { createFileNamer, getSafeFileName } from '@/lib/features/sharing/safeFileName';

it.each([
  ['Lease 2027', 'Lease 2027.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['Scan 10/01/2027 9:41', 'Scan 10 01 2027 9 41.pdf'],
  ['50% off #1?', '50 off 1.pdf'],
  ['.hidden.', 'hidden.pdf'],
  ['..', 'Document.pdf'],
  ['CON', 'CON_.pdf'],
  ['invoice\u202efdp.exe', 'invoice fdp.exe.pdf'],
  ['Łódź 🧾 עברית', 'Łódź 🧾 עברית.pdf'],
])('names the file of %j %j', (title, expectedName) => {
  expect(getSafeFileName(title, 'pdf')).toBe(expectedName);
});

it('shortens 80 emoji to complete code points within the file system limit', () => {
  expect(getSafeFileName('🧾'.repeat(80), 'pdf')).toBe(`${'🧾'.repeat(50)}.pdf`);
});

it('returns one visible path segment for any title', () => {
  const character = fc.oneof(fc.constantFrom(...'./\\: ', '\ud800'), fc.string({ unit: 'binary' }));
  const title = fc.array(character).map((characters) => characters.join(''));

  fc.assert(
    fc.property(title, (value) => {
      const name = decodeURIComponent(encodeURIComponent(getSafeFileName(value)));
      expect(name).toMatch(/^[^./\\:][^/\\:]*$/);
    }),
    { seed: 1 },
  );
});

it.each([
  [
    ['Lease', 'LEASE', 'lease'],
    ['Lease.pdf', 'LEASE (2).pdf', 'lease (3).pdf'],
  ],
  [
    ['A (2)', 'A', 'A', 'a (3)'],
    ['A (2).pdf', 'A.pdf', 'A (3).pdf', 'a (3) (2).pdf'],
  ],
  [
    ['May/June', 'May:June'],
    ['May June.pdf', 'May June (2).pdf'],
  ],
  [
    ['Straße', 'STRASSE'],
    ['Straße.pdf', 'STRASSE (2).pdf'],
  ],
])('gives the titles %j distinct names', (titles, expectedNames) => {
  const getFileName = createFileNamer('pdf');

  expect(titles.map((title) => getFileName(title))).toEqual(expectedNames);
});
