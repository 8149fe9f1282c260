import type { ReactElement } from 'react';
import { LAYOUT_IDS, SLIDER_IDS, type GenParams } from '../../world/generation/genParams';
import { LAYOUTS } from '../../world/generation/layouts';
import { ChipGroup } from '../common/ChipGroup';
import { SegmentedControl } from '../common/SegmentedControl';
import { SIZE_OPTIONS } from '../map/sizeOptions';
import { SettingSliders } from './SettingSliders';
import { ThemeChips } from './ThemeChips';

const LAYOUT_OPTIONS = LAYOUT_IDS.map((value) => ({ value, label: LAYOUTS[value].name }));

interface GeneratorSettingsProps {
  params: GenParams;
  onChange: (changedParams: Partial<GenParams>) => void;
}

export function GeneratorSettings({ params, onChange }: GeneratorSettingsProps): ReactElement {
  return (
    <>
      <ChipGroup
        label="Layout"
        options={LAYOUT_OPTIONS}
        value={params.layout}
        onChange={(layout) => onChange({ layout })}
      />
      <ThemeChips value={params.theme} onChange={(theme) => onChange({ theme })} />
      <SettingSliders
        ids={SLIDER_IDS}
        values={params}
        onChange={(id, value) => onChange({ [id]: value })}
      />
      <SegmentedControl
        label="World size"
        options={SIZE_OPTIONS}
        value={params.size}
        onChange={(size) => onChange({ size })}
      />
    </>
  );
}
