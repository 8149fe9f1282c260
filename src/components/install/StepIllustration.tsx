import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import type { StepIllustrationId } from '../../world/saveFormat/installSteps';
import { Icon } from '../common/Icon';
import { ILLUSTRATION_SIZE, STEP_ILLUSTRATIONS, type Box } from './stepIllustrations';

function getBoxStyle({ bounds: [left, top, width, height], fill, stroke, radius }: Box): ViewStyle {
  return {
    left,
    top,
    width,
    height,
    backgroundColor: colors[fill],
    borderRadius: radius,
    ...(stroke && { borderWidth: 1, borderColor: colors[stroke] }),
  };
}

export function StepIllustration({ id }: { id: StepIllustrationId }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      {STEP_ILLUSTRATIONS[id].map((shape, index) =>
        'icon' in shape ? (
          <View key={index} style={[styles.shape, { left: shape.left, top: shape.top }]}>
            <Icon name={shape.icon} color={shape.color} size={shape.size} />
          </View>
        ) : (
          <View key={index} style={[styles.shape, getBoxStyle(shape)]} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...ILLUSTRATION_SIZE, borderRadius: radii.badge, backgroundColor: colors.surfaceRaised },
  shape: { position: 'absolute' },
});
