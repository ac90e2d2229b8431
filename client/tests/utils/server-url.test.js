import { selectServerUrl } from '~/utils/server-url';

test.each([
  ['https://saved.example.com', 'https://default.example.com', 'https://saved.example.com'],
  [null, 'https://default.example.com/', 'https://default.example.com'],
  ['http://192.168.1.20:8000', 'https://default.example.com', 'https://default.example.com'],
  [null, 'http://localhost:8000', null],
  [null, undefined, null],
])('a release with saved address %s and default %s uses %s', (savedUrl, defaultUrl, expectedUrl) => {
  expect(selectServerUrl(savedUrl, { defaultUrl, isCleartextAllowed: false })).toBe(expectedUrl);
});

test('uses a cleartext address when the entry point allows it', () => {
  expect(selectServerUrl('http://192.168.1.20', { isCleartextAllowed: true })).toBe('http://192.168.1.20');
});
