import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { KitId } from '@/constants/tokens';
import { useKit } from '@/hooks/use-theme';

import { layout } from './stack';
import { displayStyle, Txt } from './txt';

const OUTLINE = 'M11.5 3 2 6.6l1.6 7 3.9-.9V29h17V12.7l3.9.9 1.6-7L20.5 3c-.8 2-2.4 3-4.5 3s-3.7-1-4.5-3Z';

interface ShirtProps {
  kit: KitId;
  size?: number;
  number?: number;
}

export function Shirt({ kit, size = 22, number }: ShirtProps): ReactNode {
  const { fill, onFill, accent } = useKit(kit);
  return (
    <View aria-hidden={number === undefined}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Path d={OUTLINE} fill={fill} stroke={accent} strokeWidth={1.2} strokeLinejoin="round" />
      </Svg>
      {number !== undefined && (
        <View style={[StyleSheet.absoluteFill, layout.centre]}>
          <Txt color={onFill} allowFontScaling={false} style={displayStyle(Math.round(size * 0.44))}>
            {number}
          </Txt>
        </View>
      )}
    </View>
  );
}
