import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LEAN_DEG, type KitColors } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

import { Enter } from './motion';
import { layout } from './stack';
import { displayStyle, Txt } from './txt';

interface ScoreTileProps {
  value: number | string;
  /** Everything else follows from the height; the tile widens to fit its digits. */
  height: number;
  /** Which pair of opposite corners is square. */
  side?: 'home' | 'away';
  /** The winner's tile. */
  filled?: boolean;
  /** In place of the theme's colours. */
  paint?: KitColors;
  /** Pops when the value changes. */
  lively?: boolean;
  testID?: string;
}

/** Drawn as a path, because Android does not skew views. */
function outline(width: number, height: number, side: 'home' | 'away'): string {
  const lean = Math.tan((-LEAN_DEG * Math.PI) / 180);
  const h = height - 2;
  const w = width - 2 - h * lean;
  const at = (x: number, y: number): string => `${(1 + x + (h - y) * lean).toFixed(1)} ${(1 + y).toFixed(1)}`;
  const [a, b] = side === 'home' ? [0, h * 0.28] : [h * 0.28, 0];
  return [
    `M${at(a, 0)}L${at(w - b, 0)}Q${at(w, 0)} ${at(w, b)}`,
    `L${at(w, h - a)}Q${at(w, h)} ${at(w - a, h)}`,
    `L${at(b, h)}Q${at(0, h)} ${at(0, h - b)}`,
    `L${at(0, a)}Q${at(0, 0)} ${at(a, 0)}Z`,
  ].join('');
}

export function ScoreTile({
  value,
  height,
  side = 'home',
  filled,
  paint,
  lively,
  testID,
}: ScoreTileProps): ReactNode {
  const colors = useColors();
  const width = Math.round(height * (0.68 + 0.36 * Math.max(2, String(value).length)));
  const fill = paint?.fill ?? (filled ? colors.slate : colors.tile);
  const digits = (
    <Txt
      testID={testID}
      tone={filled ? 'inverse' : 'ink'}
      color={paint?.onFill}
      allowFontScaling={false}
      style={displayStyle(Math.round(height * 0.76))}
    >
      {value}
    </Txt>
  );
  return (
    <View style={[layout.centre, { width, height }]}>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={outline(width, height, side)} fill={fill} stroke={paint?.accent ?? fill} />
      </Svg>
      {lively ? (
        <Enter key={value} effect="pop">
          {digits}
        </Enter>
      ) : (
        digits
      )}
    </View>
  );
}
