import { resolveApiUrl } from '../../dev/apiConnection';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('uses the server port on the Expo host', () => {
  expect(resolveApiUrl('laptop.example:8081')).toBe('http://laptop.example:4000');
});

it('prefers the configured address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example';
  expect(resolveApiUrl('laptop.example:8081')).toBe('https://api.example');
});
