import type { ReactNode } from 'react';

import { Pills } from '@/components/ui/pills';
import { TEAMS, type Match, type Team } from '@/lib/match/types';
import { teamName } from '@/lib/match/wording';

interface TeamPillsProps {
  match: Pick<Match, 'homeName' | 'awayName'>;
  value: Team;
  onChange: (team: Team) => void;
  /** The pills are `<testID>-home` and `<testID>-away`. */
  testID?: string;
}

export function TeamPills({ match, value, onChange, testID = 'team' }: TeamPillsProps): ReactNode {
  const choices = TEAMS.map((team) => ({
    value: team,
    label: teamName(match, team),
    testID: `${testID}-${team}`,
  }));
  return <Pills even label="Team" choices={choices} value={value} onChange={onChange} />;
}
