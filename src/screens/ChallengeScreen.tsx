import type { ReactElement } from 'react';
import { TabScreen } from '../components/common/TabScreen';

export function ChallengeScreen(): ReactElement {
  return (
    <TabScreen overline="Terraquill" title="Challenge">
      {null}
    </TabScreen>
  );
}
