import type { ReactNode } from 'react';

import { ShareScreen } from '@/components/share/share-screen';
import { MatchRoute } from '@/components/shell/match-route';

export default function ShareRoute(): ReactNode {
  return <MatchRoute screen={ShareScreen} />;
}
