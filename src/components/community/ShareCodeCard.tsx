import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CommunityWorld } from '../../api/apiTypes';
import { useToastStore } from '../../hooks/useAppContext';
import { spacing, textStyles } from '../../theme/tokens';
import { addPathBreakPoints } from '../../utils/formatting';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RowList } from '../common/RowList';

export function ShareCodeCard({ world }: { world: CommunityWorld }): ReactElement {
  const showToast = useToastStore((state) => state.showToast);

  async function copyText(noun: string, text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(
      isCopied
        ? { tone: 'success', text: `${noun} copied` }
        : { tone: 'danger', text: `${noun} not copied. Try again.` },
    );
  }

  return (
    <RowList>
      <View style={styles.row}>
        <AppText
          testID="share-code"
          aria-label={`Code ${world.code.split('').join(' ')}`}
          variant="number"
          color="accent"
          style={[styles.text, styles.code]}
        >
          {world.code}
        </AppText>
        <IconButton
          label="Copy code"
          icon="content-copy"
          onPress={() => void copyText('Code', world.code)}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="code" color="textSecondary" style={styles.text}>
          {addPathBreakPoints(world.shareUrl)}
        </AppText>
        <IconButton
          label="Copy link"
          icon="link-variant"
          onPress={() => void copyText('Link', world.shareUrl)}
        />
      </View>
    </RowList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', margin: -spacing.sm, marginLeft: 0 },
  text: { flex: 1, minWidth: 0 },
  code: {
    fontSize: textStyles.screenTitle.fontSize,
    lineHeight: textStyles.screenTitle.lineHeight,
    letterSpacing: spacing.sm,
  },
});
