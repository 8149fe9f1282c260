import { useNavigation } from '@react-navigation/native';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, TouchableOpacity, useWindowDimensions, View } from 'react-native';
import { Menu, MenuOption, MenuOptions, MenuTrigger, renderers } from 'react-native-popup-menu';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootNavigation } from '../../navigation/routes';
import { colors, opacities, radii, sizes, spacing, type ColorName } from '../../theme/tokens';
import { playHaptic } from '../../utils/haptics';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

const ACTIONS = {
  rename: { label: 'Rename', icon: 'pencil-outline', color: 'textPrimary' },
  duplicate: { label: 'Duplicate', icon: 'content-copy', color: 'textPrimary' },
  delete: { label: 'Delete', icon: 'trash-can-outline', color: 'danger' },
} as const;

const UPLOAD_ROUTES = [
  { route: 'ShareWorld', label: 'Share', icon: 'share-variant-outline', color: 'textPrimary' },
  { route: 'Publish', label: 'Publish', icon: 'earth', color: 'textPrimary' },
] as const;

export type WorldAction = keyof typeof ACTIONS;

interface WorldMenuProps {
  ref: RefObject<Menu | null>;
  worldName: string;
  /** Present for a readable world, which can also be shared and published. */
  projectId?: string;
  actions: readonly WorldAction[];
  onSelect: (action: WorldAction) => void;
}

function renderOption(
  { label, icon, color }: { label: string; icon: IconName; color: ColorName },
  onSelect: () => void,
): ReactElement {
  return (
    <MenuOption
      key={label}
      accessibilityRole="menuitem"
      accessibilityLabel={label}
      onSelect={onSelect}
    >
      <Icon name={icon} color={color} />
      <AppText variant="itemTitle" color={color}>
        {label}
      </AppText>
    </MenuOption>
  );
}

/** The button in a card's corner and the bottom sheet that it, or a long press on the card, opens. */
export function WorldMenu({
  ref,
  worldName,
  projectId,
  actions,
  onSelect,
}: WorldMenuProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, sizes.maximumContentWidth);
  const sheetLayout = {
    width,
    marginLeft: (windowWidth - width) / 2,
    paddingBottom: useSafeAreaInsets().bottom + spacing.sm,
  };
  return (
    <Menu
      ref={ref}
      renderer={renderers.SlideInMenu}
      onOpen={() => playHaptic('selection')}
      style={styles.menu}
    >
      <MenuTrigger
        accessibilityRole="button"
        accessibilityLabel={`Options for ${worldName}`}
        customStyles={triggerStyles}
      >
        <Icon name="dots-horizontal" size={20} />
      </MenuTrigger>
      <MenuOptions optionsContainerStyle={sheetLayout} customStyles={optionStyles}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="stackTitle" numberOfLines={2} style={styles.title}>
            {worldName}
          </AppText>
          <IconButton
            label="Close"
            icon="close"
            color="textSecondary"
            onPress={() => void ref.current?.close()}
          />
        </View>
        {projectId !== undefined &&
          UPLOAD_ROUTES.map(({ route, ...appearance }) =>
            renderOption(appearance, () => navigation.navigate(route, { projectId })),
          )}
        {actions.map((action) => renderOption(ACTIONS[action], () => onSelect(action)))}
      </MenuOptions>
    </Menu>
  );
}

const TRIGGER_SIZE = 28;

const styles = StyleSheet.create({
  menu: { position: 'absolute', top: 0, right: 0 },
  trigger: {
    width: TRIGGER_SIZE,
    height: TRIGGER_SIZE,
    margin: (sizes.touchTarget - TRIGGER_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  options: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: sizes.screenMargin,
  },
  title: { flex: 1 },
  option: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});

const touchableProps = { activeOpacity: opacities.pressed };
const triggerStyles = {
  TriggerTouchableComponent: TouchableOpacity,
  triggerTouchable: touchableProps,
  triggerWrapper: styles.trigger,
};
const optionStyles = {
  OptionTouchableComponent: TouchableOpacity,
  optionTouchable: touchableProps,
  optionsContainer: styles.options,
  optionWrapper: styles.option,
};
