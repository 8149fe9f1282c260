import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme/tokens';
import type { Point } from '../../../world/geometry';
import { Card } from '../../common/Card';
import { ToolButton } from '../ToolButton';
import type { Display } from '../toolDisplay';

const ANCHORS: readonly (Point & Display)[] = [
  { x: 0, y: 0, label: 'Top left', icon: 'arrow-top-left' },
  { x: 0.5, y: 0, label: 'Top', icon: 'arrow-up' },
  { x: 1, y: 0, label: 'Top right', icon: 'arrow-top-right' },
  { x: 0, y: 0.5, label: 'Left', icon: 'arrow-left' },
  { x: 0.5, y: 0.5, label: 'Centre', icon: 'circle-small' },
  { x: 1, y: 0.5, label: 'Right', icon: 'arrow-right' },
  { x: 0, y: 1, label: 'Bottom left', icon: 'arrow-bottom-left' },
  { x: 0.5, y: 1, label: 'Bottom', icon: 'arrow-down' },
  { x: 1, y: 1, label: 'Bottom right', icon: 'arrow-bottom-right' },
];

interface AnchorPickerProps {
  anchor: Point;
  onChange: (anchor: Point) => void;
}

export function AnchorPicker({ anchor, onChange }: AnchorPickerProps): ReactElement {
  return (
    <Card role="radiogroup" aria-label="Anchor" style={styles.grid}>
      {ANCHORS.map(({ x, y, label, icon }) => (
        <ToolButton
          key={label}
          role="radio"
          label={label}
          caption={null}
          icon={icon}
          isChecked={x === anchor.x && y === anchor.y}
          onPress={() => onChange({ x, y })}
        />
      ))}
    </Card>
  );
}

const PADDING = 3;

const styles = StyleSheet.create({
  // One spare dp keeps rounding from wrapping the third button.
  grid: {
    width: 3 * sizes.touchTarget + 2 * PADDING + 3,
    padding: PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
