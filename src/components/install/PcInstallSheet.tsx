import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getInstallSteps, PC_SAVE_DIRECTORIES } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { RowList } from '../common/RowList';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { StepList } from './StepList';

interface PcInstallSheetProps {
  slot: number;
  zipFileName: string;
  isVisible: boolean;
  onClose: () => void;
}

export function PcInstallSheet({
  slot,
  zipFileName,
  isVisible,
  onClose,
}: PcInstallSheetProps): ReactElement {
  return (
    <Sheet title="On a PC" isVisible={isVisible} onClose={onClose}>
      <AppText color="textSecondary">The same zip works with WorldBox on a computer.</AppText>
      <Section title="The game’s saves folder">
        <RowList>
          {PC_SAVE_DIRECTORIES.map(({ system, path }) => (
            <View key={system}>
              <AppText variant="bodyStrong">{system}</AppText>
              <AppText selectable variant="code" color="textSecondary">
                {path}
              </AppText>
            </View>
          ))}
        </RowList>
      </Section>
      <Section title="Steps">
        <StepList steps={getInstallSteps('pc', slot, zipFileName)} />
      </Section>
    </Sheet>
  );
}
