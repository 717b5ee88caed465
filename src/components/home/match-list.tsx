import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { SPACE } from '@/constants/tokens';
import { useToday } from '@/hooks/use-today';
import { listingOf, type Listed } from '@/lib/history/listing';
import type { MatchRow } from '@/lib/history/row';
import { scoreText } from '@/lib/match/wording';
import { fullDate } from '@/lib/report/occasion';
import { deleteMatch } from '@/store/matches';

import { OpenMatch } from './open-match';
import { ResultRow } from './result-row';
import { SwipeArea } from './swipe';

/** A new match goes on top, and must come into view rather than push in above it. */
const NO_ANCHOR = { disabled: true };

function Item({ item, onDelete }: { item: Listed; onDelete: (row: MatchRow) => void }): ReactNode {
  if (item.kind === 'open') return <OpenMatch row={item.row} onDelete={onDelete} />;
  if (item.kind === 'result')
    return <ResultRow row={item.row} first={item.first} last={item.last} onDelete={onDelete} />;
  return (
    <View style={styles.month}>
      <Heading title={item.title} />
    </View>
  );
}

export function MatchList({ rows }: { rows: readonly MatchRow[] }): ReactNode {
  const today = useToday();
  const [doomed, setDoomed] = useState<MatchRow>();
  return (
    <SwipeArea>
      <FlashList
        data={listingOf(rows, today)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <Item item={item} onDelete={setDoomed} />}
      />
      {doomed && (
        <Dialog
          danger
          title="Delete this match?"
          message={`${doomed.homeName} ${scoreText(doomed.score)} ${doomed.awayName}, ${fullDate(doomed.createdAt)}. Its log and team sheets go with it, for good.`}
          confirmLabel="Delete"
          onCancel={() => setDoomed(undefined)}
          onConfirm={() => {
            setDoomed(undefined);
            deleteMatch(doomed.id);
          }}
        />
      )}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  month: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingHorizontal: 2 },
});
