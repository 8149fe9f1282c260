import type { ApiClient } from '../api/apiClient';
import type { Ad, AdProvider } from './adProvider';

async function loadChallengeAd(apiClient: ApiClient): Promise<Ad> {
  const { rules } = await apiClient.callPublic((client) => client.GET('/challenge/today'));
  return {
    title: 'Today’s challenge',
    text: rules.map(({ text }) => text).join(' · '),
    target: { kind: 'challenge' },
  };
}

async function loadStaffPickAd(apiClient: ApiClient, pickIndex: number): Promise<Ad | undefined> {
  const { worlds } = await apiClient.callPublic((client) =>
    client.GET('/worlds', { params: { query: { tab: 'staff' } } }),
  );
  if (worlds.length === 0) {
    return undefined;
  }
  const { id, title, creatorName, thumbUrl } = worlds[pickIndex % worlds.length];
  return {
    title,
    text: `Staff pick by ${creatorName}`,
    imageUrl: thumbUrl,
    target: { kind: 'world', worldId: id },
  };
}

/** Alternates between the staff picks and today's challenge. It contacts only the app's server. */
export function createPromotionAdProvider(apiClient: ApiClient): AdProvider {
  let loadCount = 0;
  return {
    async loadAd() {
      const loadIndex = loadCount++;
      const staffPickAd =
        loadIndex % 2 === 0 ? await loadStaffPickAd(apiClient, loadIndex / 2) : undefined;
      return staffPickAd ?? loadChallengeAd(apiClient);
    },
  };
}
