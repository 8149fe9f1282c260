import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { createExamplePair } from '../../world/photo/examplePicture';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { MapPreview } from '../map/MapPreview';
import { PictureView } from './PictureView';

const EXAMPLE_SIZE = { width: 128, height: 128 };

interface PhotoIntroductionProps {
  title: string;
  message: string;
}

export function PhotoIntroduction({ title, message }: PhotoIntroductionProps): ReactElement {
  const [{ picture, grid }] = useState(createExamplePair);
  const illustration = (
    <View aria-hidden style={styles.example}>
      <Card>
        <PictureView picture={picture} size={EXAMPLE_SIZE} />
      </Card>
      <Icon name="arrow-right" color="accent" />
      <Card>
        <View style={EXAMPLE_SIZE}>
          <MapPreview label="Example map" grid={grid} />
        </View>
      </Card>
    </View>
  );
  return <EmptyState illustration={illustration} title={title} message={message} />;
}

const styles = StyleSheet.create({
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
