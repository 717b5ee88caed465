import type { ReactNode } from 'react';

import { later } from '@/components/later/later';
import { NumberPicker } from '@/components/match/number-picker';
import { Dialog } from '@/components/ui/dialog';
import { useOpenedAt } from '@/hooks/use-opened-at';
import { periodLeftMs } from '@/lib/match/clock';
import { abandonMatch, cancelPeriodStart, endPeriod } from '@/lib/match/period-commands';
import { PERIOD_NAMES } from '@/lib/match/periods';
import type { Command, Match, MatchDoc, Team } from '@/lib/match/types';
import { countdownText } from '@/lib/time';
import { changePeriod, pressNumber, showLogged } from '@/store/pad';

import { ClockSheet } from './clock-sheet';
import { MatchMenu } from './match-menu';

const SubSheet = later('SubSheet');

export type LiveSheet = 'sub' | 'number' | 'clock' | 'menu' | 'end' | 'unstart' | 'abandon' | 'lock';
export type OpenSheet = (sheet: LiveSheet | undefined) => void;

function EndDialog({
  match,
  ...answers
}: {
  match: Match;
  onConfirm: () => void;
  onCancel: () => void;
}): ReactNode {
  const left = countdownText(periodLeftMs(match, useOpenedAt()));
  return (
    <Dialog
      title={`End the ${PERIOD_NAMES[match.period].toLowerCase()}?`}
      message={`There is still ${left} to play.`}
      confirmLabel="End period"
      cancelLabel="Play on"
      {...answers}
    />
  );
}

/** Whatever is open over the pad. */
export function LiveSheets({
  doc,
  team,
  sheet,
  onOpen,
}: {
  doc: MatchDoc;
  team: Team;
  sheet: LiveSheet;
  onOpen: OpenSheet;
}): ReactNode {
  const { id } = doc.match;
  const close = (): void => onOpen(undefined);
  const closeThen = (command: Command) => (): void => {
    close();
    changePeriod(id, command);
  };
  const pick = (number: number): void => {
    close();
    pressNumber(id, number);
  };
  switch (sheet) {
    case 'sub':
      return <SubSheet doc={doc} team={team} onLogged={showLogged} onClose={close} />;
    case 'number':
      return <NumberPicker title="Who was it?" doc={doc} team={team} onPick={pick} onClose={close} />;
    case 'clock':
      return <ClockSheet doc={doc} onClose={close} />;
    case 'menu':
      return <MatchMenu match={doc.match} onOpen={onOpen} />;
    case 'end':
      return <EndDialog match={doc.match} onConfirm={closeThen(endPeriod)} onCancel={close} />;
    case 'unstart':
      return (
        <Dialog
          danger
          title="Take back this start?"
          message="The time run in this period is dropped. Anything logged in it is kept, and moves to just before its start."
          confirmLabel="Take it back"
          cancelLabel="Play on"
          onConfirm={closeThen(cancelPeriodStart)}
          onCancel={close}
        />
      );
    case 'abandon':
      return (
        <Dialog
          danger
          title="Abandon this match?"
          message="It ends now, with the score and the log as they stand. You can reopen it later."
          confirmLabel="Abandon match"
          onConfirm={closeThen(abandonMatch)}
          onCancel={close}
        />
      );
    case 'lock':
      return null;
  }
}
