import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import tinycolor from 'tinycolor2';
import { colors } from '../../theme/tokens';
import { BANNER_COLORS, type BannerDesign } from '../../world/kingdoms/banner';
import { Icon } from '../common/Icon';
import { BANNER_EMBLEMS, BANNER_SHAPES, type HemSegment } from './bannerArt';

/** A banner's height as a multiple of its width. */
export const BANNER_ASPECT_RATIO = 4 / 3;
const EMBLEM_SIZE_RATIO = 0.68;
const MINIMUM_EMBLEM_CONTRAST = 2.6;

interface KingdomBannerProps {
  design: BannerDesign;
  /** A multiple of 12 keeps the strips of every hem on whole dp. */
  width?: number;
}

/** A modded save can have indexes beyond the game's, which wrap around. */
function getWrappedItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.abs(index) % items.length];
}

/** Draws a triangle with borders, so that a banner needs no canvas of its own. */
function getSegmentStyle(
  segment: HemSegment,
  width: number,
  height: number,
  color: string,
): ViewStyle {
  if (segment === 'full' || segment === 'empty') {
    return { width, height, backgroundColor: segment === 'full' ? color : colors.transparent };
  }
  return {
    borderTopWidth: height,
    borderTopColor: color,
    borderLeftColor: colors.transparent,
    borderRightColor: colors.transparent,
    [segment === 'left' ? 'borderRightWidth' : 'borderLeftWidth']: width,
  };
}

/** Decorative: the text or control around it names the kingdom. */
export function KingdomBanner({ design, width = 24 }: KingdomBannerProps): ReactElement {
  const clothColor = getWrappedItem(BANNER_COLORS, design.colorId);
  const { hem } = getWrappedItem(BANNER_SHAPES, design.backgroundId);
  const hemHeight = width * (BANNER_ASPECT_RATIO - 1);
  const isClothDark =
    tinycolor.readability(clothColor, colors.textPrimary) >= MINIMUM_EMBLEM_CONTRAST;

  function renderCloth(color: string, style?: ViewStyle): ReactElement {
    return (
      <View style={style}>
        <View style={[styles.body, { width, height: width + 1, backgroundColor: color }]} />
        <View style={styles.hem}>
          {hem.map((segment, index) => (
            <View
              key={index}
              style={getSegmentStyle(segment, width / hem.length, hemHeight, color)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <View aria-hidden>
      {renderCloth(colors.background, styles.shadow)}
      {renderCloth(clothColor)}
      <View style={[styles.emblem, { width, height: width + hemHeight / 3 }]}>
        <Icon
          name={getWrappedItem(BANNER_EMBLEMS, design.iconId).icon}
          color={isClothDark ? 'textPrimary' : 'background'}
          size={Math.round(width * EMBLEM_SIZE_RATIO)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { marginBottom: -1, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  hem: { flexDirection: 'row' },
  shadow: { position: 'absolute', top: 1.5, left: 1.5, opacity: 0.5 },
  emblem: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
