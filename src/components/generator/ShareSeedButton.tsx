import type { ReactElement } from 'react';
import { useServices, useToastStore } from '../../hooks/useAppContext';
import type { GenParams } from '../../world/generation/genParams';
import { formatSeedLink } from '../../world/generation/seedLink';
import { IconButton } from '../common/IconButton';

interface ShareSeedButtonProps {
  /** Absent while the typed seed is invalid. */
  seed?: string;
  params: GenParams;
}

export function ShareSeedButton({ seed, params }: ShareSeedButtonProps): ReactElement {
  const { shareSheet } = useServices();
  const showToast = useToastStore((state) => state.showToast);

  function shareLink(link: string): void {
    shareSheet
      .shareText(`Open this link in Terraquill, or paste it as the seed, to get my world:\n${link}`)
      .catch(() => showToast({ tone: 'danger', text: 'The seed was not shared. Try again.' }));
  }

  return (
    <IconButton
      label="Share seed"
      icon="share-variant-outline"
      disabled={seed === undefined}
      onPress={() => seed && shareLink(formatSeedLink(seed, params))}
    />
  );
}
