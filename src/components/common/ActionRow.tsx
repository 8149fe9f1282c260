import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchableRow } from './RowList';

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
    <TouchableRow label={title} accessibilityHint={caption} disabled={disabled} onPress={onPress}>
      <Icon name={icon} color="accent" />
      <View style={styles.text}>
        <AppText variant="itemTitle">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
