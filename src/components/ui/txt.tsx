import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONTS, MAX_FONT_SCALE, SNUG_FONT_SCALE, type ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';
import { memoByValue } from '@/lib/memo';

/** The display face's glyphs lean past their boxes, so each side has a little room. */
function display(size: number): TextStyle {
  return {
    fontFamily: FONTS.display,
    fontSize: size,
    lineHeight: Math.round(size * 1.15),
    paddingHorizontal: Math.ceil(size / 14),
    fontVariant: ['tabular-nums'],
  };
}

// A browser reuses a style that is in a sheet, but works an inline one out again at every draw.
export const displayStyle = memoByValue(
  (size: number): TextStyle => StyleSheet.create({ text: display(size) }).text,
);
const inkStyle = memoByValue((color: string) => StyleSheet.create({ text: { color } }).text);

const variants = StyleSheet.create({
  /** Screen and sheet titles. */
  title: { ...display(21), textTransform: 'uppercase' },
  /** Team names. */
  name: { ...display(18), textTransform: 'uppercase' },
  /** Card and section headings. */
  heading: { ...display(15), textTransform: 'uppercase', letterSpacing: 0.9 },
  /** Counts, minutes and shirt numbers. */
  figure: display(22),
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 20 },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  prose: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 15 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 15 },
});

export interface TxtProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: ColorName;
  /** A kit or signal colour, in place of `tone`. */
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Ends in an ellipsis after this many lines. */
  lines?: number;
  /** It has no room to grow, so large text is held back. */
  snug?: boolean;
}

export function Txt({
  variant = 'body',
  tone = 'ink',
  color,
  align,
  lines,
  snug,
  style,
  ...rest
}: TxtProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={snug ? SNUG_FONT_SCALE : MAX_FONT_SCALE}
      numberOfLines={lines}
      style={[
        variants[variant],
        inkStyle(color ?? colors[tone]),
        align && styles[align],
        lines ? styles.cut : undefined,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  cut: { flexShrink: 1, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
