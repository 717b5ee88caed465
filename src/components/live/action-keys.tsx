import { memo, type ReactNode } from 'react';

import { EventIcon } from '@/components/match/event-icon';
import { Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SCORE_TYPES, type Rules } from '@/constants/formats';
import { SPACE, type KitId } from '@/constants/tokens';
import { kitSurface, themedStyles, useKit } from '@/hooks/use-theme';
import { EVENT_KINDS } from '@/lib/match/event-types';
import type { EventType } from '@/lib/match/types';
import { clearPrompt } from '@/store/pad';

import { ActionKey, type KeyProps } from './action-key';
import type { OpenSheet } from './live-sheets';

interface RowProps {
  id: string;
  waiting: EventType | undefined;
  compact: boolean;
}

const ScoreKey = memo(function ScoreKey({
  points,
  kit,
  compact,
  ...key
}: KeyProps & { points: number; kit: KitId; compact: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useKit(kit);
  const { label } = EVENT_KINDS[key.type];
  return (
    <ActionKey
      {...key}
      label={`+${points} ${label}`}
      style={[
        styles.score,
        key.type === 'try' && styles.try,
        !compact && styles.tallScore,
        kitSurface(colors),
      ]}
    >
      <Txt
        color={colors.onFill}
        allowFontScaling={false}
        style={compact ? styles.smallPoints : styles.points}
      >{`+${points}`}</Txt>
      <Txt variant="captionStrong" color={colors.onFill} lines={1} adjustsFontSizeToFit snug>
        {label}
      </Txt>
    </ActionKey>
  );
});

export function ScoreKeys({
  id,
  points,
  kit,
  waiting,
  compact,
}: RowProps & { points: Rules['points']; kit: KitId }): ReactNode {
  return (
    <Row gap={SPACE.xs}>
      {SCORE_TYPES.filter((type) => points[type] > 0).map((type) => (
        <ScoreKey
          key={type}
          id={id}
          type={type}
          waiting={waiting === type}
          points={points[type]}
          kit={kit}
          compact={compact}
        />
      ))}
    </Row>
  );
}

const CARD_KEYS = [
  ['yellow', 'Yellow'],
  ['red', 'Red'],
  ['hia', 'HIA'],
  ['sub', 'Sub'],
] as const;

const CardKey = memo(function CardKey({
  word,
  compact,
  onOpen,
  ...key
}: KeyProps & { word: string; compact: boolean; onOpen: OpenSheet }): ReactNode {
  const styles = useStyles();
  const { label, glyph } = EVENT_KINDS[key.type];
  const openSubs = (): void => {
    clearPrompt(key.id);
    onOpen('sub');
  };
  return (
    <ActionKey
      {...key}
      {...(key.type === 'sub' && { onPress: openSubs })}
      label={label}
      style={[styles.card, !compact && styles.tallCard]}
    >
      <EventIcon glyph={glyph} />
      <Txt variant="strong" lines={1} snug>
        {word}
      </Txt>
    </ActionKey>
  );
});

export function CardKeys({ id, waiting, compact, onOpen }: RowProps & { onOpen: OpenSheet }): ReactNode {
  return (
    <Row gap={SPACE.xs}>
      {CARD_KEYS.map(([type, word]) => (
        <CardKey
          key={type}
          id={id}
          type={type}
          waiting={waiting === type}
          word={word}
          compact={compact}
          onOpen={onOpen}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  score: { flexGrow: 1, flexShrink: 1, height: 50, minWidth: 54, paddingHorizontal: 1 },
  try: { flexGrow: 5 },
  tallScore: { height: 66 },
  points: displayStyle(28),
  smallPoints: displayStyle(23),
  card: {
    flex: 1,
    flexDirection: 'row',
    gap: 5,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tallCard: { height: 48 },
}));
