import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { fitSheets } from '@/lib/sheet/fit';
import { draftSheets, draftValues, keepDraftSheets } from '@/store/draft';

import { SheetEditor } from './sheet-editor';

/** The sheets of the match being set up. */
export function DraftSheetsScreen(): ReactNode {
  const { team } = useLocalSearchParams<{ team?: string }>();
  const [values] = useState(draftValues);
  const [before] = useState(draftSheets);
  const { squadSize, onField } = values.rules;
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
      onChange={(sheets) => keepDraftSheets(sheets ? { ...sheets, squadSize, onField } : before)}
    />
  );
}
