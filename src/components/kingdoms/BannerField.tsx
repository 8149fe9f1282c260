import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { decodeBanner } from '../../world/kingdoms/banner';
import { TouchableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { BANNER_COLOR_NAMES, BANNER_EMBLEMS, BANNER_SHAPES } from './bannerArt';
import { BannerSheet } from './BannerSheet';
import { KingdomRow } from './KingdomRow';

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
    .join(' · ');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <TouchableCard label={`Banner, ${description}`} onPress={openPicker} style={styles.card}>
        <KingdomRow
          design={design}
          title="Banner"
          caption={description}
          accessory={<Icon name="chevron-right" color="textSecondary" />}
        />
      </TouchableCard>
      {isOpen && <BannerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
