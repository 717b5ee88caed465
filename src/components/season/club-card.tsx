import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pills } from '@/components/ui/pills';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SPACE, TARGET } from '@/constants/tokens';
import { counted } from '@/lib/numbers';
import { monthText } from '@/lib/report/occasion';
import { usualSpans, type Club, type Span } from '@/lib/season/fixtures';

import { ClubSheet } from './club-sheet';
import { SpanSheet } from './span-sheet';

const CUSTOM = 'Months';

interface ClubCardProps {
  club: Club;
  clubs: readonly Club[];
  span: Span;
  played: number;
  onClub: (key: string) => void;
  onSpan: (span: Span) => void;
}

/** Whose season it is, and over which months. */
export function ClubCard({ club, clubs, span, played, onClub, onSpan }: ClubCardProps): ReactNode {
  const [sheet, setSheet] = useState<'club' | 'span'>();
  const spans = usualSpans(club);
  const close = (): void => setSheet(undefined);
  const chooseSpan = (label: string): void => {
    const usual = spans.find((candidate) => candidate.label === label);
    if (usual) onSpan(usual);
    else setSheet('span');
  };
  return (
    <Card>
      <Tap
        testID="season-team"
        label={`${club.name}. Choose another team`}
        onPress={() => setSheet('club')}
        style={[layout.row, styles.club]}
      >
        <Shirt kit={club.kit} size={40} />
        <Column grow gap={0}>
          <Txt variant="title" lines={1}>
            {club.name}
          </Txt>
          <Txt
            variant="caption"
            tone="soft"
          >{`${counted(played, 'match', 'matches')} · ${monthText(span.from)} to ${monthText(span.to)}`}</Txt>
        </Column>
        <Icon name="chevron-down" tone="soft" />
      </Tap>
      <Pills
        label="Span"
        choices={[...spans.map(({ label }) => label), CUSTOM].map((label) => ({
          value: label,
          label,
          testID: `span-${label}`,
        }))}
        value={span.label ?? CUSTOM}
        onChange={chooseSpan}
      />
      {sheet === 'club' && <ClubSheet clubs={clubs} onChoose={onClub} onClose={close} />}
      {sheet === 'span' && <SpanSheet club={club} onChange={onSpan} onClose={close} />}
    </Card>
  );
}

const styles = StyleSheet.create({ club: { gap: SPACE.md, minHeight: TARGET } });
