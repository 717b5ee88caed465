import type { ReactNode } from 'react';

import { Divider, Heading } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { Pills } from '@/components/ui/pills';
import type { Draft } from '@/lib/log/draft';
import { ENTRY_GROUPS, typesIn } from '@/lib/log/groups';
import { EVENT_KINDS, type EventGroup } from '@/lib/match/event-types';
import { REASON_LABELS } from '@/lib/match/substitutions';
import { type Match, SUB_REASONS } from '@/lib/match/types';
import { counted } from '@/lib/numbers';

const GROUPS = ENTRY_GROUPS.map((group) => ({ ...group, testID: `event-group-${group.value}` }));
const REASONS = SUB_REASONS.map((value) => ({
  value,
  label: REASON_LABELS[value],
  testID: `event-reason-${value}`,
}));

interface TypeFieldsProps {
  match: Match;
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

export function TypeFields({ match, draft, onChange }: TypeFieldsProps): ReactNode {
  const { group } = EVENT_KINDS[draft.type];
  const { longRangePoints } = match.rules;
  const types = typesIn(match, group).map((value) => ({
    value,
    label: EVENT_KINDS[value].label,
    testID: `event-type-${value}`,
  }));
  const chooseGroup = (next: EventGroup): void => {
    const [type] = typesIn(match, next);
    if (type && next !== group) onChange({ type });
  };
  return (
    <>
      <Heading title="What" />
      <Pills<EventGroup> even label="Kind of event" choices={GROUPS} value={group} onChange={chooseGroup} />
      <Divider />
      {group === 'sub' ? (
        <Pills
          label="Reason"
          choices={REASONS}
          value={draft.reason ?? 'tactical'}
          onChange={(reason) => onChange({ reason })}
        />
      ) : (
        <Pills label="Event" choices={types} value={draft.type} onChange={(type) => onChange({ type })} />
      )}
      {draft.type === 'dropGoal' && longRangePoints > 0 && (
        <SwitchRow
          testID="event-long-range"
          label={`Long range · ${counted(longRangePoints, 'point')}`}
          value={!!draft.longRange}
          onChange={(longRange) => onChange({ longRange })}
        />
      )}
    </>
  );
}
