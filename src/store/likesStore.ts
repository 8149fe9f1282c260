import type { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode, ServerRefusalError } from '../api/apiErrors';
import { updateCachedWorld } from '../api/communityCache';
import type { AppServices } from '../services/appServices';
import { parseStoredJson } from '../services/storedJson';
import type { ToastState } from './toastStore';

const STORAGE_KEY = 'like-queue';

const queueSchema = z.array(z.object({ worldId: z.string(), isLiked: z.boolean() }));
type QueuedLike = z.infer<typeof queueSchema>[number];

export interface LikesState {
  /** Oldest first, with at most one entry for a world. */
  queue: QueuedLike[];
  /** Whether the last attempt to send the queue did not reach the server. */
  isWaitingForServer: boolean;
  /** Queues the like or its withdrawal, then sends the queue. */
  setLike: (worldId: string, isLiked: boolean) => Promise<void>;
  sendQueue: () => Promise<void>;
}

interface LikesDependencies {
  services: AppServices;
  queryClient: QueryClient;
  toastStore: StoreApi<ToastState>;
}

function appendLike(queue: QueuedLike[], like: QueuedLike): QueuedLike[] {
  return [...queue.filter(({ worldId }) => worldId !== like.worldId), like];
}

export function createLikesStore({
  services: { apiClient, keyValueStorage },
  queryClient,
  toastStore,
}: LikesDependencies): StoreApi<LikesState> {
  const runSender = pLimit(1);
  const runStorageOperation = pLimit(1);

  const store = createStore<LikesState>(() => ({
    queue: [],
    isWaitingForServer: false,
    async setLike(worldId, isLiked) {
      await updateQueue((queue) => appendLike(queue, { worldId, isLiked }));
      await sendQueue();
    },
    sendQueue,
  }));

  /** Puts the stored likes before those in memory. Resolves with whether the read succeeded. */
  function readStoredQueue(): Promise<boolean> {
    return keyValueStorage.getItem(STORAGE_KEY).then(
      (json) => {
        const storedQueue = parseStoredJson(queueSchema, json) ?? [];
        store.setState(({ queue }) => ({ queue: queue.reduce(appendLike, storedQueue) }));
        return true;
      },
      () => false,
    );
  }

  let storedQueueRead = readStoredQueue();

  /** After a failed read the queue works from memory, and the next call reads again. */
  function loadStoredQueue(): Promise<boolean> {
    storedQueueRead = storedQueueRead.then((isRead) => isRead || readStoredQueue());
    return storedQueueRead;
  }

  async function updateQueue(update: (queue: QueuedLike[]) => QueuedLike[]): Promise<void> {
    const isStoredQueueLoaded = await loadStoredQueue();
    const queue = update(store.getState().queue);
    store.setState({ queue });
    if (isStoredQueueLoaded) {
      await runStorageOperation(() => keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(queue)))
        // With full storage the queue still works from memory until the app closes.
        .catch(() => undefined);
    }
  }

  /** Resolves with whether the server has given its verdict on `like`. */
  async function sendLike({ worldId, isLiked }: QueuedLike): Promise<boolean> {
    const options = { params: { path: { id: worldId } } };
    try {
      const likeState = await apiClient.callSignedIn((client) =>
        isLiked
          ? client.POST('/worlds/{id}/like', options)
          : client.DELETE('/worlds/{id}/like', options),
      );
      updateCachedWorld(queryClient, worldId, likeState);
      return true;
    } catch (error) {
      if (!(error instanceof ServerRefusalError) || hasErrorCode(error, 'rate_limited')) {
        return false;
      }
      const text = `A like was not saved. ${error.message}`;
      toastStore.getState().showToast({ tone: 'warning', text });
      return true;
    }
  }

  async function sendQueuedLikes(): Promise<void> {
    await loadStoredQueue();
    while (store.getState().queue.length > 0) {
      const [like] = store.getState().queue;
      const hasVerdict = await sendLike(like);
      store.setState({ isWaitingForServer: !hasVerdict });
      if (!hasVerdict) {
        return;
      }
      await updateQueue((queue) => queue.filter((other) => other !== like));
    }
  }

  async function sendQueue(): Promise<void> {
    // A run that has not started yet will send everything that is queued now.
    if (runSender.pendingCount === 0) {
      await runSender(sendQueuedLikes);
    }
  }

  // A query or a mutation that succeeds shows that a server that was down is back.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual) {
      void sendQueue();
    }
  });
  queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      void sendQueue();
    }
  });
  // Sending the likes of a deleted account would register a new one.
  apiClient.subscribeToIdentity((event) => event === 'deleted' && void updateQueue(() => []));
  return store;
}
