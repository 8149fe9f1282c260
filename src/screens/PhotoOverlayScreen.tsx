import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function PhotoOverlayScreen(): ReactElement {
  return <StackScreen title="PhotoOverlay">{null}</StackScreen>;
}
