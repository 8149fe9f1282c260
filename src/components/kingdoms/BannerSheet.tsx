import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import {
  BANNER_COLORS,
  decodeBanner,
  encodeBanner,
  type BannerDesign,
} from '../../world/kingdoms/banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { BANNER_COLOR_NAMES, BANNER_EMBLEMS, BANNER_SHAPES } from './bannerArt';
import { KingdomBanner } from './KingdomBanner';
import { KingdomRow } from './KingdomRow';
import { OptionGrid } from './OptionGrid';

const ART_GRIDS = [
  { title: 'Emblem', field: 'iconId', items: BANNER_EMBLEMS },
  { title: 'Shape', field: 'backgroundId', items: BANNER_SHAPES },
] as const;

interface BannerSheetProps {
  kingdomName: string;
  bannerId: number;
  onChange: (bannerId: number) => void;
  onClose: () => void;
}

export function BannerSheet({
  kingdomName,
  bannerId,
  onChange,
  onClose,
}: BannerSheetProps): ReactElement {
  const design = decodeBanner(bannerId);
  const changeDesign = (changes: Partial<BannerDesign>): void =>
    onChange(encodeBanner({ ...design, ...changes }));
  return (
    <Sheet
      title="Banner"
      isVisible
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
      header={
        <KingdomRow
          design={design}
          title={kingdomName}
          caption="The game keeps the colour and uses its own art."
        />
      }
    >
      <OptionGrid
        title="Colour"
        optionLabels={BANNER_COLOR_NAMES}
        columnCount={6}
        selectedIndex={design.colorId}
        onSelect={(colorId) => changeDesign({ colorId })}
        renderOption={(colorId) => (
          <View style={[styles.swatch, { backgroundColor: BANNER_COLORS[colorId] }]} />
        )}
      />
      {ART_GRIDS.map(({ title, field, items }) => (
        <OptionGrid
          key={field}
          title={title}
          optionLabels={items.map(({ name }) => name)}
          columnCount={4}
          selectedIndex={design[field]}
          onSelect={(index) => changeDesign({ [field]: index })}
          renderOption={(index) => <KingdomBanner design={{ ...design, [field]: index }} />}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatch: { alignSelf: 'stretch', height: spacing.xxl, borderRadius: radii.badge },
});
