import type { ReactElement } from 'react';
import { getIllustratedSteps, USB_ROUTE_NOTE } from '../../world/saveFormat/installSteps';
import { AppText } from '../common/AppText';
import { Sheet } from '../common/Sheet';
import { StepList } from './StepList';

const HEADINGS = {
  pc: { title: 'On a PC', note: 'The same zip works with WorldBox on a computer.' },
  usb: { title: 'Over USB', note: USB_ROUTE_NOTE },
};

interface StepsSheetProps {
  target: keyof typeof HEADINGS;
  slot: number;
  zipFileName: string;
  isVisible: boolean;
  onClose: () => void;
  /** Shown above the steps. */
  children?: ReactElement | false;
}

export function StepsSheet({
  target,
  slot,
  zipFileName,
  children,
  ...sheetProps
}: StepsSheetProps): ReactElement {
  const { title, note } = HEADINGS[target];
  return (
    <Sheet title={title} {...sheetProps}>
      <AppText color="textSecondary">{note}</AppText>
      {children}
      <StepList steps={getIllustratedSteps(target, slot, zipFileName)} />
    </Sheet>
  );
}
