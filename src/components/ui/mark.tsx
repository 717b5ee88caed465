import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK_PATH, MARK_SIDE } from '@/constants/mark';
import { useColors } from '@/hooks/use-theme';

import { Row } from './stack';
import { displayStyle, Txt } from './txt';

export function Mark({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIDE} ${MARK_SIDE}`}>
      <Path d={MARK_PATH} fill={color} />
    </Svg>
  );
}

interface WordmarkProps {
  size?: number;
  /** Colours for a ground that does not follow the theme. */
  ink?: string;
  accent?: string;
}

export function Wordmark({ size = 25, ink, accent }: WordmarkProps): ReactNode {
  const { brand } = useColors();
  return (
    <Row gap={size / 8}>
      <Mark size={size * 0.9} color={accent ?? brand} />
      <Txt color={ink} allowFontScaling={false} style={displayStyle(size)}>
        RUCK
        <Txt
          color={accent ?? brand}
          allowFontScaling={false}
          style={[displayStyle(size), { paddingHorizontal: 0 }]}
        >
          SIDE
        </Txt>
      </Txt>
    </Row>
  );
}
