import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { MatchRoute } from '@/components/shell/match-route';

const DetailsScreen = later('DetailsScreen');

export default function DetailsRoute(): ReactNode {
  return <MatchRoute screen={DetailsScreen} />;
}
