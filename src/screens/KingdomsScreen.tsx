import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function KingdomsScreen(): ReactElement {
  return <StackScreen title="Kingdoms">{null}</StackScreen>;
}
