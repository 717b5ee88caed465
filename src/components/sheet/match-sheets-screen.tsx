import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';

import { ClockText } from '@/components/match/clock-text';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import { parseShirtNumber, setSheets, sheetsOf } from '@/lib/match/sheets';
import type { MatchDoc, PerTeam, SheetRow } from '@/lib/match/types';
import { runCommand } from '@/store/matches';

import { SheetEditor } from './sheet-editor';

const INSET = { marginRight: SPACE.sm };

export function MatchSheetsScreen({ doc }: { doc: MatchDoc }): ReactNode {
  const { team, number = '' } = useLocalSearchParams<{ team?: string; number?: string }>();
  const { match } = doc;
  const unsaved = useRef<PerTeam<SheetRow[]>>(undefined);
  // The router cannot hold a browser's own Back for a question, so names left that way are kept.
  useEffect(
    () => () => {
      if (unsaved.current) runCommand(match.id, setSheets(unsaved.current));
    },
    [match.id],
  );
  return (
    <SheetEditor
      setup={match}
      matchId={match.id}
      sheets={sheetsOf(doc)}
      opensAt={{ team: team === 'away' ? 'away' : 'home', number: parseShirtNumber(number) }}
      back={matchHref(match.id)}
      right={
        match.status === 'live' && (
          <ClockText doc={doc} variant="name" tone={match.clockRunning ? 'live' : 'soft'} style={INSET} />
        )
      }
      onUnsaved={(sheets) => {
        unsaved.current = sheets;
      }}
      onSave={(sheets) => {
        unsaved.current = undefined;
        runCommand(match.id, setSheets(sheets));
      }}
    />
  );
}
