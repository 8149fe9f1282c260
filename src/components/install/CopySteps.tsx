import { useState, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '../../hooks/useAppContext';
import { getIllustratedSteps } from '../../world/saveFormat/installSteps';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { StepList } from './StepList';
import { StepsSheet } from './StepsSheet';

interface CopyStepsProps extends Pick<ViewProps, 'onLayout'> {
  slot: number;
  zipFileName: string;
}

/** The steps for this phone's system, which follow a saved or shared zip. */
export function CopySteps({ slot, zipFileName, onLayout }: CopyStepsProps): ReactElement {
  const { os } = useServices().platformInfo;
  const [isUsbSheetVisible, setIsUsbSheetVisible] = useState(false);
  return (
    <Section title="Copy it into the game" onLayout={onLayout}>
      <StepList steps={getIllustratedSteps(os, slot, zipFileName)} />
      {os === 'android' && (
        <Button
          label="Folder won’t open? Try USB"
          variant="secondary"
          icon="usb"
          onPress={() => setIsUsbSheetVisible(true)}
        />
      )}
      <StepsSheet
        target="usb"
        slot={slot}
        zipFileName={zipFileName}
        isVisible={isUsbSheetVisible}
        onClose={() => setIsUsbSheetVisible(false)}
      />
    </Section>
  );
}
