import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { MatchRoute } from '@/components/shell/match-route';

const PlayersScreen = later('PlayersScreen');

export default function PlayersRoute(): ReactNode {
  return <MatchRoute screen={PlayersScreen} />;
}
