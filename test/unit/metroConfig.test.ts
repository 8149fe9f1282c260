jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({}) }));

function loadReleaseConfig(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.isolateModules(() => jest.requireActual('../../metro.config'));
}

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

it.each(['http://api.example', 'api.example', 'https://'])(
  'refuses to bundle a release for %s',
  (apiUrl) => {
    expect(() => loadReleaseConfig(apiUrl)).toThrow(`must be an https:// URL in a release`);
  },
);

it.each(['https://api.example', ''])('bundles a release for "%s"', (apiUrl) => {
  expect(() => loadReleaseConfig(apiUrl)).not.toThrow();
});
