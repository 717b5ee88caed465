import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteMatchDialog } from '@/components/match/delete-match-dialog';
import { IconButton } from '@/components/ui/button';
import { Heading } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { SPACE } from '@/constants/tokens';
import { useToday } from '@/hooks/use-today';
import { listingOf, type Listed } from '@/lib/history/listing';
import type { MatchRow } from '@/lib/history/row';
import { searchRows } from '@/lib/history/search';

import { OpenMatch } from './open-match';
import { ResultRow } from './result-row';
import { SwipeArea } from './swipe';

/** A new match goes on top, and must come into view rather than push in above it. */
const NO_ANCHOR = { disabled: true };

function Item({ item, onDelete }: { item: Listed; onDelete: (row: MatchRow) => void }): ReactNode {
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
  const [query, setQuery] = useState('');
  const results = rows.filter((row) => row.status === 'finished');
  const clear = (
    <IconButton
      label="Clear the search"
      icon="close-circle"
      tone="soft"
      onPress={() => setQuery('')}
      style={styles.clear}
    />
  );
  return (
    <SwipeArea>
      <FlashList
        testID="match-list"
        data={listingOf(searchRows(results, query), today)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {rows
              .filter((row) => row.status !== 'finished')
              .map((row) => (
                <OpenMatch key={row.id} row={row} onDelete={setDoomed} />
              ))}
            {results.length > 0 && (
              <Field
                raised
                testID="search"
                icon="search-outline"
                label="Search teams or venues"
                placeholder="Search teams or venues"
                enterKeyHint="search"
                value={query}
                onChangeText={setQuery}
                suffix={query ? clear : undefined}
                style={styles.search}
              />
            )}
          </>
        }
        ListEmptyComponent={
          results.length > 0 ? (
            <EmptyState
              icon="search-outline"
              title="No match found"
              message="Try part of a team’s name, a venue or a format."
            />
          ) : null
        }
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <Item item={item} onDelete={setDoomed} />}
      />
      {doomed && <DeleteMatchDialog row={doomed} onClose={() => setDoomed(undefined)} />}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  search: { marginTop: SPACE.md },
  clear: { marginRight: -SPACE.md },
  month: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm, paddingHorizontal: 2 },
});
