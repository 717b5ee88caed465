import type { MatchSetup, PerTeam } from '@/lib/match/types';
import type { Lines } from '@/lib/sheet/lines';
import type { PreviewList } from '@/lib/sheet/preview';
import type { ImportTarget } from '@/store/sheet-import';

/** What each step of filling a sheet is told of the editor under it. */
export interface StepProps {
  target: ImportTarget;
  teams: Pick<MatchSetup, 'homeName' | 'awayName' | 'homeKit' | 'awayKit'>;
  sheets: PerTeam<Lines>;
  onApply: (lists: readonly PreviewList[]) => void;
}
