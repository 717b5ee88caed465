import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Enter } from '@/components/ui/motion';
import { layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { FORMATS } from '@/constants/formats';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { themedStyles } from '@/hooks/use-theme';
import { elapsedMs } from '@/lib/match/clock';
import { startClock } from '@/lib/match/clock-commands';
import { cancelPeriodStart, resumePeriod } from '@/lib/match/period-commands';
import { PERIOD_LABELS } from '@/lib/match/periods';
import type { MatchDoc } from '@/lib/match/types';
import { MINUTE } from '@/lib/time';
import { changeClock, changePeriod } from '@/store/pad';

function justRestarted({ match }: MatchDoc, now: number): boolean {
  return match.status === 'live' && match.period !== 'h1' && elapsedMs(match, now) < MINUTE;
}

function Nudge({ id }: { id: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      testID="nudge"
      label="Clock is paused. Start it"
      onPress={() => changeClock(id, startClock)}
      style={styles.target}
    >
      <Enter effect="pop" role="alert" style={[layout.row, styles.nudge]}>
        <Icon name="play" size={16} tone="inverse" />
        <Txt snug variant="strong" tone="inverse" lines={1}>
          Clock is paused
        </Txt>
      </Enter>
    </Tap>
  );
}

/** The venue, unless there is a slip to mend. Mending sits up here, where no stray second tap lands. */
export function LiveTitle({
  doc,
  nudgedPause,
}: {
  doc: MatchDoc;
  nudgedPause: string | undefined;
}): ReactNode {
  const { id, status, period, abandoned, venue, format, clockStoppedAt } = doc.match;
  const restarted = justRestarted(doc, useNow(doc, justRestarted));
  const ended = status !== 'live' && status !== 'setup';
  if (!ended && clockStoppedAt && nudgedPause === clockStoppedAt) return <Nudge id={id} />;
  if (ended || restarted) {
    const what = abandoned ? 'match' : PERIOD_LABELS[period];
    return (
      <Button
        snug
        testID="resume-period"
        preset="link"
        icon="return-up-back"
        label={`Resume ${ended ? what : 'the break'}`}
        onPress={() => changePeriod(id, ended ? resumePeriod : cancelPeriodStart)}
      />
    );
  }
  return (
    <Txt role="heading" aria-level={1} variant="title" lines={1}>
      {venue || `${FORMATS[format].label} match`}
    </Txt>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { height: TARGET, justifyContent: 'center' },
  nudge: {
    gap: SPACE.xs,
    paddingVertical: 7,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warn,
  },
}));
