import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui/stack';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

interface NumberTileProps extends Omit<TapProps, 'children'> {
  number: number;
  under?: string;
  chosen: boolean;
  color?: string;
}

export function NumberTile({ number, under, chosen, color, style, ...tap }: NumberTileProps): ReactNode {
  return (
    <Tap role="radio" aria-checked={chosen} style={[layout.centre, useStyles().tile, style]} {...tap}>
      <Txt snug variant="figure" color={color}>
        {number}
      </Txt>
      {under ? (
        <Txt snug variant="caption" color={color} lines={1}>
          {under}
        </Txt>
      ) : null}
    </Tap>
  );
}

/** Five tiles to a row. */
export function TileGrid({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '20%', padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: 2,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
}));
