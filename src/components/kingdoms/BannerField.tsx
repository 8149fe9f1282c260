import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { decodeBanner } from '../../world/kingdoms/banner';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { BANNER_COLOR_NAMES, BANNER_EMBLEMS, BANNER_SHAPES } from './bannerArt';
import { BannerSheet } from './BannerSheet';
import { KingdomBanner } from './KingdomBanner';

interface BannerFieldProps {
  kingdomName: string;
  bannerId: number;
  onChange: (bannerId: number) => void;
}

/** Shows the banner and opens its picker. */
export function BannerField(props: BannerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const design = decodeBanner(props.bannerId);
  const description = [
    BANNER_COLOR_NAMES.at(design.colorId),
    BANNER_EMBLEMS[design.iconId].name,
    BANNER_SHAPES[design.backgroundId].name,
  ]
    .filter(Boolean)
    .join(', ');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <TouchableCard label={`Banner, ${description}`} onPress={openPicker} style={styles.card}>
        <KingdomBanner design={design} />
        <Icon name="chevron-down" color="textSecondary" size={18} />
      </TouchableCard>
      {isOpen && <BannerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
  },
});
