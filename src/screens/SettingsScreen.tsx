import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function SettingsScreen(): ReactElement {
  return <StackScreen title="Settings">{null}</StackScreen>;
}
