import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useProjectsStore } from '../../hooks/useAppContext';
import { spacing } from '../../theme/tokens';
import { Banner } from '../common/Banner';

export function SaveFailureBanners({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const saveFailures = useProjectsStore((state) => state.saveFailures);
  const library = useProjectsStore((state) => state.library);
  if (saveFailures.length === 0) {
    return null;
  }
  return (
    <View style={[styles.banners, style]}>
      {saveFailures.map(({ projectId, projectName, message }) => (
        <Banner
          key={projectId}
          tone="danger"
          title={`${projectName} is not saved`}
          text={`${message} Your edits are kept while Terraquill stays open.`}
          action={{ label: 'Retry', onPress: () => void library.flushSaves() }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: spacing.sm } });
