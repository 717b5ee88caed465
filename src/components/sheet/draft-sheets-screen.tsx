import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { PerTeam, SheetRow } from '@/lib/match/types';
import { fitSheets } from '@/lib/sheet/fit';
import { draftSheets, draftValues, keepDraftSheets } from '@/store/draft';

import { SheetEditor } from './sheet-editor';

/** The sheets of the match being set up. Names reach the draft as they are typed, so a kill loses none. */
export function DraftSheetsScreen(): ReactNode {
  const { team } = useLocalSearchParams<{ team?: string }>();
  const [values] = useState(draftValues);
  const [before] = useState(draftSheets);
  const { squadSize, onField } = values.rules;
  const keep = (sheets: PerTeam<SheetRow[]> | undefined): void =>
    keepDraftSheets(sheets ? { ...sheets, squadSize, onField } : before);
  return (
    <SheetEditor
      setup={{
        ...values,
        homeName: values.homeName.trim() || 'Home',
        awayName: values.awayName.trim() || 'Away',
      }}
      sheets={fitSheets(before, values.rules)}
      opensAt={{ team: team === 'away' ? 'away' : 'home' }}
      back="/new"
      onSave={keep}
      onUnsaved={keep}
    />
  );
}
