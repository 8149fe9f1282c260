import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function AboutScreen(): ReactElement {
  return <StackScreen title="About">{null}</StackScreen>;
}
