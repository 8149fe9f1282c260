import type { ReactElement } from 'react';
import {
  DEFAULT_PLACEMENT,
  MAXIMUM_SCALE_PERCENTAGE,
  MINIMUM_SCALE_PERCENTAGE,
  type PhotoSettings,
} from '../../world/photo/photoSettings';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SIZE_OPTIONS } from '../map/sizeOptions';
import { SliderRow } from './SliderRow';

const FRAMING_OPTIONS = [
  { value: 'fit', label: 'Fit' },
  { value: 'crop', label: 'Crop' },
] as const;

interface FramingControlsProps {
  settings: PhotoSettings;
  isNewWorld: boolean;
  onChange: (changes: Partial<PhotoSettings>) => void;
}

export function FramingControls({
  settings: { size, placement },
  isNewWorld,
  onChange,
}: FramingControlsProps): ReactElement {
  return (
    <Section title={isNewWorld ? 'Size and frame' : 'Position'}>
      {isNewWorld && (
        <SegmentedControl
          label="World size"
          options={SIZE_OPTIONS}
          value={size}
          onChange={(nextSize) => onChange({ size: nextSize })}
        />
      )}
      <SegmentedControl
        label="Framing"
        options={FRAMING_OPTIONS}
        value={placement.framing}
        onChange={(framing) => onChange({ placement: { ...DEFAULT_PLACEMENT, framing } })}
      />
      <SliderRow
        label="Zoom"
        value={Math.round(placement.scalePercentage)}
        minimum={MINIMUM_SCALE_PERCENTAGE}
        maximum={MAXIMUM_SCALE_PERCENTAGE}
        onChange={(scalePercentage) => onChange({ placement: { ...placement, scalePercentage } })}
      />
      <AppText variant="caption" color="textSecondary">
        Pinch and drag the picture to place it.
        {isNewWorld && ' Zoom out to put ocean around it.'}
      </AppText>
    </Section>
  );
}
