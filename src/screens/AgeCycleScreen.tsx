import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function AgeCycleScreen(): ReactElement {
  return <StackScreen title="AgeCycle">{null}</StackScreen>;
}
