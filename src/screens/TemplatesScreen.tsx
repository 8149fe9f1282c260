import { useState, type ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { StackScreen } from '../components/common/StackScreen';
import { BLANK_OCEAN_NAME, BlankOceanDialog } from '../components/templates/BlankOceanDialog';

export function TemplatesScreen(): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <StackScreen title="Templates">
      <Button label={`${BLANK_OCEAN_NAME}, Any size`} onPress={() => setIsDialogVisible(true)} />
      {isDialogVisible && <BlankOceanDialog onClose={() => setIsDialogVisible(false)} />}
    </StackScreen>
  );
}
