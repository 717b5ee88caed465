import { type ReactNode, useState } from 'react';

import { NumberChoice } from '@/components/match/number-picker';
import { TeamPills } from '@/components/match/team-pills';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field';
import { LinkRow, SwitchRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { useNow } from '@/hooks/use-now';
import { applyDraft, blankDraft, type Draft, draftOf, numbersProblem, strandedKick } from '@/lib/log/draft';
import { elapsedMs } from '@/lib/match/clock';
import { EVENT_KINDS, type TeamEvent } from '@/lib/match/event-types';
import type { MatchDoc, Moment } from '@/lib/match/types';
import { eventLabel, eventText, playerText, teamName } from '@/lib/match/wording';
import { spanText } from '@/lib/time';
import { addMissed, correctLog } from '@/store/corrections';

import { ActionChoice } from './action-choice';
import { MomentFields } from './moment-fields';

const PLAYER = {
  field: 'playerNumber',
  label: 'Player',
  icon: 'shirt-outline',
  testID: 'event-player',
} as const;
const OFF = { field: 'playerNumber', label: 'Going off', icon: 'arrow-down', testID: 'event-off' } as const;
const ON = { field: 'numberOn', label: 'Coming on', icon: 'arrow-up', testID: 'event-on' } as const;
type Slot = typeof PLAYER | typeof OFF | typeof ON;

function slotsOf({ type }: Draft): Slot[] {
  if (type === 'sub') return [OFF, ON];
  return EVENT_KINDS[type].asks ? [PLAYER] : [];
}

const clockReading = (doc: MatchDoc, now: number): string => spanText(elapsedMs(doc.match, now));

interface EventSheetProps {
  doc: MatchDoc;
  /** The event to edit. Without one, the sheet adds an event that was missed. */
  event?: TeamEvent;
  onClose: () => void;
}

export function EventSheet({ doc, event, onClose }: EventSheetProps): ReactNode {
  const { match } = doc;
  const now = useNow(doc, clockReading);
  const [draft, setDraft] = useState(() => (event ? draftOf(event) : blankDraft(doc, now)));
  const [picking, setPicking] = useState<Slot | 'action'>();
  const [timeValid, setTimeValid] = useState(true);
  const [moveKick, setMoveKick] = useState(true);
  const [submitted, setSubmitted] = useState(false);
  const kick = event && strandedKick(doc, event, draft);
  const problem = numbersProblem(draft);

  const change = (changes: Partial<Draft>): void => setDraft({ ...draft, ...changes });
  const changeMoment = (moment: Moment | undefined): void => {
    setTimeValid(moment !== undefined);
    if (moment) change(moment);
  };
  const startPicking = (slot: Slot | 'action'): void => {
    // The time field comes back from the picker showing the last good time.
    setTimeValid(true);
    setPicking(slot);
  };
  const save = (): void => {
    setSubmitted(true);
    if (problem) return;
    onClose();
    if (!event) return addMissed(match.id, draft);
    correctLog(
      match.id,
      applyDraft(event, draft, moveKick ? kick : undefined),
      `Changed: ${eventText(match, event)}`,
    );
  };

  const finishPicking = (changes: Partial<Draft>): void => {
    change(changes);
    setPicking(undefined);
  };
  if (picking === 'action') {
    return (
      <Sheet title="What happened?" onClose={() => finishPicking({})}>
        <ActionChoice match={match} current={draft} onPick={finishPicking} />
      </Sheet>
    );
  }
  if (picking) {
    const pick = (number?: number): void => finishPicking({ [picking.field]: number });
    return (
      <Sheet title={picking.label} note={teamName(match, draft.team)} onClose={() => finishPicking({})}>
        <NumberChoice doc={doc} team={draft.team} current={draft[picking.field]} onPick={pick} />
        {picking === PLAYER && (
          <Button small testID="pick-nobody" preset="quiet" label="No player" onPress={() => pick()} />
        )}
      </Sheet>
    );
  }

  const footer = (
    <>
      {kick && (
        <SwitchRow
          testID="move-kick"
          label={`Move its ${eventLabel(kick).toLowerCase()} too`}
          value={moveKick}
          onChange={setMoveKick}
        />
      )}
      <FieldError message={submitted ? problem : undefined} />
      <Button
        testID="confirm"
        label={event ? 'Save' : 'Add to the log'}
        disabled={!timeValid}
        onPress={save}
      />
    </>
  );
  return (
    <Sheet
      title={event ? 'Edit event' : 'Add a missed event'}
      note={event && eventText(match, event)}
      footer={footer}
      onClose={onClose}
    >
      {event?.endsEventId ? (
        <Txt tone="soft">Its team and player are those of the card or assessment that it ends.</Txt>
      ) : (
        <>
          <TeamPills
            testID="event-team"
            match={match}
            value={draft.team}
            onChange={(team) => change({ team })}
          />
          <LinkRow
            testID="event-type"
            icon="flash-outline"
            label={eventLabel(draft)}
            value="Event"
            onPress={() => startPicking('action')}
          />
          {slotsOf(draft).map((slot) => {
            const number = draft[slot.field];
            const who = number === undefined ? 'Choose a player' : playerText(doc, draft.team, number);
            return (
              <LinkRow
                key={slot.testID}
                testID={slot.testID}
                icon={slot.icon}
                label={who}
                aria-label={`${slot.label}: ${who}`}
                value={slot.label}
                onPress={() => startPicking(slot)}
              />
            );
          })}
        </>
      )}
      <MomentFields doc={doc} now={now} moment={draft} valid={timeValid} onChange={changeMoment} />
    </Sheet>
  );
}
