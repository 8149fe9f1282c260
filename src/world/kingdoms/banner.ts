import type { GameKingdom } from '../project/playedWorld';
import { splitWords } from '../text';

/** The game's three banner indexes. A kingdom's `bannerId` packs them into one integer. */
export interface BannerDesign {
  readonly colorId: number;
  readonly iconId: number;
  readonly backgroundId: number;
}

/** The cloth colour of each of the game's `color_id` values. */
export const BANNER_COLORS: readonly string[] = [
  '#E6194B #3CB44B #FFE119 #6C89F6 #F58231 #911EB4 #5BE1FF #F032E6 #BFEF45 #FFC0D7 #469990',
  '#DCBEFF #AAFFC3 #CFCF14 #9A6324 #1158BC #FFFFFF #A9A9A9 #353535 #A32525 #F4F6AD #EDA761',
  '#F32D5D #14EE00 #FFE119 #6878ED #D6681B #911EB4 #19BEE2 #F032E6 #BFEF45 #FABED4 #53D0C2',
  '#9C83BA #AAFFC3 #5E7B00 #C2751D #2665BF #FFFFFF #A9A9A9 #333333 #B33030 #DADD72 #FFB1B2',
  '#E6196E #52F600 #EBD377 #586FC9 #F58231 #911EB4 #5EE2FF #F032E6 #96FF67 #FABED4 #1DC7B5',
  '#DCBEFF #AAFFC3 #984100 #9A6324 #2665BF #FFFFFF #505050 #0B220E #CA3C3C #E3E5A1 #FFAD5B',
  '#E6194B #3CB44B #FFE119 #647FE5 #FF6000 #911EB4 #00A9CE #F032E6 #2AFF23 #FABED4 #3DB2A5',
  '#DCBEFF #AAFFC3 #2E8000 #BE625E #2665BF #FFFFFF #595858 #262204 #BC4F4F #FFFAC8 #B5997D',
].flatMap(splitWords);

/** The game's first colours are distinct; the later ones repeat their cloth with other trims. */
export const SELECTABLE_COLOR_COUNT = 18;
export const BANNER_ICON_COUNT = 8;
export const BANNER_BACKGROUND_COUNT = 8;

export function encodeBanner({ colorId, iconId, backgroundId }: BannerDesign): number {
  return colorId + BANNER_COLORS.length * (iconId + BANNER_ICON_COUNT * backgroundId);
}

/** Every non-negative integer gives indexes that are valid in the game. */
export function decodeBanner(bannerId: number): BannerDesign {
  const artIndex = Math.floor(bannerId / BANNER_COLORS.length);
  return {
    colorId: bannerId % BANNER_COLORS.length,
    iconId: artIndex % BANNER_ICON_COUNT,
    backgroundId: Math.floor(artIndex / BANNER_ICON_COUNT) % BANNER_BACKGROUND_COUNT,
  };
}

export function getGameKingdomBanner(kingdom: GameKingdom): BannerDesign {
  const { colorId, bannerIconId, bannerBackgroundId } = kingdom;
  return { colorId, iconId: bannerIconId, backgroundId: bannerBackgroundId };
}
