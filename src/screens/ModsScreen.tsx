import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function ModsScreen(): ReactElement {
  return <StackScreen title="Mods">{null}</StackScreen>;
}
