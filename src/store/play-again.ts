import { blankSheet, otherTeam, perTeam, sheetsOf } from '@/lib/match/sheets';
import type { MatchDoc, Team } from '@/lib/match/types';
import { valuesOf } from '@/lib/setup/match-form';

import { keepDraftSheets, keepDraftValues } from './draft';

/** Drafts the next match under the same rules, for one team with its squad, or for both. */
export function draftNextMatch(doc: MatchDoc, kept: Team | 'both'): void {
  const { squadSize, onField } = doc.match.rules;
  const dropped = kept === 'both' ? undefined : otherTeam(kept);
  keepDraftValues({ ...valuesOf(doc.match), ...(dropped && { [`${dropped}Name`]: '' }) });
  keepDraftSheets({
    ...perTeam((team) =>
      team === dropped
        ? blankSheet(squadSize)
        : sheetsOf(doc)[team].map(({ number, name, starter }) => ({ number, name, starter })),
    ),
    squadSize,
    onField,
  });
}
