import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { RuleMod } from '../../world/mods/ruleMod';
import { listSetSwitches } from '../../world/mods/ruleSwitches';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RowList } from '../common/RowList';
import { SWITCH_STATES } from './SwitchRow';

interface LawValueListProps {
  laws: RuleMod['laws'];
  /** Returns a highlighted line to show under a switch's explanation. */
  getNote: (switchId: string) => string | undefined;
}

export function LawValueList({ laws, getNote }: LawValueListProps): ReactElement {
  return (
    <RowList>
      {listSetSwitches(laws).map(({ id, name, explanation }) => {
        const { label, icon, color } = SWITCH_STATES[laws[id] ? 'on' : 'off'];
        const note = getNote(id);
        return (
          <View key={id} accessible style={styles.row}>
            <View style={styles.text}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="textSecondary">
                {explanation}
              </AppText>
              {note !== undefined && (
                <AppText variant="caption" color="accent">
                  {note}
                </AppText>
              )}
            </View>
            <Icon name={icon} color={color} size={18} />
            <AppText variant="bodyStrong" color={color}>
              {label}
            </AppText>
          </View>
        );
      })}
    </RowList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, marginRight: spacing.sm },
});
