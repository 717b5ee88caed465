import type { ReactNode } from 'react';

import { EventIcon } from '@/components/match/event-icon';
import { ScoreChart } from '@/components/match/score-chart';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useCardWidth } from '@/hooks/use-card-width';
import { useNow } from '@/hooks/use-now';
import { useColors, useKit } from '@/hooks/use-theme';
import type { MatchDoc } from '@/lib/match/types';
import { stageText } from '@/lib/share/bulletin';

export function ChartCard({ doc }: { doc: MatchDoc }): ReactNode {
  const { soft } = useColors();
  const colors = {
    home: useKit(doc.match.homeKit).accent,
    away: useKit(doc.match.awayKit).accent,
    rule: soft,
    label: soft,
  };
  const width = useCardWidth();
  const now = useNow(doc, stageText);
  if (!doc.events.some((event) => event.points > 0)) return null;
  const key = doc.events.some((event) => event.type === 'yellow') && (
    <Row gap={2}>
      <EventIcon glyph="yellow" size={14} />
      <Txt variant="caption" tone="soft">
        Sin bin
      </Txt>
    </Row>
  );
  return (
    <Card title="How it went" aside={key}>
      <ScoreChart doc={doc} now={now} width={width} height={128} colors={colors} />
    </Card>
  );
}
