import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { PC_SAVE_DIRECTORIES } from '../../world/saveFormat/installSteps';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { CopyablePath } from './CopyablePath';

export function PcSaveDirectories(): ReactElement {
  return (
    <Section title="The game’s saves folder">
      <Card style={styles.card}>
        {PC_SAVE_DIRECTORIES.map((systemPath) => (
          <CopyablePath key={systemPath.system} {...systemPath} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
