import { StyleSheet } from 'react-native';

import { RADIUS, SIGNALS, TARGET } from '@/constants/tokens';
import type { TimerKind } from '@/lib/match/types';

export const CHIP_COLORS: Record<TimerKind, { ground: string; text: string }> = {
  sinBin: { ground: SIGNALS.yellow, text: SIGNALS.ink },
  hia: { ground: SIGNALS.assessment, text: SIGNALS.ink },
  blood: { ground: SIGNALS.blood, text: SIGNALS.ink },
  redCard: { ground: SIGNALS.red, text: SIGNALS.onRed },
};

export const chipStyles = StyleSheet.create({
  chip: { height: TARGET, borderRadius: RADIUS.tile, overflow: 'hidden' },
});
