import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function NaturaliseScreen(): ReactElement {
  return <StackScreen title="Naturalise">{null}</StackScreen>;
}
