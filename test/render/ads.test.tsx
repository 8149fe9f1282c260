import { fireEvent, screen } from '@testing-library/react-native';
import { createBlankAdProvider } from '../../dev/blankAdProvider';
import { createPromotionAdProvider } from '../../src/services/promotionAdProvider';
import { createFakeServices } from '../fakes/fakeServices';
import { createChallengeServer } from './challengeDriver';
import { pressControl, renderApp } from './renderApp';

const STAFF_PICKS = ['Silk Road', 'Dune Sea'].map((title) => ({
  id: title,
  title,
  creatorName: 'Coral',
  thumbUrl: 'https://api.test/thumbnail',
}));

async function toggleAdConsent() {
  await pressControl('button', 'Settings');
  await pressControl('switch', 'Allow ads');
  await pressControl('button', 'Back');
}

function createPromotionServer(worlds: typeof STAFF_PICKS) {
  const server = createChallengeServer();
  server.setRoute('GET /worlds', () => ({ worlds, nextCursor: null }));
  return server;
}

it('asks the provider only between consent and its withdrawal', async () => {
  const adProvider = createBlankAdProvider();
  const loadAd = jest.spyOn(adProvider, 'loadAd');
  await renderApp({ overrideServices: () => ({ adProvider }) });
  expect(loadAd).not.toHaveBeenCalled();

  await toggleAdConsent();
  expect(await screen.findByRole('link', { name: 'Advertisement' })).toBeOnTheScreen();

  await toggleAdConsent();
  expect(screen.queryByText('Ad')).toBeNull();
  // Deleting the account reloads every active query.
  await pressControl('button', 'Settings');
  await pressControl('button', 'Delete my account data');
  await pressControl('button', 'Delete');
  await pressControl('button', 'Back');
  expect(loadAd).toHaveBeenCalledTimes(1);
});

it('promotes the challenge while there is no staff pick, and opens it', async () => {
  await renderApp({
    server: createPromotionServer([]),
    overrideServices: ({ apiClient }) => ({ adProvider: createPromotionAdProvider(apiClient) }),
  });
  await toggleAdConsent();
  fireEvent.press(await screen.findByRole('link', { name: /Today’s challenge\. At least 25%/ }));
  expect(await screen.findByText('Start')).toBeOnTheScreen();
});

it('alternates between each staff pick and the challenge', async () => {
  const server = createPromotionServer(STAFF_PICKS);
  const { services } = createFakeServices(undefined, undefined, undefined, server);
  const provider = createPromotionAdProvider(services.apiClient);
  const ads = [await provider.loadAd(), await provider.loadAd(), await provider.loadAd()];
  expect(ads.map(({ target }) => target)).toEqual([
    { kind: 'world', worldId: 'Silk Road' },
    { kind: 'challenge' },
    { kind: 'world', worldId: 'Dune Sea' },
  ]);
});
