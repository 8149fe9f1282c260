import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../api/apiErrors';
import { cacheWorld } from '../api/communityCache';
import { fetchWorld } from '../api/communityQueries';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { RetryBanner } from '../components/common/RetryBanner';
import { screenStyles } from '../components/common/screenStyles';
import { StackScreen } from '../components/common/StackScreen';
import { TextField } from '../components/common/TextField';
import { CODE_NOT_FOUND } from '../components/community/communityLabels';
import { useDownloadWorld } from '../components/community/useDownloadWorld';
import { MapFan } from '../components/worlds/MapFan';
import { useServices } from '../hooks/useAppContext';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme/tokens';
import { playHaptic } from '../utils/haptics';

/** Enough for a whole shared message with its link. */
const MAXIMUM_INPUT_LENGTH = 300;

export function EnterCodeScreen({ navigation }: RootScreenProps<'EnterCode'>): ReactElement {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const downloadWorld = useDownloadWorld();
  const [text, setText] = useState('');
  const download = useMutation({
    async mutationFn(code: string) {
      const world = await fetchWorld(apiClient, { code });
      cacheWorld(queryClient, world);
      return { worldId: world.id, downloadedProjectId: await downloadWorld(world) };
    },
    onError: () => playHaptic('refusal'),
  });
  const isNotFound = hasErrorCode(download.error, 'not_found');
  const code = text.trim();

  function changeText(newText: string): void {
    setText(newText.slice(0, MAXIMUM_INPUT_LENGTH));
    if (download.isError) {
      download.reset();
    }
  }

  function submitCode(): void {
    if (code !== '' && !download.isPending) {
      download.mutate(code, {
        onSuccess: (params) => navigation.replace('CommunityWorld', params),
      });
    }
  }

  const footer = (
    <Button
      label="Download world"
      icon="tray-arrow-down"
      disabled={code === ''}
      isBusy={download.isPending}
      onPress={submitCode}
    />
  );

  return (
    <StackScreen title="Enter code" footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenStyles.content}>
        <AppText color="textSecondary">
          Type a world’s six letters, or paste its link. You get your own copy to edit and install.
        </AppText>
        <TextField
          label="Code"
          variant="number"
          placeholder="ABCDEF"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitCode}
          errorMessage={isNotFound ? CODE_NOT_FOUND.title : undefined}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="go"
          trailingControl={
            <IconButton
              label="Paste"
              icon="content-paste"
              onPress={() => void getStringAsync().then(changeText, () => playHaptic('refusal'))}
            />
          }
        />
        {isNotFound ? (
          <AppText color="textSecondary">{CODE_NOT_FOUND.message}</AppText>
        ) : (
          <RetryBanner error={download.error} onRetry={submitCode} />
        )}
        <View style={styles.illustration}>
          <MapFan />
        </View>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginTop: spacing.xxl },
});
