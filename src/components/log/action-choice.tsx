import { Fragment, type ReactNode } from 'react';

import { Heading } from '@/components/ui/card';
import { ChoiceGrid } from '@/components/ui/choice-grid';
import { type Action, actionsIn, ENTRY_GROUPS } from '@/lib/log/groups';
import type { Match } from '@/lib/match/types';
import { eventLabel } from '@/lib/match/wording';

interface ActionChoiceProps {
  match: Match;
  current: Action;
  onPick: (action: Action) => void;
}

/** Everything that can be logged under the match's rules, by group. */
export function ActionChoice({ match, current, onPick }: ActionChoiceProps): ReactNode {
  return ENTRY_GROUPS.map((group) => {
    const choices = actionsIn(match, group.value).map((value) => ({
      value,
      label: eventLabel(value),
      testID: ['event-type', value.type, value.reason, value.longRange && 'long'].filter(Boolean).join('-'),
    }));
    const chosen = choices.find(({ label }) => label === eventLabel(current));
    return (
      <Fragment key={group.value}>
        <Heading title={group.label} />
        <ChoiceGrid label={group.label} choices={choices} value={chosen?.value} onChange={onPick} />
      </Fragment>
    );
  });
}
