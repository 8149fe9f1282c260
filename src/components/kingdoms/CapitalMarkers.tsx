import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { decodeBanner, getGameKingdomBanner } from '../../world/kingdoms/banner';
import { getCapital, type KingdomWorld } from '../../world/kingdoms/kingdomWorld';
import type { Viewport } from '../map/viewport';
import { CapitalMarker } from './CapitalMarker';

interface CapitalMarkersProps {
  project: Pick<KingdomWorld, 'kingdoms' | 'playedWorld'>;
  viewport: SharedValue<Viewport>;
}

/** Fills its parent with the banners of all capitals, the game's included. It takes no touches. */
export function CapitalMarkers({ project, viewport }: CapitalMarkersProps): ReactElement {
  const gameMarkers = (project.playedWorld?.kingdoms ?? []).flatMap((kingdom, index) =>
    kingdom.capital
      ? {
          key: `game-${index}`,
          name: kingdom.name,
          cell: kingdom.capital,
          design: getGameKingdomBanner(kingdom),
        }
      : [],
  );
  const ownMarkers = (project.kingdoms ?? []).map((kingdom) => ({
    key: kingdom.id,
    name: kingdom.name,
    cell: getCapital(kingdom),
    design: decodeBanner(kingdom.bannerId),
  }));
  const markers = [...gameMarkers, ...ownMarkers].sort((a, b) => a.cell.y - b.cell.y);
  return (
    <View style={styles.overlay}>
      {markers.map(({ key, name, ...marker }) => (
        <CapitalMarker key={key} label={`Capital of ${name}`} viewport={viewport} {...marker} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
