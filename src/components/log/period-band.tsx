import type { ReactNode } from 'react';

import { Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { timeText } from '@/lib/log/line';
import { isPeriodEnd } from '@/lib/match/event-types';
import type { ScoredEvent } from '@/lib/match/score';
import type { Match } from '@/lib/match/types';
import { eventLabel, scoreText } from '@/lib/match/wording';

/** An automatic event: the start or the end of a period. */
export function PeriodBand({ match, event, score }: ScoredEvent & { match: Match }): ReactNode {
  const styles = useStyles();
  const ends = isPeriodEnd(event);
  return (
    <Row testID="log-row" style={[styles.band, ends && styles.end]}>
      <Txt variant="heading" tone={ends ? 'ink' : 'soft'}>
        {ends ? `${eventLabel(event)} · ${scoreText(score)}` : eventLabel(event)}
      </Txt>
      <Txt variant="caption" tone="soft">
        {timeText(match, event)}
      </Txt>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  band: { justifyContent: 'center', minHeight: 32, paddingHorizontal: SPACE.sm },
  end: { backgroundColor: colors.tile },
}));
