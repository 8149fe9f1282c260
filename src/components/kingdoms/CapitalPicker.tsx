import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTaskAction } from '../../hooks/useTaskAction';
import { opacities } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import type { Point } from '../../world/geometry';
import type { BannerDesign } from '../../world/kingdoms/banner';
import {
  describeCapitalProblem,
  findCapitalProblem,
  findNearestCapitalSite,
} from '../../world/kingdoms/capitalRules';
import type { KingdomWorld } from '../../world/kingdoms/kingdomWorld';
import { findCapitalSite } from '../../world/kingdoms/placeKingdoms';
import type { TileGrid } from '../../world/tileGrid';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ZoomableMap } from '../map/ZoomableMap';
import { CapitalMarker } from './CapitalMarker';
import { CapitalMarkers } from './CapitalMarkers';

const MARKER_WIDTH = 36;
const NO_ROOM_ADVICE = 'Paint more open, flat land in the editor first.';

interface Refusal {
  readonly reason: string;
  readonly nearestSite?: Point;
}

function findRefusal(world: KingdomWorld, cell: Point): Refusal | undefined {
  const problem = findCapitalProblem(world, cell);
  return (
    problem && {
      reason: describeCapitalProblem(problem),
      nearestSite: findNearestCapitalSite(world, cell),
    }
  );
}

interface CapitalPickerProps {
  grid: TileGrid;
  /** Has only the other kingdoms. */
  world: KingdomWorld;
  design: BannerDesign;
  capital?: Point;
  errorMessage?: string;
  onChange: (capital: Point) => void;
}

/** A map and a status line. `onChange` gets only positions where the town fits. */
export function CapitalPicker({
  grid,
  world,
  design,
  capital,
  errorMessage,
  onChange,
}: CapitalPickerProps): ReactElement {
  const [refusal, setRefusal] = useState(() => capital && findRefusal(world, capital));
  const [revealedCell, setRevealedCell] = useState<Point>();
  const { startTask } = useTaskAction();

  function selectCell(cell: Point): void {
    Keyboard.dismiss();
    const nextRefusal = findRefusal(world, cell);
    playHaptic(nextRefusal ? 'refusal' : 'selection');
    setRefusal(nextRefusal);
    setRevealedCell(nextRefusal?.nearestSite);
    if (!nextRefusal) {
      onChange(cell);
    }
  }

  function selectSuggestedSite(site: Point | undefined): void {
    if (site) {
      selectCell(site);
      // A new object, so that the map pans again if the user has moved it since the offer.
      setRevealedCell({ ...site });
    } else {
      playHaptic('refusal');
      setRefusal({ reason: 'There is no room for a town' });
    }
  }

  function renderStatus(): ReactElement {
    if (refusal) {
      const { reason, nearestSite } = refusal;
      return (
        <Banner
          tone="danger"
          title={reason}
          text={nearestSite ? 'The faded banner is the nearest spot that works.' : NO_ROOM_ADVICE}
          action={
            nearestSite && { label: 'Use it', onPress: () => selectSuggestedSite(nearestSite) }
          }
        />
      );
    }
    if (capital) {
      return <Banner tone="success" text="Capital placed. Tap the map to move it." />;
    }
    return (
      <Banner
        tone={errorMessage === undefined ? 'info' : 'danger'}
        text={errorMessage ?? 'Tap to place the capital.'}
        action={{
          label: 'Pick a spot',
          onPress: () => startTask(findCapitalSite(world), selectSuggestedSite),
        }}
      />
    );
  }

  return (
    <>
      <Card style={styles.map}>
        <ZoomableMap
          label="Capital map"
          grid={grid}
          onTapCell={selectCell}
          revealedCell={revealedCell}
          renderOverlay={(viewport) => {
            const markerProps = { design, viewport, width: MARKER_WIDTH };
            return (
              <>
                <CapitalMarkers project={world} viewport={viewport} />
                {refusal?.nearestSite && (
                  <CapitalMarker
                    {...markerProps}
                    label="Nearest spot that works"
                    cell={refusal.nearestSite}
                    opacity={opacities.pressed}
                  />
                )}
                {capital && (
                  <CapitalMarker {...markerProps} label="Chosen capital" cell={capital} />
                )}
              </>
            );
          }}
        />
      </Card>
      {renderStatus()}
    </>
  );
}

// With the keyboard open the map has no height, and a border would remain as a line.
const styles = StyleSheet.create({ map: { flex: 1, borderWidth: 0 } });
