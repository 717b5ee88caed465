import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ChoiceGrid } from '@/components/ui/choice-grid';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SPACE, TARGET } from '@/constants/tokens';
import { usePlayerStats } from '@/hooks/use-player-stats';
import type { MatchDoc, Team } from '@/lib/match/types';
import { type FigureId, figuresUnder } from '@/lib/players/figures';
import { inOrder, ORDER_IDS, type OrderId, ORDERS } from '@/lib/players/order';

import { PlayerRow } from './player-row';
import { PlayerSheet } from './player-sheet';

const COLUMN_LABELS: Record<FigureId, string> = {
  tries: 'Tries',
  kicks: 'Kicks',
  minutes: 'Min',
  points: 'Pts',
};
const CHOICES = ORDER_IDS.map((value) => ({ value, label: ORDERS[value].label, testID: `order-${value}` }));

export function PlayerTable({ doc, team }: { doc: MatchDoc; team: Team }): ReactNode {
  const { players, now } = usePlayerStats(doc, team);
  const [order, setOrder] = useState<OrderId>('points');
  const [ordering, setOrdering] = useState(false);
  const [openNumber, setOpenNumber] = useState<number>();
  const open = players.find((player) => player.number === openNumber);
  const choose = (next: OrderId): void => {
    setOrder(next);
    setOrdering(false);
  };
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <Tap
          testID="choose-order"
          label={`By ${ORDERS[order].label}. Change the order`}
          onPress={() => setOrdering(true)}
          style={[layout.row, layout.grow, styles.order]}
        >
          <Txt variant="heading" tone="soft">{`By ${ORDERS[order].label}`}</Txt>
          <Icon name="chevron-down" size={14} tone="soft" />
        </Tap>
        {figuresUnder(doc.match.rules).map((id) => (
          <Tap
            key={id}
            testID={`sort-${id}`}
            label={`Sort by ${ORDERS[id].label}`}
            onPress={() => choose(id)}
            style={[layout.centre, styles.column]}
          >
            <Txt variant={id === order ? 'captionStrong' : 'caption'} tone={id === order ? 'ink' : 'soft'}>
              {COLUMN_LABELS[id]}
            </Txt>
          </Tap>
        ))}
      </Row>
      {inOrder(players, order).map((player) => (
        <PlayerRow
          key={player.number}
          doc={doc}
          team={team}
          player={player}
          now={now}
          onPress={setOpenNumber}
        />
      ))}
      {open && <PlayerSheet doc={doc} team={team} player={open} onClose={() => setOpenNumber(undefined)} />}
      {ordering && (
        <Sheet title="Sort by" onClose={() => setOrdering(false)}>
          <ChoiceGrid label="Sort by" choices={CHOICES} value={order} onChange={choose} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingLeft: 10, paddingRight: SPACE.sm },
  order: { gap: 2, height: TARGET },
  column: { width: TARGET, height: TARGET },
});
