import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function EnterCodeScreen(): ReactElement {
  return <StackScreen title="Enter code">{null}</StackScreen>;
}
