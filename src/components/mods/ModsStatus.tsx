import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useModsStore } from '../../hooks/useAppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { radii, sizes } from '../../theme/tokens';
import { Banner } from '../common/Banner';
import { Skeleton } from '../common/Skeleton';

/** The loading and error states of the custom mods. */
export function ModsStatus(): ReactElement | null {
  const status = useModsStore((state) => state.status);
  const loadMods = useModsStore((state) => state.loadMods);
  const { runAction } = useAsyncAction();
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return <Skeleton style={styles.skeleton} />;
    case 'newer-version':
      return (
        <Banner
          tone="warning"
          title="Can’t open your own mods"
          text="They were saved by a newer Terraquill. Update the app to use them."
        />
      );
    case 'read-failed':
      return (
        <Banner
          tone="danger"
          title="Can’t read your own mods"
          text="Nothing was changed, and the ready-made mods still work."
          action={{
            label: 'Retry',
            onPress: () => runAction(() => loadMods().then(() => undefined)),
          }}
        />
      );
  }
}

const styles = StyleSheet.create({ skeleton: { height: sizes.button, borderRadius: radii.card } });
