import type { ReactElement } from 'react';
import { TabScreen } from '../components/common/TabScreen';

export function CommunityScreen(): ReactElement {
  return (
    <TabScreen overline="Terraquill" title="Community">
      {null}
    </TabScreen>
  );
}
