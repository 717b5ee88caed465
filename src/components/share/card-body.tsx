import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreChart } from '@/components/match/score-chart';
import { POSTER } from '@/constants/tokens';
import type { Bulletin } from '@/lib/share/bulletin';
import type { cardContent } from '@/lib/share/card-content';

import { CardRow, CardText } from './card-lines';
import { px } from './card-size';

const CHART_COLORS = { home: POSTER.text, away: POSTER.accent, rule: POSTER.soft, label: POSTER.soft };

const SMALLEST = 10;

interface Fit {
  size: number;
  chart: boolean;
}

/** The type shrinks a little, then the chart gives up its room, then the type shrinks as far as it must. */
function tighter({ size, chart }: Fit, filled: number): Fit {
  // Wrapped text takes room by the square of its size.
  const smaller = Math.max(SMALLEST, size * Math.min(0.92, Math.sqrt(1 / filled)));
  return chart && smaller < 25 ? { size: 36, chart: false } : { size: smaller, chart };
}

type Measured = View & { offsetHeight?: number };

/** The scorers and the chart, fitted to the room under the score before they are first painted. */
export function CardBody({
  bulletin: { doc, now },
  lines,
  notes,
}: { bulletin: Bulletin } & ReturnType<typeof cardContent>): ReactNode {
  const [fit, setFit] = useState<Fit>({ size: 36, chart: doc.events.some((event) => event.points > 0) });
  const room = useRef<Measured>(null);
  const content = useRef<Measured>(null);
  useLayoutEffect(() => {
    const filled = (content.current?.offsetHeight ?? 0) / (room.current?.offsetHeight || 1);
    if (filled > 1 && fit.size > SMALLEST) setFit(tighter(fit, filled));
  }, [fit]);
  const size = px(fit.size);
  return (
    <>
      <View ref={room} collapsable={false} style={styles.room}>
        <View ref={content} collapsable={false} style={[styles.content, { gap: size * 0.5 }]}>
          {lines.map((line, index) => (
            <CardRow key={index} line={line} size={size} />
          ))}
          {notes.map((note, index) => (
            <CardText key={index} size={size * 0.9} color={POSTER.soft} align="center">
              {note}
            </CardText>
          ))}
        </View>
      </View>
      {fit.chart && (
        <ScoreChart doc={doc} now={now} width={px(960)} height={px(270)} unit={px(2)} colors={CHART_COLORS} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  content: { position: 'absolute', left: 0, right: 0, paddingVertical: px(8) },
});
