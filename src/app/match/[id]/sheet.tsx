import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClockText } from '@/components/match/clock-text';
import { SheetEditor } from '@/components/sheet/sheet-editor';
import { MatchRoute } from '@/components/shell/match-route';
import { matchHref } from '@/hooks/navigation';
import { parseShirtNumber, setSheets, sheetsOf } from '@/lib/match/sheets';
import type { MatchDoc } from '@/lib/match/types';
import { runCommand } from '@/store/matches';

function Sheets({ doc }: { doc: MatchDoc }): ReactNode {
  const { team, number = '' } = useLocalSearchParams<{ team?: string; number?: string }>();
  const { match } = doc;
  return (
    <SheetEditor
      setup={match}
      sheets={sheetsOf(doc)}
      opensAt={{ team: team === 'away' ? 'away' : 'home', number: parseShirtNumber(number) }}
      back={matchHref(match.id)}
      right={
        match.status === 'live' && (
          <ClockText doc={doc} variant="name" tone="live" style={{ marginRight: 8 }} />
        )
      }
      onSave={(sheets) => runCommand(match.id, setSheets(sheets))}
    />
  );
}

export default function MatchSheets(): ReactNode {
  return <MatchRoute screen={Sheets} />;
}
