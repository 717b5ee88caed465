import type { ReactNode } from 'react';

import { LiveScreen } from '@/components/live/live-screen';
import { MatchRoute } from '@/components/shell/match-route';

export default function LiveRoute(): ReactNode {
  return <MatchRoute screen={LiveScreen} />;
}
