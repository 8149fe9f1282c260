import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { createExamplePair } from '../../world/photo/examplePicture';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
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
  return (
    <ScrollView contentContainerStyle={styles.container}>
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
      <AppText role="heading" variant="screenTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
  text: { maxWidth: 320, textAlign: 'center' },
});
