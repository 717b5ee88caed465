import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be pressed: it has a role and a label, and shows the press. */
export function Tap({ label, role = 'button', disabled, style, ...rest }: TapProps): ReactNode {
  // In a browser Enter presses anything, but Space only a button.
  const keys = role !== 'button' && {
    onKeyDown: (event: GestureResponderEvent & { key?: string }) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      rest.onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...keys}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  base: { userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
