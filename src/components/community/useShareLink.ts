import type { CommunityWorld } from '../../api/apiTypes';
import { useServices, useToastStore } from '../../hooks/useAppContext';

/** Returns a function that opens the share sheet with the world's link and code. */
export function useShareLink(): (world: CommunityWorld) => void {
  const { shareSheet } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  return ({ title, code, shareUrl }) =>
    void shareSheet
      .shareText(
        `${shareUrl}\nGet “${title}” in Terraquill with this link, or with the code ${code}.`,
      )
      .catch(() => showToast({ tone: 'danger', text: 'The link was not shared. Try copying it.' }));
}
