import { findLinks } from '@/lib/features/links/findLinks';
import { joinWrappedLines } from '@/lib/foundation/text/joinWrappedLines';

it.each([
  ['See https://example.com/checkin.', 'https://example.com/checkin'],
  ['Terms (https://example.com/terms) apply', 'https://example.com/terms'],
  ['Read https://example.com/a_(b), then sign', 'https://example.com/a_(b)'],
  ['VISIT WWW.EXAMPLE.DE TODAY', 'WWW.EXAMPLE.DE'],
  ['Survey at example.com!', 'example.com'],
])('finds the link in "%s" without punctuation', (text, expectedLink) => {
  const links = findLinks(text).map(({ start, end }) => text.slice(start, end));

  expect(links).toEqual([expectedLink]);
});

it('adds https to a link without a scheme', () => {
  expect(findLinks('www.example.com/a')[0].value).toBe('https://www.example.com/a');
});

it.each(['Total 12.99', 'à la fin.de ce mois', 'alex@example.com'])(
  'finds no link in "%s"',
  (text) => expect(findLinks(text)).toEqual([]),
);

describe('a link at the end of a line', () => {
  function findLinksAsShown(text) {
    const shownText = joinWrappedLines(`To change or cancel your booking, see ${text}`);
    return findLinks(shownText).map(({ start, end, value }) => ({
      text: shownText.slice(start, end),
      value,
    }));
  }

  it.each([
    'https://example.com/booking/change-\nor-cancel?ref=77410',
    'https://example.com/booking/change-\nflight',
    'https://example.com/booking/\nmanage/77410',
    'https://example.com/boo\nking/manage?ref=77410',
    'https://example.com/boo\nking/manage/cancel',
    'https://example.com/booking?\nref=77410',
    'https://example.com/booking?ref=\n77410',
    'https://example.com/ter\nms.html',
    'https://example.com/files/\ninvoice.pdf',
    'https://example.com/files/march-\ninvoice.pdf',
    'https://example.com/fi\nles/invoice.pdf',
    'https://example.com\n/booking',
    'https://tickets.example.\ncom/booking',
    'https://\nexample.com/booking',
    'https://example.com/t?key=9f8e7d\n6c5b4a3921',
    'https://example.com/booking/\nmanage/change-or-\ncancel',
    'https://exam\nple.com/booking',
    'https://tickets.example\n.com/booking',
    'https://example.com/terms.\nhtml',
    'https://example.com/booking?\nmanage',
    'https://portal.example.org/claims/2027/docu\nments/upload',
    'https://news.example.org/2027/how-to-cla\nim-a-refund',
    'https://news.example.org/2027/how-to-claim\n-a-refund',
    'https://docs.example.com/document/d/1aB3xYz\nErTy_77uIoP',
  ])('is found complete in %j', (link) => {
    expect(findLinksAsShown(`${link} before you travel.`)).toEqual([
      { text: link, value: link.replaceAll('\n', '') },
    ]);
  });

  it.each([
    ['https://example.com/terms', 'before you travel'],
    ['https://example.com/terms/', 'before you travel'],
    ['https://example.com/terms/', 'e-mail us'],
    ['https://example.com/terms', 'and/or call us'],
    ['https://example.com/terms', '12/03/2026 is the last day'],
    ['https://example.com/terms.', 'Thank you'],
    ['http://intranet', 'Thank you'],
    ['https://example.com/terms', '#4471 is your order'],
    ['https://example.com/?key=YWJjZA==', 'Kind regards'],
    ['https://portal.example.org/claims/2027/documents', 'before you travel'],
    ['https://portal.example.org/claims/2027/documents', 'follow-up questions are welcome'],
    ['https://portal.example.org/claims/2027/documents', '12/03/2026 is the last day'],
    ['https://example.com/terms', 'invoice.pdf is attached'],
    ['https://example.com', 'invoice.pdf'],
    ['http://intranet', 'invoice.pdf'],
    ['https://portal.example.org/claims/2027/documents', 'scan_march.JPG is attached'],
    ['https://example.com', 'index.html is attached'],
    ['https://example.com/terms.html', 'index.html is attached'],
    ['https://example.com.', 'de facto rules apply'],
    ['https://example.com/terms', 'first_name@example.com answers'],
  ])('%s is not joined to "%s"', (link, nextLine) => {
    const [{ text }] = findLinksAsShown(`${link}\n${nextLine}`);

    expect(text).toBe(link.replace(/\.$/, ''));
  });

  it('is joined to a word that is alone on its line, if it is long', () => {
    const [{ value }] = findLinksAsShown('https://portal.example.org/claims/2027/docu\nments');

    expect(value).toBe('https://portal.example.org/claims/2027/documents');
  });

  it('is joined to a plain word if a link annotation has both', () => {
    const [{ value }] = findLinks('See https://example.com/ter\nms today', [
      'https://example.com/terms',
    ]);

    expect(value).toBe('https://example.com/terms');
  });

  it('is not joined to a file name if a link annotation ends with it', () => {
    const [{ value }] = findLinks('https://example.com/a/\nbill.pdf is attached', [
      'https://example.com/a/',
    ]);

    expect(value).toBe('https://example.com/a/');
  });

  it('is not joined to a link on the next line', () => {
    const links = findLinksAsShown('https://example.com/a/\nwww.example.org/b/c/d');

    expect(links.map((link) => link.text)).toEqual([
      'https://example.com/a/',
      'www.example.org/b/c/d',
    ]);
  });
});
