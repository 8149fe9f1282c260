import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { formatCount } from '../../utils/formatting';
import { findPresetMod } from '../../world/mods/presetMods';
import type { RuleMod } from '../../world/mods/ruleMod';
import { AppText } from '../common/AppText';
import { Checkbox } from '../common/Checkbox';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { getModSymbol } from './modSymbols';
import { SymbolLabel } from './SymbolLabel';

export function describeMod(mod: RuleMod): string {
  const lawCount = formatCount(Object.keys(mod.laws).length, 'law');
  return findPresetMod(mod.id)?.description ?? `Your mod · ${lawCount}`;
}

interface ModRowProps {
  mod: RuleMod;
  /** The mod's index in the world's stack, or -1 when it is off. */
  stackIndex: number;
  isOverridden: boolean;
  onToggle: (isEnabled: boolean) => void;
  onOpen: () => void;
}

export function ModRow({
  mod,
  stackIndex,
  isOverridden,
  onToggle,
  onOpen,
}: ModRowProps): ReactElement {
  const isEnabled = stackIndex >= 0;
  const caption = describeMod(mod);
  return (
    <View style={styles.row}>
      <Touchable
        label={`About ${mod.name}`}
        accessibilityHint={caption}
        onPress={onOpen}
        style={styles.details}
      >
        <SymbolLabel symbol={getModSymbol(mod.id)} title={mod.name} caption={caption} />
        {isOverridden && <Icon name="alert-outline" color="accent" size={16} />}
        {isEnabled && (
          <AppText variant="label" color="textSecondary">
            #{stackIndex + 1}
          </AppText>
        )}
      </Touchable>
      <Checkbox
        label={mod.name}
        isChecked={isEnabled}
        onChange={onToggle}
        style={styles.checkbox}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  checkbox: { marginRight: -spacing.sm },
});
