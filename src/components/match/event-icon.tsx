import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { SIGNALS } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';
import type { EventGlyph } from '@/lib/match/event-types';

const CARD = 'M7 2h9l-2 16H5Z';
const BALL = 'M18 2c1.5 9-7 17.5-16 16C.5 9 9 .5 18 2Z';

const ICONS: Record<Exclude<EventGlyph, 'yellow' | 'red' | 'posts' | 'ball'>, IconName> = {
  miss: 'close-circle-outline',
  medical: 'medkit-outline',
  back: 'enter-outline',
  swap: 'swap-vertical',
  won: 'checkmark-circle-outline',
  lost: 'remove-circle-outline',
  hand: 'hand-left-outline',
  flag: 'flag-outline',
  boot: 'trending-up',
  clock: 'time-outline',
};

interface EventIconProps {
  glyph: EventGlyph;
  size?: number;
  /** Cards keep their own colour, unless `plain`. */
  color?: string;
  plain?: boolean;
}

export function EventIcon({ glyph, size = 18, color, plain }: EventIconProps): ReactNode {
  const colors = useColors();
  const ink = color ?? colors.ink;
  if (glyph === 'posts') return <Mark size={size} color={ink} />;
  if (glyph !== 'yellow' && glyph !== 'red' && glyph !== 'ball')
    return <Icon name={ICONS[glyph]} size={size} color={ink} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      {glyph === 'ball' ? (
        <>
          <Path d={BALL} fill={ink} />
          <Path d="M4 16C6 10 10 6 16 4" fill="none" stroke={colors.card} strokeWidth={1.2} />
        </>
      ) : (
        <Path
          d={CARD}
          fill={plain ? ink : SIGNALS[glyph]}
          stroke={plain ? ink : SIGNALS[glyph]}
          strokeWidth={2.6}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
