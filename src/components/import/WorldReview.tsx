import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { formatGridSize } from '../../utils/formatting';
import { clamp } from '../../world/arithmetic';
import { IMPORT_NOTICES, type ImportedWorld } from '../../world/saveFormat/importWorld';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { RowList } from '../common/RowList';
import { MapPreview } from '../map/MapPreview';
import { DetailRow } from './DetailRow';
import { listWorldDetails } from './worldDetails';

const MAXIMUM_ASPECT_RATIO = 3;

export function WorldReview({ world }: { world: ImportedWorld }): ReactElement {
  const { draft, notice } = world;
  const details = listWorldDetails(world);
  const aspectRatio = clamp(draft.width / draft.height, 1, MAXIMUM_ASPECT_RATIO);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {notice && <Banner tone="warning" {...IMPORT_NOTICES[notice]} />}
      <Card>
        <View style={{ aspectRatio }}>
          <MapPreview label="World preview" grid={draft} />
          <Badge text={formatGridSize(draft)} style={styles.badge} />
        </View>
        <AppText role="heading" variant="itemTitle" style={styles.name}>
          {draft.name}
        </AppText>
      </Card>
      {details.length > 0 && (
        <RowList>
          {details.map((detail) => (
            <DetailRow key={detail.icon} {...detail} />
          ))}
        </RowList>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.lg },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  name: { padding: spacing.md },
});
