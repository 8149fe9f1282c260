import type { ColorName } from '../../theme/tokens';
import type { RaceId, RelationState } from '../../world/kingdoms/kingdom';
import type { IconName } from '../common/Icon';

export const RACE_NAMES: Readonly<Record<RaceId, string>> = {
  human: 'Humans',
  orc: 'Orcs',
  elf: 'Elves',
  dwarf: 'Dwarves',
};

interface RelationStyle {
  readonly label: string;
  readonly icon: IconName;
  readonly color: ColorName;
  readonly fill: ColorName;
}

export const RELATION_STYLES: Readonly<Record<RelationState, RelationStyle>> = {
  neutral: { label: 'Neutral', icon: 'minus', color: 'textSecondary', fill: 'surfaceRaised' },
  allied: { label: 'Allied', icon: 'handshake', color: 'success', fill: 'successFill' },
  war: { label: 'At war', icon: 'sword-cross', color: 'danger', fill: 'dangerFill' },
};
