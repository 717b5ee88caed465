import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { NumberPicker } from '@/components/match/number-picker';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Pills } from '@/components/ui/pills';
import { Column, layout } from '@/components/ui/stack';
import { ENTRY_GROUPS, filteredLog, type LogFilter } from '@/lib/log/groups';
import { editEvent } from '@/lib/match/event-commands';
import { EVENT_KINDS } from '@/lib/match/event-types';
import type { MatchDoc } from '@/lib/match/types';
import { eventText } from '@/lib/match/wording';
import { correctLog } from '@/store/corrections';

import { DeleteDialog } from './delete-dialog';
import { EventSheet } from './event-sheet';
import { LogRows } from './log-rows';
import type { LogTask } from './task';

const FILTERS = [{ value: 'all', label: 'All' } as const, ...ENTRY_GROUPS].map((filter) => ({
  ...filter,
  testID: `filter-${filter.value}`,
}));

/** The log with its filters and every correction. It fills the room that it is given. */
export function LogList({ doc }: { doc: MatchDoc }): ReactNode {
  const [filter, setFilter] = useState<LogFilter>('all');
  const [task, setTask] = useState<LogTask>();
  const rows = filteredLog(doc, filter);
  return (
    <Column grow>
      <Pills label="Show" choices={FILTERS} value={filter} onChange={setFilter} />
      <Card style={[layout.grow, styles.card]}>
        {rows.length > 0 ? (
          <LogRows key={filter} doc={doc} rows={rows} onTask={setTask} />
        ) : (
          <EmptyState
            icon="list-outline"
            title={filter === 'all' ? 'Nothing logged yet' : 'None logged'}
            message={
              filter === 'all'
                ? 'Whatever you enter on the pad appears here, ready to correct.'
                : 'Choose All to see the rest of the match.'
            }
          />
        )}
      </Card>
      {task && <OpenTask doc={doc} {...task} onClose={() => setTask(undefined)} />}
    </Column>
  );
}

function OpenTask({
  doc,
  kind,
  event,
  onClose,
}: LogTask & { doc: MatchDoc; onClose: () => void }): ReactNode {
  if (kind === 'edit') return <EventSheet doc={doc} event={event} onClose={onClose} />;
  if (kind === 'delete') return <DeleteDialog doc={doc} event={event} onClose={onClose} />;
  const assign = (playerNumber: number): void => {
    onClose();
    correctLog(
      doc.match.id,
      editEvent(event.id, { playerNumber }),
      `Changed: ${eventText(doc.match, event)}`,
    );
  };
  return (
    <NumberPicker
      title={`${EVENT_KINDS[event.type].asks}?`}
      doc={doc}
      team={event.team}
      onPick={assign}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
