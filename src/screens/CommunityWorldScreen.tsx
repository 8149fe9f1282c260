import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function CommunityWorldScreen(): ReactElement {
  return <StackScreen title="World">{null}</StackScreen>;
}
