import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function BlockedCreatorsScreen(): ReactElement {
  return <StackScreen title="Blocked creators">{null}</StackScreen>;
}
