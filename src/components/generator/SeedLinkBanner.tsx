import type { ReactElement } from 'react';
import type { SeedLinkProblem } from '../../world/generation/seedLink';
import { Banner } from '../common/Banner';

const MESSAGES: Record<SeedLinkProblem, { title: string; text: string }> = {
  'unknown-version': {
    title: 'Update Terraquill',
    text: 'That link is from another version of the app. Update, then open it again.',
  },
  malformed: {
    title: 'That link is damaged',
    text: 'Part of it is missing or wrong. Ask for the whole link again.',
  },
};

interface SeedLinkBannerProps {
  problem: SeedLinkProblem;
  onDismiss: () => void;
}

export function SeedLinkBanner({ problem, onDismiss }: SeedLinkBannerProps): ReactElement {
  return (
    <Banner tone="warning" {...MESSAGES[problem]} action={{ label: 'OK', onPress: onDismiss }} />
  );
}
