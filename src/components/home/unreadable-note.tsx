import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { counted } from '@/lib/numbers';
import { fullDate } from '@/lib/report/occasion';
import type { Unreadable } from '@/store/match-records';
import { openMatch, useMatches } from '@/store/matches';

const REASONS: Record<Unreadable['why'], string> = {
  damaged: 'Damaged. If you have a backup, restore it in Settings.',
  newer: 'Saved by a newer Ruckside. Update the app to open it.',
  unread: 'The device’s storage did not answer.',
};

function Entry({ match }: { match: Unreadable }): ReactNode {
  const { id, why, homeName, awayName = '?', createdAt } = match;
  return (
    <Row testID="unreadable-match">
      <Column grow gap={2}>
        <Txt variant="name">{homeName ? `${homeName} v ${awayName}` : `Match ${id}`}</Txt>
        {createdAt !== undefined && (
          <Txt variant="caption" tone="soft">
            {fullDate(createdAt)}
          </Txt>
        )}
        <Txt variant="caption" tone="warn">
          {REASONS[why]}
        </Txt>
      </Column>
      {why === 'unread' && (
        <Button
          small
          testID="read-again"
          preset="quiet"
          label="Try again"
          onPress={() => void openMatch(id)}
        />
      )}
    </Row>
  );
}

function Note({ matches }: { matches: readonly Unreadable[] }): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Card style={styles.note}>
      <LinkRow
        testID="open-unreadable"
        icon="warning-outline"
        tone="warn"
        label={`${counted(matches.length, 'match', 'matches')} cannot be opened`}
        note="Nothing has been deleted"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Cannot be opened" onClose={() => setOpen(false)}>
          <Txt variant="prose" tone="slate">
            Each is kept on this device exactly as it is.
          </Txt>
          {matches.map((match) => (
            <Fragment key={match.id}>
              <Divider />
              <Entry match={match} />
            </Fragment>
          ))}
        </Sheet>
      )}
    </Card>
  );
}

/** Names the matches that are on the device but missing from the list. */
export function UnreadableNote(): ReactNode {
  const matches = useMatches((state) => state.unreadable);
  return matches.length > 0 && <Note matches={matches} />;
}

const styles = StyleSheet.create({
  note: { gap: 0, marginTop: SPACE.md, marginHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
