import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { removeEvents } from '@/lib/match/event-commands';
import type { TeamEvent } from '@/lib/match/event-types';
import { kickAfter } from '@/lib/match/kicks';
import { scoreOf } from '@/lib/match/score';
import type { MatchDoc, MatchEvent } from '@/lib/match/types';
import { eventLabel, eventText, scoreText } from '@/lib/match/wording';
import { correctLog } from '@/store/corrections';

interface DeleteDialogProps {
  doc: MatchDoc;
  event: TeamEvent;
  onClose: () => void;
}

const noun = (event: MatchEvent): string => eventLabel(event).toLowerCase();

export function DeleteDialog({ doc, event, onClose }: DeleteDialogProps): ReactNode {
  const summary = eventText(doc.match, event);
  const kick = kickAfter(doc, event);
  const score = scoreOf(doc);
  const scoreAfter = scoreText({ ...score, [event.team]: score[event.team] - event.points });
  const remove = (ids: string[], text: string): void => {
    onClose();
    correctLog(doc.match.id, removeEvents(ids), `Deleted: ${text}`);
  };
  return (
    <Dialog
      danger
      title="Delete this event?"
      message={
        event.points > 0
          ? `${summary}. Without the ${noun(event)}, the score is ${scoreAfter}.`
          : `${summary}.`
      }
      confirmLabel={kick ? `Delete the ${noun(event)} only` : 'Delete'}
      onConfirm={() => remove([event.id], summary)}
      onCancel={onClose}
    >
      {kick && (
        <Button
          testID="delete-with-kick"
          preset="slate"
          label={`Delete its ${noun(kick)} too`}
          onPress={() => remove([event.id, kick.id], `${summary}, and its ${noun(kick)}`)}
        />
      )}
    </Dialog>
  );
}
