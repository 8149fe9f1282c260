import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function KingdomFormScreen(): ReactElement {
  return <StackScreen title="KingdomForm">{null}</StackScreen>;
}
