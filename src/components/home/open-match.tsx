import type { ReactNode } from 'react';

import { ClockText } from '@/components/match/clock-text';
import { OvernightOffer } from '@/components/match/overnight-offer';
import { ScoreLine } from '@/components/match/score-line';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { statusText } from '@/lib/match/wording';
import { nearDate } from '@/lib/report/occasion';
import { useMatches } from '@/store/matches';

import { MatchLink, type MatchLinkProps } from './match-link';

/** A match in progress, with its clock. The whole card leads back to it. */
export function OpenMatch({ row, onDelete }: MatchLinkProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const doc = useMatches((state) => state.docs[row.id]);
  return (
    <Column style={styles.above}>
      <Card style={styles.card}>
        <MatchLink row={row} onDelete={onDelete}>
          <ScoreLine row={row} date={nearDate(row.createdAt, today)}>
            {doc && row.status === 'live' ? (
              <ClockText doc={doc} variant="caption" tone="soft" style={styles.clock} />
            ) : (
              <Txt variant="caption" tone="soft">
                {statusText(row).long}
              </Txt>
            )}
          </ScoreLine>
          <Row testID="open-match" gap={SPACE.xs} style={[layout.centre, styles.back]}>
            <Txt variant="strong">Back to the match</Txt>
            <Icon name="chevron-forward" size={16} />
          </Row>
        </MatchLink>
      </Card>
      {doc && <OvernightOffer doc={doc} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  above: { marginTop: SPACE.md },
  card: { padding: 0, overflow: 'hidden' },
  clock: { fontVariant: ['tabular-nums'] },
  back: { minHeight: TARGET, marginTop: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.tile },
}));
