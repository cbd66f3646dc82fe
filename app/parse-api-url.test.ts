import { parseApiUrl } from './parse-api-url';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([undefined, '', 'api.example.com'])('names the setting when it is %j', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
});
