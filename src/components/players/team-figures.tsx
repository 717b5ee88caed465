import type { ReactNode } from 'react';

import { useField } from '@/hooks/use-field';
import { subsUsed } from '@/lib/match/substitutions';
import { tallyOf } from '@/lib/match/tally';
import type { MatchDoc, Team } from '@/lib/match/types';
import { hasGoalKicks, kicksText } from '@/lib/players/figures';

import { type Figure, FigureCards } from './figure-cards';

export function TeamFigures({ doc, team }: { doc: MatchDoc; team: Team }): ReactNode {
  const { rules } = doc.match;
  const { onField } = useField(doc, team);
  const subs = subsUsed(doc, team);
  const figures: Figure[] = [
    { testID: 'players-on-field', label: 'On the field', value: onField },
    {
      testID: 'players-subs-used',
      label: 'Subs used',
      value: rules.subLimit > 0 ? `${subs} of ${rules.subLimit}` : subs,
    },
  ];
  if (hasGoalKicks(rules))
    figures.push({ testID: 'players-goal-kicks', label: 'Goal kicks', value: kicksText(tallyOf(doc)[team]) });
  return <FigureCards figures={figures} />;
}
