import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { MatchRoute } from '@/components/shell/match-route';

const ShareScreen = later('ShareScreen');

export default function ShareRoute(): ReactNode {
  return <MatchRoute screen={ShareScreen} />;
}
