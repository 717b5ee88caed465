import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { FONTS, MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useColors } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Column, layout, Row } from './stack';
import { Txt } from './txt';

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Row testID="field-error" role="alert" gap={SPACE.xs}>
      <Icon name="alert-circle" size={15} tone="live" />
      <Txt variant="caption" tone="live" style={layout.grow}>
        {message}
      </Txt>
    </Row>
  );
}

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  /** Shown inside the field, before and after what is typed. */
  prefix?: string;
  suffix?: ReactNode;
  icon?: IconName;
  /** A message shown under the field, or `true` where the message is shown elsewhere. */
  error?: string | boolean;
  /** A whole number: number pad, display face, and selected on focus so that typing replaces it. */
  numeric?: boolean;
  /** For a field that sits on the page, not on a card. */
  raised?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  prefix,
  suffix,
  icon,
  error,
  numeric,
  raised,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Column gap={SPACE.xs} style={style}>
      <View
        style={[styles.box, raised && styles.raised, focused && styles.focused, !!error && styles.invalid]}
      >
        {icon && <Icon name={icon} tone="soft" size={18} />}
        {prefix !== undefined && (
          <Txt variant="caption" tone="soft" style={styles.prefix}>
            {prefix}
          </Txt>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          autoCorrect={false}
          inputMode={numeric ? 'numeric' : undefined}
          selectTextOnFocus={numeric}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.soft}
          style={[styles.input, numeric && styles.numeric]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Txt variant="caption" tone="soft">
            {suffix}
          </Txt>
        ) : (
          suffix
        )}
      </View>
      {typeof error === 'string' && <FieldError message={error} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  raised: { backgroundColor: colors.card },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.live },
  prefix: { minWidth: 38 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numeric: { fontFamily: FONTS.display, fontSize: 22, textAlign: 'center' },
}));
