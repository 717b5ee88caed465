import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScoreTile } from '@/components/ui/score-tile';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SPACE, type ColorName } from '@/constants/tokens';
import { otherTeam } from '@/lib/match/sheets';
import { teamKit, teamName } from '@/lib/match/wording';
import { fullDate, resultSpoken } from '@/lib/report/occasion';
import { outcomeOf, type Fixture, type Outcome } from '@/lib/season/fixtures';

const TONES: Record<Outcome, ColorName> = { Won: 'brand', Drawn: 'soft', Lost: 'live', Abandoned: 'warn' };

/** A result, with the club's own score first. */
export function FixtureRow({ fixture }: { fixture: Fixture }): ReactNode {
  const { row, side } = fixture;
  const opponent = otherTeam(side);
  const outcome = outcomeOf(fixture);
  const date = fullDate(row.createdAt);
  return (
    <Tap
      testID="season-result"
      label={`${outcome}. ${resultSpoken(row, row.score)}. ${date}`}
      onPress={() => router.navigate(`/match/${row.id}/summary`)}
      style={[layout.row, styles.row]}
    >
      <Shirt kit={teamKit(row, opponent)} size={26} />
      <Column grow gap={0}>
        <Txt variant="name" lines={1}>
          {teamName(row, opponent)}
        </Txt>
        <Txt variant="caption" tone="soft" lines={1}>
          <Txt variant="captionStrong" tone={TONES[outcome]}>
            {outcome}
          </Txt>
          {` · ${date} · ${side}`}
        </Txt>
      </Column>
      <Row gap={0}>
        <ScoreTile height={29} value={row.score[side]} filled={outcome === 'Won'} />
        <ScoreTile height={29} side="away" value={row.score[opponent]} filled={outcome === 'Lost'} />
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingVertical: 10, paddingHorizontal: SPACE.md },
});
