import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

import { layout } from './stack';

interface OverlayProps {
  label: string;
  place: 'center' | 'flex-end';
  onClose: () => void;
  /** Whether a tap outside closes it. Android's back button and Escape always do. */
  light: boolean;
  children: ReactNode;
}

/** The ground under sheets and dialogs. It is open for as long as it is mounted. */
export function Overlay({ label, place, onClose, light, children }: OverlayProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onPress={light ? onClose : undefined}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[layout.grow, styles.through, { justifyContent: place, paddingTop: insets.top + SPACE.md }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ through: { pointerEvents: 'box-none' } });
