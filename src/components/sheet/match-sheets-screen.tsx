import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ClockText } from '@/components/match/clock-text';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import { parseShirtNumber, setSheets, sheetsOf } from '@/lib/match/sheets';
import type { MatchDoc } from '@/lib/match/types';
import { runCommand } from '@/store/matches';

import { SheetEditor } from './sheet-editor';

const INSET = { marginRight: SPACE.sm };

export function MatchSheetsScreen({ doc }: { doc: MatchDoc }): ReactNode {
  const { team, number = '' } = useLocalSearchParams<{ team?: string; number?: string }>();
  const { match } = doc;
  const [before] = useState(sheetsOf(doc));
  return (
    <SheetEditor
      setup={match}
      matchId={match.id}
      sheets={before}
      opensAt={{ team: team === 'away' ? 'away' : 'home', number: parseShirtNumber(number) }}
      back={matchHref(match.id)}
      right={
        match.status === 'live' && (
          <ClockText doc={doc} variant="name" tone={match.clockRunning ? 'live' : 'soft'} style={INSET} />
        )
      }
      onChange={(sheets) => runCommand(match.id, setSheets(sheets ?? before))}
    />
  );
}
