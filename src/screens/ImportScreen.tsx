import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function ImportScreen(): ReactElement {
  return <StackScreen title="Import">{null}</StackScreen>;
}
