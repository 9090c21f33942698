import { parseServerAddress } from './serverAddress';

test.each([
  [' Shop.Example.com/ ', 'https://shop.example.com'],
  ['http://192.168.1.5:8080', 'http://192.168.1.5:8080'],
  ['https://example.com/sizerun/', 'https://example.com/sizerun'],
  ['ftp://example.com', null],
  ['my shop', null],
  ['', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseServerAddress(text)).toBe(expected);
});

test('refuses HTTP in a release build', () => {
  expect(parseServerAddress('http://example.com', { isHttpsRequired: true })).toBeNull();
});
