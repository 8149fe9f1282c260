import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function RealMapScreen(): ReactElement {
  return <StackScreen title="RealMap">{null}</StackScreen>;
}
