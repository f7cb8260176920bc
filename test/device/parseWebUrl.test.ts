// This runs under the iOS and Android presets, whose global URL is the one that Expo gives Hermes.
import { parseWebUrl } from '@/lib/features/links/parseWebUrl';

it("runs with Expo's URL, which leaves a Unicode host unencoded", () => {
  expect(new URL('https://münchen.example').host).toBe('münchen.example');
});

it.each([
  ['HTTPS://EXAMPLE.COM/A', 'https://example.com/A'],
  [' http://example.com/a?b=c#d\r\n', 'http://example.com/a?b=c#d'],
  ['https://bank.example\\@other.example', 'https://bank.example/@other.example'],
  ['https://MÜNCHEN.example/ü', 'https://xn--mnchen-3ya.example/%C3%BC'],
  ['https://\u0430pple.example', 'https://xn--pple-43d.example/'],
  ['http://[::1]:8080/', 'http://[::1]:8080/'],
])('normalizes %j', (value, expectedUrl) => {
  expect(parseWebUrl(value)).toBe(expectedUrl);
});

it.each([
  'javascript:alert(1)//https://example.com',
  'file:///etc/hosts',
  'intent://example.com#Intent;scheme=https;end',
  'tel:+15550100',
  'mailto:alex@example.com',
  'https:example.com',
  'https://',
  'https://two words',
  'https://example.com\nSecond line',
  'example.com',
])('returns null for %j', (value) => {
  expect(parseWebUrl(value)).toBeNull();
});
