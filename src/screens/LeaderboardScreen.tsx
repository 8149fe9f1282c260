import type { ReactElement } from 'react';
import { StackScreen } from '../components/common/StackScreen';

export function LeaderboardScreen(): ReactElement {
  return <StackScreen title="Leaderboard">{null}</StackScreen>;
}
