import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionRowProps {
  title: string;
  caption?: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A row of a `RowList` that leads somewhere. */
export function ActionRow({
  title,
  caption,
  icon,
  disabled,
  onPress,
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      label={title}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} color="accent" />
      <View style={styles.text}>
        <AppText variant="itemTitle">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin extends the target over the list's row padding.
  row: {
    minHeight: sizes.button,
    margin: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
