import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { layout } from '@/components/ui/stack';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SPACE, TARGET } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { themedStyles } from '@/hooks/use-theme';
import { periodLeftMs } from '@/lib/match/clock';
import { isTeamEvent } from '@/lib/match/event-types';
import { endPeriod, finishMatch, toggleClock } from '@/lib/match/period-commands';
import { PERIOD_LABELS } from '@/lib/match/periods';
import { upcomingPeriod } from '@/lib/match/phase';
import type { MatchDoc, Period, Status } from '@/lib/match/types';
import { changeClock, changePeriod, pressUndo } from '@/store/pad';

import type { OpenSheet } from './live-sheets';

function Control({ icon, label, ...tap }: TapProps & { icon: IconName }): ReactNode {
  return (
    <Tap label={label} style={[layout.centre, useStyles().control]} {...tap}>
      <Icon name={icon} size={22} />
      <Txt variant="caption" lines={1} allowFontScaling={false}>
        {label}
      </Txt>
    </Tap>
  );
}

interface BarProps {
  id: string;
  status: Status;
  running: boolean;
  next: Period | undefined;
  timeLeft: boolean;
  canUndo: boolean;
  compact: boolean;
  onOpen: OpenSheet;
}

function mainButton({ id, status, running, next }: BarProps): ButtonProps {
  const testID = next === 'et1' ? 'start-extra-time' : 'clock-toggle';
  const onPress = (): void => (status === 'live' ? changeClock : changePeriod)(id, toggleClock);
  if (running) return { testID, preset: 'slate', icon: 'pause', label: 'Pause', onPress };
  if (status === 'live') return { testID, icon: 'play', label: 'Resume', onPress };
  if (!next)
    return {
      testID: 'finish-match',
      icon: 'checkmark',
      label: 'Done',
      onPress: () => changePeriod(id, finishMatch),
    };
  return {
    testID,
    icon: 'play',
    label: next === 'h1' ? 'Kick off' : `Start ${PERIOD_LABELS[next]}`,
    onPress,
  };
}

function Bar(props: BarProps): ReactNode {
  const { id, status, timeLeft, canUndo, compact, onOpen } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = compact ? SPACE.xs : SPACE.sm;
  const end = (): void => {
    if (status === 'live' && timeLeft) onOpen('end');
    else changePeriod(id, status === 'live' ? endPeriod : finishMatch);
  };
  return (
    <View
      style={[
        layout.row,
        styles.bar,
        { paddingTop: padding, paddingBottom: Math.max(insets.bottom, padding) },
      ]}
    >
      <Control
        testID="undo"
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!canUndo}
        onPress={() => pressUndo(id)}
      />
      <Control
        testID="open-log"
        icon="list-outline"
        label="Log"
        onPress={() => router.push(`/match/${id}/log`)}
      />
      <Button snug {...mainButton(props)} style={[styles.main, compact && styles.short]} />
      <Control
        testID="open-share"
        icon="share-outline"
        label="Share"
        onPress={() => router.navigate(`/match/${id}/share`)}
      />
      <Control
        testID="end-period"
        icon="flag-outline"
        label={status === 'fullTime' ? 'Finish' : 'End period'}
        disabled={status !== 'live' && status !== 'fullTime'}
        onPress={end}
      />
    </View>
  );
}

function hasTimeLeft({ match }: MatchDoc, now: number): boolean {
  return periodLeftMs(match, now) > 0;
}

export function Controls({
  doc,
  compact,
  onOpen,
}: {
  doc: MatchDoc;
  compact: boolean;
  onOpen: OpenSheet;
}): ReactNode {
  const { id, status, clockRunning } = doc.match;
  const timeLeft = hasTimeLeft(doc, useNow(doc, hasTimeLeft));
  return (
    <Bar
      id={id}
      status={status}
      running={clockRunning}
      next={upcomingPeriod(doc)}
      timeLeft={timeLeft}
      canUndo={doc.events.some(isTeamEvent)}
      compact={compact}
      onOpen={onOpen}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  control: { flexGrow: 1, minWidth: 48, height: TARGET, gap: 2 },
  main: { flexGrow: 1, width: 108, minHeight: 50, gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  short: { minHeight: TARGET },
}));
