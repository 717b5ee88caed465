import { useState, type ReactNode } from 'react';

import { NumberChoice } from '@/components/match/number-picker';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Shirt } from '@/components/ui/shirt';
import { Row } from '@/components/ui/stack';
import { TimeField } from '@/components/ui/time-field';
import { displayStyle, Txt } from '@/components/ui/txt';
import { editEvent, record } from '@/lib/match/event-commands';
import { setTimerLeft } from '@/lib/match/timer-commands';
import { timerTime } from '@/lib/match/timer-wording';
import type { LiveTimer } from '@/lib/match/timers';
import type { Command, MatchDoc } from '@/lib/match/types';
import { playerText, teamKit, teamName, TIMER_LABELS } from '@/lib/match/wording';
import { SECOND } from '@/lib/time';
import { runCommand } from '@/store/matches';
import { answerNotReturned, answerReturned } from '@/store/timer-actions';

interface TimerSheetProps {
  doc: MatchDoc;
  timer: LiveTimer;
  onClose: () => void;
}

/** What can be done about a running timer: name its player, correct its time or end it early. */
export function TimerSheet({ doc, timer, onClose }: TimerSheetProps): ReactNode {
  const { kind, event, durationMs } = timer;
  const { team, playerNumber } = event;
  const [initialMs] = useState(Math.abs(Math.ceil(timer.leftMs / SECOND)) * SECOND);
  const [typedMs, setTypedMs] = useState<number>();
  const [picking, setPicking] = useState(false);
  const closing = (act: () => void) => (): void => {
    act();
    onClose();
  };
  const run = (command: Command): (() => void) => closing(() => runCommand(doc.match.id, command));
  const timeLabel = durationMs > 0 ? 'Time left' : 'Time served';
  return (
    <Sheet
      title={TIMER_LABELS[kind]}
      note={teamName(doc.match, team)}
      badge={<Shirt kit={teamKit(doc.match, team)} size={26} />}
      onClose={onClose}
    >
      {picking ? (
        <NumberChoice
          doc={doc}
          team={team}
          current={playerNumber}
          onPick={(number) => run(editEvent(event.id, { playerNumber: number }))()}
        />
      ) : (
        <>
          <Txt align="center" style={displayStyle(48)}>
            {timerTime(timer)}
          </Txt>
          <LinkRow
            testID="timer-player"
            icon="shirt-outline"
            label={playerNumber === undefined ? 'No number yet' : playerText(doc, team, playerNumber)}
            value={playerNumber === undefined ? 'Choose' : 'Change'}
            onPress={() => setPicking(true)}
          />
          <Heading title={timeLabel} />
          <TimeField testID="timer" label={timeLabel} initialMs={initialMs} onChange={setTypedMs} />
          <Button
            testID="confirm"
            preset="quiet"
            label="Correct the time"
            disabled={typedMs === undefined}
            onPress={run(setTimerLeft(event.id, (typedMs ?? 0) * (durationMs > 0 ? 1 : -1)))}
          />
          {kind === 'sinBin' && (
            <Row>
              {playerNumber !== undefined && (
                <Button
                  grow
                  testID="timer-red"
                  preset="quiet"
                  label="Upgrade to red"
                  onPress={run(record({ type: 'red', team, playerNumber }))}
                />
              )}
              <Button
                grow
                testID="timer-return"
                label="Return now"
                onPress={closing(() => answerReturned(timer))}
              />
            </Row>
          )}
          {(kind === 'hia' || kind === 'blood') && (
            <Row>
              <Button
                grow
                testID="timer-stays-off"
                preset="quiet"
                label="Not returned"
                onPress={closing(() => answerNotReturned(timer))}
              />
              <Button
                grow
                testID="timer-return"
                label="Returned"
                onPress={closing(() => answerReturned(timer))}
              />
            </Row>
          )}
        </>
      )}
    </Sheet>
  );
}
