import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { MatchRoute } from '@/components/shell/match-route';

const SummaryScreen = later('SummaryScreen');

export default function SummaryRoute(): ReactNode {
  return <MatchRoute screen={SummaryScreen} />;
}
