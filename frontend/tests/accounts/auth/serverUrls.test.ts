import { parseServerUrl } from '@/utils/domain/serverUrls';

it.each([
  [' Nipo.Example.org ', 'https://nipo.example.org'],
  ['HTTPS://nipo.example.org:443/', 'https://nipo.example.org'],
  ['example.org:8443/Nipo/join#K7M4XR', 'https://example.org:8443/Nipo'],
  ['https://example.org/join?fbclid=1#K7M4XR', 'https://example.org'],
  ['http://localhost:8000', 'http://localhost:8000'],
])('reads %s as %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

it.each([
  '',
  'Collège Baobab',
  'awa@example.org',
  'ftp://example.org',
  'https://n\u0456po.example.org',
  'example.org/?a',
  'example.org\\@other.example',
  'example.org/../other',
  'nipo.example.org.........other.example',
  'nipo.example.org.',
  `${'nipo.example.org.'.repeat(20)}other.example`,
])('rejects %j', (text) => {
  expect(parseServerUrl(text)).toBeUndefined();
});
