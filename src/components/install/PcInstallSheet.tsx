import type { ReactElement } from 'react';
import { getInstallSteps } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { PcSaveDirectories } from './PcSaveDirectories';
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
      <PcSaveDirectories />
      <Section title="Steps">
        <StepList steps={getInstallSteps('pc', slot, zipFileName)} />
      </Section>
    </Sheet>
  );
}
