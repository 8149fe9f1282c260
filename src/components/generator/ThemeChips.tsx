import type { ReactElement } from 'react';
import { THEME_IDS, type ThemeId } from '../../world/generation/genParams';
import { THEMES } from '../../world/generation/themes';
import { ChipGroup } from '../common/ChipGroup';

const THEME_OPTIONS = THEME_IDS.map((value) => ({
  value,
  label: THEMES[value].name,
  swatchColor: THEMES[value].swatchColor,
}));

interface ThemeChipsProps {
  value: ThemeId;
  onChange: (theme: ThemeId) => void;
}

export function ThemeChips({ value, onChange }: ThemeChipsProps): ReactElement {
  return <ChipGroup label="Theme" options={THEME_OPTIONS} value={value} onChange={onChange} />;
}
