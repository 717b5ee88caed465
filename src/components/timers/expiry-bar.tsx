import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useOpenMatches } from '@/hooks/use-open-matches';
import { useTimers } from '@/hooks/use-timers';
import type { MatchDoc } from '@/lib/match/types';

import { TimerStrip } from './timer-strip';

interface BarProps {
  style: StyleProp<ViewStyle>;
}

function MatchExpiries({ doc, style }: BarProps & { doc: MatchDoc }): ReactNode {
  const expired = useTimers(doc).filter((timer) => timer.state === 'expired');
  return (
    <View style={expired.length > 0 && style}>
      <TimerStrip doc={doc} timers={expired} />
    </View>
  );
}

/** Brings each expired timer to whichever screen is open. */
export function ExpiryBar({ style }: BarProps): ReactNode {
  return useOpenMatches().map((doc) => <MatchExpiries key={doc.match.id} doc={doc} style={style} />);
}
