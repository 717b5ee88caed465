import { useState, type ReactNode } from 'react';

import { Field } from '@/components/ui/field';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { folded } from '@/lib/history/search';
import { counted } from '@/lib/numbers';
import type { Club } from '@/lib/season/fixtures';

const FEW = 8;
const MOST_SHOWN = 40;

interface ClubSheetProps {
  clubs: readonly Club[];
  onChoose: (key: string) => void;
  onClose: () => void;
}

export function ClubSheet({ clubs, onChoose, onClose }: ClubSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const found = clubs.filter(({ name }) => folded(name).includes(folded(query.trim())));
  return (
    <Sheet tall={clubs.length > FEW} title="Team" onClose={onClose}>
      {clubs.length > FEW && (
        <Field
          icon="search-outline"
          label="Search teams"
          placeholder="Search teams"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {found.slice(0, MOST_SHOWN).map(({ key, name, fixtures }) => (
        <LinkRow
          key={key}
          testID="season-club"
          label={name}
          value={counted(fixtures.length, 'match', 'matches')}
          onPress={() => {
            onClose();
            onChoose(key);
          }}
        />
      ))}
      {found.length > MOST_SHOWN && (
        <Txt tone="soft">{`Search to find the other ${found.length - MOST_SHOWN}.`}</Txt>
      )}
      {found.length === 0 && <Txt tone="soft">No team has that name.</Txt>}
    </Sheet>
  );
}
