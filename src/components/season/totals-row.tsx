import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { ScoreTile } from '@/components/ui/score-tile';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE, TARGET, type KitId } from '@/constants/tokens';
import { DASH } from '@/lib/players/figures';
import { TOTALS, type SeasonPlayer, type Total } from '@/lib/season/players';

const COLUMNS = [
  ['Appearances', 'Apps'],
  ['Tries', 'Tries'],
  ['Minutes', 'Min'],
  ['Points', 'Pts'],
] as const;
const CARDS = [
  ['Yellow cards', 'yellow'],
  ['Red cards', 'red'],
] as const;

export function TotalsHead({ order, onOrder }: { order: Total; onOrder: (total: Total) => void }): ReactNode {
  return (
    <Row gap={0} style={styles.line}>
      <Txt variant="heading" tone="soft" lines={1} style={layout.grow}>{`By ${order}`}</Txt>
      {COLUMNS.map(([total, label]) => (
        <Tap
          key={total}
          label={`Sort by ${total}`}
          onPress={() => onOrder(total)}
          style={[layout.centre, styles.cell]}
        >
          <Txt
            variant={total === order ? 'captionStrong' : 'caption'}
            tone={total === order ? 'ink' : 'soft'}
          >
            {label}
          </Txt>
        </Tap>
      ))}
    </Row>
  );
}

export function TotalsRow({ player, kit }: { player: SeasonPlayer; kit: KitId }): ReactNode {
  const spoken = TOTALS.filter((total) => player[total] > 0).map((total) => `${total} ${player[total]}`);
  return (
    <Row
      accessible
      testID="season-player"
      role="group"
      aria-label={[player.name, ...spoken].join('. ')}
      gap={0}
      style={[styles.line, styles.player]}
    >
      <Shirt kit={kit} size={32} number={player.number} />
      <Column grow gap={0} style={styles.name}>
        <Txt variant="strong" lines={2}>
          {player.name}
        </Txt>
        <Row>
          {CARDS.filter(([total]) => player[total] > 0).map(([total, glyph]) => (
            <Row key={total} gap={2}>
              <EventIcon glyph={glyph} size={14} />
              <Txt variant="caption" tone="soft">
                {player[total]}
              </Txt>
            </Row>
          ))}
        </Row>
      </Column>
      {COLUMNS.map(([total]) => (
        <View key={total} style={[layout.centre, styles.cell]}>
          {total === 'Points' && player.Points > 0 ? (
            <ScoreTile filled value={player.Points} height={25} />
          ) : (
            <Txt tone={player[total] ? 'ink' : 'soft'} style={styles.figure}>
              {player[total] || DASH}
            </Txt>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: 10, paddingRight: SPACE.sm },
  player: { paddingVertical: SPACE.xs },
  name: { paddingLeft: SPACE.sm },
  cell: { minWidth: TARGET, height: TARGET },
  figure: displayStyle(19),
});
