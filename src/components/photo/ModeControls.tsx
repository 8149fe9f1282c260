import type { ReactElement } from 'react';
import {
  MAXIMUM_SEA_LEVEL,
  type PhotoMode,
  type PhotoSettings,
} from '../../world/photo/photoSettings';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { Toggle } from '../common/Toggle';
import { ColorKeyList } from './ColorKeyList';
import { SliderRow } from './SliderRow';

const MODE_OPTIONS = [
  { value: 'nearest-biome', label: 'Nearest biome' },
  { value: 'height-map', label: 'Height map' },
  { value: 'color-key', label: 'Colour key' },
] as const;
const MODE_CAPTIONS: Record<PhotoMode, string> = {
  'nearest-biome': 'For photos: each colour gets the closest tile.',
  'height-map': 'Dark becomes deep sea and bright becomes mountains.',
  'color-key': 'For flags, logos and maps: tap a colour to set its tile.',
};

interface ModeControlsProps {
  settings: PhotoSettings;
  onChange: (changes: Partial<PhotoSettings>) => void;
}

function HeightMapControls({ settings, onChange }: ModeControlsProps): ReactElement {
  return (
    <>
      <SliderRow
        label="Sea level"
        value={settings.seaLevel}
        minimum={0}
        maximum={MAXIMUM_SEA_LEVEL}
        onChange={(seaLevel) => onChange({ seaLevel })}
      />
      <Toggle
        title="Invert"
        caption="Bright is low and dark is high"
        isOn={settings.isInverted}
        onChange={(isInverted) => onChange({ isInverted })}
      />
      <Toggle
        title="Stretch contrast"
        caption="Gives a dull picture every height"
        isOn={settings.isContrastStretched}
        onChange={(isContrastStretched) => onChange({ isContrastStretched })}
      />
      <Toggle
        title="Grow grass"
        caption="Covers the bare soil"
        isOn={settings.hasGrass}
        onChange={(hasGrass) => onChange({ hasGrass })}
      />
    </>
  );
}

export function ModeControls({ settings, onChange }: ModeControlsProps): ReactElement {
  const { mode } = settings;
  return (
    <Section title="Mode">
      <SegmentedControl
        label="Mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={(nextMode) => onChange({ mode: nextMode })}
      />
      <AppText variant="caption" color="textSecondary">
        {MODE_CAPTIONS[mode]}
      </AppText>
      {mode === 'nearest-biome' && (
        <Toggle
          title="Lava, explosives and goo"
          caption="Brighter reds and yellows, but deadly"
          isOn={settings.hasHazardTiles}
          onChange={(hasHazardTiles) => onChange({ hasHazardTiles })}
        />
      )}
      {mode === 'height-map' && <HeightMapControls settings={settings} onChange={onChange} />}
      {mode === 'color-key' && (
        <ColorKeyList
          colorKey={settings.colorKey}
          onChange={(colorKey) => onChange({ colorKey })}
        />
      )}
    </Section>
  );
}
