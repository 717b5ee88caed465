import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { DeleteMatchDialog } from '@/components/match/delete-match-dialog';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { rowOf } from '@/lib/history/row';
import type { MatchDoc } from '@/lib/match/types';
import { sendMatch } from '@/store/backup';

import { ExportSheet } from './export-sheet';
import { PlayAgainSheet } from './play-again-sheet';

export function MoreCard({ doc }: { doc: MatchDoc }): ReactNode {
  const [sheet, setSheet] = useState<'export' | 'again' | 'delete'>();
  const { id, status } = doc.match;
  const close = (): void => setSheet(undefined);
  return (
    <Card title="More">
      {status === 'finished' && (
        <LinkRow
          testID="play-again"
          icon="repeat-outline"
          label="Play again"
          value="Same squad and rules"
          onPress={() => setSheet('again')}
        />
      )}
      <LinkRow
        testID="open-export"
        icon="download-outline"
        label="Export"
        value="Report or CSV"
        onPress={() => setSheet('export')}
      />
      <LinkRow
        testID="team-sheets"
        icon="shirt-outline"
        label="Team sheets"
        onPress={() => router.navigate(`/match/${id}/sheet`)}
      />
      <LinkRow
        testID="open-details"
        icon="create-outline"
        label="Match details"
        value="Names, kits, venue"
        onPress={() => router.navigate(`/match/${id}/details`)}
      />
      <LinkRow
        testID="send-match"
        icon="phone-portrait-outline"
        label="Send to another scorer"
        note="The whole match, health details too"
        onPress={() => void sendMatch(doc)}
      />
      <LinkRow
        testID="delete-match"
        icon="trash-outline"
        tone="live"
        label="Delete match"
        onPress={() => setSheet('delete')}
      />
      {sheet === 'delete' && <DeleteMatchDialog leaving row={rowOf(doc)} onClose={close} />}
      {sheet === 'export' && <ExportSheet doc={doc} onClose={close} />}
      {sheet === 'again' && <PlayAgainSheet doc={doc} onClose={close} />}
    </Card>
  );
}
