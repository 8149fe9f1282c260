import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ApiSchemas } from '../../api/apiTypes';
import { invalidateAfterBlockChange } from '../../api/queryClient';
import { useServices, useToastStore } from '../../hooks/useAppContext';
import { describeRequestError } from '../../store/requestMessages';
import { colors, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function BlockedCreatorRow({
  creator: { id, creatorName },
}: {
  creator: ApiSchemas['BlockedCreator'];
}): ReactElement {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToastStore((state) => state.showToast);
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      apiClient.callSignedIn((client) =>
        client.DELETE('/blocks/{id}', { params: { path: { id } } }),
      ),
    onSuccess() {
      showToast({ tone: 'success', text: `${creatorName} is unblocked` });
      return invalidateAfterBlockChange(queryClient);
    },
    onError: (error) => showToast({ tone: 'danger', text: describeRequestError(error) }),
  });

  return (
    <View style={styles.row}>
      <Icon name="account-cancel-outline" color="textSecondary" />
      <AppText variant="itemTitle" style={styles.name}>
        {creatorName}
      </AppText>
      <Touchable
        label={`Unblock ${creatorName}`}
        disabled={isPending}
        onPress={() => mutate()}
        style={styles.button}
      >
        {isPending ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <AppText variant="bodyStrong" color="accent">
            Unblock
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
