import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import type { RuleSwitch } from '../../world/mods/ruleSwitches';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Option } from '../common/Touchable';

export const SWITCH_STATES = {
  unset: {
    value: undefined,
    label: 'No change',
    icon: 'minus',
    color: 'textPrimary',
    fill: 'surfaceRaised',
  },
  on: { value: true, label: 'On', icon: 'check', color: 'success', fill: 'successFill' },
  off: { value: false, label: 'Off', icon: 'close', color: 'danger', fill: 'dangerFill' },
} as const;

export interface SwitchRowProps {
  ruleSwitch: RuleSwitch;
  /** Undefined while the mod leaves the switch alone. */
  isOn: boolean | undefined;
  onChange: (switchId: string, isOn: boolean | undefined) => void;
}

export const SwitchRow = memo(function SwitchRow({
  ruleSwitch,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  const { id, name, explanation, isOnByDefault } = ruleSwitch;
  return (
    <View style={styles.row}>
      <View accessible>
        <View style={styles.header}>
          <AppText variant="itemTitle" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="label" color="textSecondary">
            Usually {isOnByDefault ? 'on' : 'off'}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {explanation}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={name} style={styles.options}>
        {Object.values(SWITCH_STATES).map(({ value, label, icon, color, fill }) => {
          const isSelected = value === isOn;
          const textColor = isSelected ? color : 'textSecondary';
          return (
            <Option
              key={label}
              label={`${name}: ${label}`}
              isSelected={isSelected}
              onSelect={() => onChange(id, value)}
              style={[
                styles.option,
                isSelected && {
                  backgroundColor: colors[fill],
                  borderColor: colors[value === undefined ? 'textSecondary' : color],
                },
              ]}
            >
              <Icon name={icon} color={textColor} size={18} />
              <AppText variant={isSelected ? 'bodyStrong' : 'body'} color={textColor}>
                {label}
              </AppText>
            </Option>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
});
