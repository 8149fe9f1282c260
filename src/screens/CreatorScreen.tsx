import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function CreatorScreen(): ReactElement {
  return <StackScreen title="Creator">{null}</StackScreen>;
}
