import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { REAL_MAP_CREDITS } from '../../world/realMaps/credits';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

const SUMMARY = 'Data: NOAA, NASA, Beck et al., Natural Earth';

/** One line that names the sources, and opens their full credits. */
export function RealMapCredits(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Touchable label={SUMMARY} onPress={() => setIsSheetVisible(true)} style={styles.line}>
        <Icon name="information-outline" color="textSecondary" size={16} />
        <AppText variant="caption" color="textSecondary" style={styles.summary}>
          {SUMMARY}
        </AppText>
      </Touchable>
      <Sheet title="Map data" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {REAL_MAP_CREDITS.map((credit) => (
          <AppText key={credit} selectable>
            {credit}
          </AppText>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  summary: { flexShrink: 1 },
});
