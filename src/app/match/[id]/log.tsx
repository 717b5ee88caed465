import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { MatchRoute } from '@/components/shell/match-route';

const LogScreen = later('LogScreen');

export default function LogRoute(): ReactNode {
  return <MatchRoute screen={LogScreen} />;
}
