import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { MatchRoute } from '@/components/shell/match-route';

const MatchSheetsScreen = later('MatchSheetsScreen');

export default function MatchSheetsRoute(): ReactNode {
  return <MatchRoute screen={MatchSheetsScreen} />;
}
