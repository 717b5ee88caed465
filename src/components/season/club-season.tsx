import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FigureCards } from '@/components/players/figure-cards';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { CardSlice } from '@/components/ui/card-slice';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field';
import { Pills } from '@/components/ui/pills';
import { Column } from '@/components/ui/stack';
import { SPACE } from '@/constants/tokens';
import { useSeasonPlayers } from '@/hooks/use-season-players';
import { useColors } from '@/hooks/use-theme';
import { counted } from '@/lib/numbers';
import { seasonPlayersCsv, seasonResultsCsv } from '@/lib/season/files';
import { fixturesIn, recordOf, usualSpans, type Club, type Fixture, type Span } from '@/lib/season/fixtures';
import { rankedBy, type SeasonPlayer, type Total } from '@/lib/season/players';
import { shareFile } from '@/store/sharing';

import { ClubCard } from './club-card';
import { FixtureRow } from './fixture-row';
import { TotalsHead, TotalsRow } from './totals-row';

const VIEWS = [
  { value: 'players', label: 'Players', testID: 'season-players' },
  { value: 'results', label: 'Results', testID: 'season-results' },
] as const;
const FIGURES = ['Won', 'Drawn', 'Lost', 'For', 'Against'] as const;
const NO_ANCHOR = { disabled: true };
/** Far enough to hold a whole squad, so that a screen reader or a search finds every player. */
const DRAW_DISTANCE = 1000;

interface ClubSeasonProps {
  club: Club;
  clubs: readonly Club[];
  onChoose: (key: string) => void;
}

export function ClubSeason({ club, clubs, onChoose }: ClubSeasonProps): ReactNode {
  const { brand } = useColors();
  const [span, setSpan] = useState(() => usualSpans(club)[0] as Span);
  const [view, setView] = useState<'players' | 'results'>('players');
  const [order, setOrder] = useState<Total>('Points');
  const [laidOut, setLaidOut] = useState(0);
  const fixtures = fixturesIn(club.fixtures, span);
  const season = useSeasonPlayers(fixtures);
  const record = recordOf(fixtures);
  const players = rankedBy(season?.players ?? [], order);
  const table = players.length > 0 ? ['head' as const, ...players] : [];
  const items: (Fixture | SeasonPlayer | 'head')[] = view === 'players' ? table : fixtures;

  return (
    <Screen
      title="Season"
      scroll={false}
      right={
        <Button
          testID="season-export"
          preset="plain"
          icon="download-outline"
          label="CSV"
          disabled={items.length === 0}
          onPress={() =>
            void shareFile(
              view === 'players'
                ? seasonPlayersCsv(club.name, players)
                : seasonResultsCsv(club.name, fixtures),
            )
          }
        />
      }
    >
      <FlashList
        // FlashList draws past the first screen only when it is next drawn.
        onCommitLayoutEffect={() => setLaidOut(items.length)}
        extraData={laidOut}
        data={items}
        drawDistance={DRAW_DISTANCE}
        getItemType={(item) => (item === 'head' ? item : view)}
        maintainVisibleContentPosition={NO_ANCHOR}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column style={styles.head}>
            <ClubCard
              club={club}
              clubs={clubs}
              span={span}
              played={fixtures.length}
              onClub={onChoose}
              onSpan={setSpan}
            />
            <FigureCards
              figures={FIGURES.map((label) => ({
                label,
                value: record[label],
                testID: `season-${label.toLowerCase()}`,
              }))}
            />
            <Pills even label="Show" choices={VIEWS} value={view} onChange={setView} />
            <FieldError
              message={
                season?.unread
                  ? `${counted(season.unread, 'match', 'matches')} could not be read for the players’ totals`
                  : undefined
              }
            />
          </Column>
        }
        ListEmptyComponent={
          season ? (
            <EmptyState
              icon="calendar-outline"
              title="Nothing in these months"
              message="Choose a longer span."
            />
          ) : (
            <ActivityIndicator
              aria-label="Adding up the season"
              size="large"
              color={brand}
              style={styles.head}
            />
          )
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === items.length - 1}>
            {item === 'head' && <TotalsHead order={order} onOrder={setOrder} />}
            {item !== 'head' &&
              ('row' in item ? <FixtureRow fixture={item} /> : <TotalsRow player={item} kit={club.kit} />)}
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md },
  head: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
