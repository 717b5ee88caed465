import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { LEAN_DEG } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

const NAME_WIDTHS = [38, 30, 42, 26, 36, 32];
const CORNERS = 'M4 24V12q0-8 8-8h12M108 4h12q8 0 8 8v12M128 108v12q0 8-8 8h-12M24 128H12q-8 0-8-8v-12';

/** A team sheet in a viewfinder. Its rows take colour as the share that is `read` grows. */
export function PageDrawing({ read = 0 }: { read?: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={132} height={132} viewBox="0 0 132 132">
        <Path d={CORNERS} fill="none" stroke={colors.brand} strokeWidth={4} strokeLinecap="round" />
        <G transform={`rotate(${LEAN_DEG / 2} 66 66)`}>
          <Rect x={27} y={15} width={78} height={102} rx={6} fill={colors.tile} />
          <Rect x={37} y={26} width={44} height={7} rx={3.5} fill={colors.slate} />
          {NAME_WIDTHS.map((width, row) => {
            const done = read * NAME_WIDTHS.length > row + 0.5;
            return (
              <G key={row} fill={done ? colors.brand : colors.soft} opacity={done ? 1 : 0.45}>
                <Rect x={37} y={43 + row * 11.5} width={9} height={5} rx={2.5} />
                <Rect x={51} y={43 + row * 11.5} width={width} height={5} rx={2.5} />
              </G>
            );
          })}
        </G>
      </Svg>
    </View>
  );
}
