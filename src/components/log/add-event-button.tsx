import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import type { MatchDoc } from '@/lib/match/types';

import { EventSheet } from './event-sheet';

export function AddEventButton({ doc }: { doc: MatchDoc }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="add-event"
        preset="plain"
        icon="add"
        label="Add"
        aria-label="Add a missed event"
        onPress={() => setOpen(true)}
      />
      {open && <EventSheet doc={doc} onClose={() => setOpen(false)} />}
    </>
  );
}
