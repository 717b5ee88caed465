import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE, TARGET, type ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { layout } from './stack';
import { Tap, type TapProps } from './tap';
import { Txt } from './txt';

const PRESETS = {
  primary: { ground: 'brand', text: 'inverse' },
  slate: { ground: 'slate', text: 'inverse' },
  quiet: { ground: 'tile', text: 'ink' },
  danger: { ground: 'live', text: 'inverse' },
  link: { text: 'brand' },
  plain: { text: 'ink' },
} satisfies Record<string, Preset>;

interface Preset {
  ground?: ColorName;
  text: ColorName;
}

export interface ButtonProps extends Omit<TapProps, 'children'> {
  preset?: keyof typeof PRESETS;
  icon?: IconName;
  /** 44 pt high, for cards and bars. `link` and `plain` always are. */
  small?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  /** In a bar, with no room to grow. */
  snug?: boolean;
}

export function Button({
  preset = 'primary',
  icon,
  small,
  grow,
  snug = preset === 'plain',
  label,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, text }: Preset = PRESETS[preset];
  const compact = small || !ground;
  return (
    <Tap
      label={label}
      style={[
        styles.button,
        compact && styles.small,
        ground ? { backgroundColor: colors[ground] } : styles.bare,
        grow && layout.grow,
        style,
      ]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={text} />}
      <Txt
        variant={compact ? 'strong' : 'button'}
        tone={text}
        align="center"
        lines={snug ? 1 : 2}
        snug={snug}
      >
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  tone?: ColorName;
  size?: number;
}

export function IconButton({ icon, tone = 'slate', size = 22, style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Tap style={[styles.square, layout.centre, style]} {...rest}>
      <Icon name={icon} tone={tone} size={size} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 52,
    minWidth: TARGET,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: TARGET, gap: 6, paddingHorizontal: SPACE.md },
  bare: { paddingHorizontal: SPACE.sm },
  square: { width: TARGET, height: TARGET },
});
