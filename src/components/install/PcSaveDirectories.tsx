import type { ReactElement } from 'react';
import { View } from 'react-native';
import { addPathBreakPoints } from '../../utils/formatting';
import { PC_SAVE_DIRECTORIES } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';

export function PcSaveDirectories(): ReactElement {
  return (
    <Section title="The game’s saves folder">
      <RowList>
        {PC_SAVE_DIRECTORIES.map(({ system, path }) => (
          <View key={system}>
            <AppText variant="bodyStrong">{system}</AppText>
            <AppText variant="caption" color="textSecondary">
              {addPathBreakPoints(path)}
            </AppText>
          </View>
        ))}
      </RowList>
    </Section>
  );
}
