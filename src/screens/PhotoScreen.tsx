import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function PhotoScreen(): ReactElement {
  return <StackScreen title="Photo">{null}</StackScreen>;
}
