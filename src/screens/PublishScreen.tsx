import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function PublishScreen(): ReactElement {
  return <StackScreen title="Publish">{null}</StackScreen>;
}
