import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function TemplatesScreen(): ReactElement {
  return <StackScreen title="Templates">{null}</StackScreen>;
}
