import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { CommunityWorld } from '../../api/apiTypes';
import { removeCachedCreator, removeCachedWorld } from '../../api/communityCache';
import { useServices, useToastStore } from '../../hooks/useAppContext';
import type { RootNavigation, RootStackRoutes } from '../../navigation/routes';
import { Dialog } from '../common/Dialog';
import { RetryBanner } from '../common/RetryBanner';

/** Consecutive screens of these routes all show one creator's content. */
const CREATOR_ROUTES: (keyof RootStackRoutes)[] = ['CommunityWorld', 'SharedWorld', 'Creator'];

interface RemovalDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  successText: string;
  sendRequest: () => Promise<unknown>;
  updateCache: () => Promise<void>;
  /** How many screens show what is removed, and so close afterwards. */
  screenCount: number;
  onClose: () => void;
}

function RemovalDialog(props: RemovalDialogProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToastStore((state) => state.showToast);
  const removal = useMutation({
    mutationFn: props.sendRequest,
    async onSuccess() {
      props.onClose();
      if (navigation.isFocused()) {
        navigation.pop(props.screenCount);
      }
      showToast({ tone: 'success', text: props.successText });
      await props.updateCache();
    },
  });
  return (
    <Dialog
      title={props.title}
      message={props.message}
      confirmButton={{
        label: props.confirmLabel,
        variant: 'danger',
        isBusy: removal.isPending,
        onPress: () => removal.mutate(),
      }}
      onCancel={props.onClose}
    >
      <RetryBanner error={removal.error} />
    </Dialog>
  );
}

interface BlockDialogProps {
  creatorId: string;
  creatorName: string;
  onClose: () => void;
}

export function BlockDialog({ creatorId, creatorName, onClose }: BlockDialogProps): ReactElement {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const routes = [...useNavigation<RootNavigation>().getState().routes].reverse();
  return (
    <RemovalDialog
      title={`Block ${creatorName}?`}
      message="You won’t see their worlds or their scores, and they aren’t told. You can unblock them in Settings."
      confirmLabel="Block"
      successText={`${creatorName} is blocked`}
      sendRequest={() =>
        apiClient.callSignedIn((client) => client.POST('/blocks', { body: { creatorId } }))
      }
      updateCache={() => removeCachedCreator(queryClient, creatorId)}
      screenCount={routes.findIndex(({ name }) => !CREATOR_ROUTES.includes(name))}
      onClose={onClose}
    />
  );
}

const WORLD_REMOVALS = {
  hide: {
    title: 'Hide this world?',
    message: 'It disappears for everyone, with its code and link, until staff restore it.',
    confirmLabel: 'Hide',
    successText: 'World hidden',
  },
  unpublish: {
    title: 'Unpublish this world?',
    message: 'Its code and link stop working, and its likes are lost. The copy in My Worlds stays.',
    confirmLabel: 'Unpublish',
    successText: 'World unpublished',
  },
};

interface WorldRemovalDialogProps {
  action: keyof typeof WORLD_REMOVALS;
  world: CommunityWorld;
  onClose: () => void;
}

export function WorldRemovalDialog({
  action,
  world,
  onClose,
}: WorldRemovalDialogProps): ReactElement {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const options = { params: { path: { id: world.id } } };
  return (
    <RemovalDialog
      {...WORLD_REMOVALS[action]}
      sendRequest={() =>
        apiClient.callSignedIn((client) =>
          action === 'hide'
            ? client.POST('/worlds/{id}/hide', options)
            : client.DELETE('/worlds/{id}', options),
        )
      }
      updateCache={() => removeCachedWorld(queryClient, world.id)}
      screenCount={1}
      onClose={onClose}
    />
  );
}
