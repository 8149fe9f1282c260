import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function ModBuilderScreen(): ReactElement {
  return <StackScreen title="ModBuilder">{null}</StackScreen>;
}
