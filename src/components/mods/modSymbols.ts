import type { AgeId } from '../../world/mods/ages';
import type { PresetModId } from '../../world/mods/presetMods';
import type { IconName } from '../common/Icon';

export interface SymbolStyle {
  readonly icon: IconName;
  readonly color: 'accent' | 'info' | 'success' | 'danger';
}

export const AGE_SYMBOLS: Record<AgeId, SymbolStyle> = {
  age_hope: { icon: 'sprout', color: 'success' },
  age_sun: { icon: 'white-balance-sunny', color: 'accent' },
  age_dark: { icon: 'bat', color: 'info' },
  age_tears: { icon: 'weather-pouring', color: 'info' },
  age_moon: { icon: 'moon-waning-crescent', color: 'info' },
  age_chaos: { icon: 'sword-cross', color: 'danger' },
  age_wonders: { icon: 'creation', color: 'accent' },
  age_ice: { icon: 'snowflake', color: 'info' },
  age_ash: { icon: 'weather-fog', color: 'danger' },
  age_despair: { icon: 'skull-outline', color: 'danger' },
  age_unknown: { icon: 'dice-5-outline', color: 'accent' },
};

const PRESET_SYMBOLS = new Map(
  Object.entries<SymbolStyle>({
    'peaceful-kingdoms': { icon: 'peace', color: 'success' },
    'total-chaos': { icon: 'weather-tornado', color: 'danger' },
    'eternal-winter': { icon: 'snowflake', color: 'info' },
    'lava-world': { icon: 'fire', color: 'danger' },
    'wild-nature': { icon: 'forest', color: 'success' },
    'weird-science': { icon: 'flask-outline', color: 'info' },
    'immortal-civs': { icon: 'infinity', color: 'accent' },
    'plant-pranks': { icon: 'sprout-outline', color: 'success' },
    'tiny-towns': { icon: 'home-group', color: 'accent' },
    'tumor-outbreak': { icon: 'virus-outline', color: 'danger' },
  } satisfies Record<PresetModId, SymbolStyle>),
);

export function getModSymbol(modId: string): SymbolStyle {
  return PRESET_SYMBOLS.get(modId) ?? { icon: 'pencil-outline', color: 'accent' };
}
