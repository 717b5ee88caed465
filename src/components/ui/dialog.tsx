import type { ReactNode } from 'react';

import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { Button } from './button';
import { Enter } from './motion';
import { Overlay } from './overlay';
import { Column } from './stack';
import { Txt } from './txt';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Confirming destroys something. */
  danger?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Further choices, above the two buttons. */
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay light label={title} place="center" onClose={onCancel}>
      <Enter effect="rise" style={styles.dialog}>
        <Txt role="heading" aria-level={2} variant="title">
          {title}
        </Txt>
        {message !== undefined && (
          <Txt variant="prose" tone="slate">
            {message}
          </Txt>
        )}
        {children}
        <Column>
          <Button
            testID="confirm"
            preset={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button testID="cancel" preset="quiet" label={cancelLabel} onPress={onCancel} />
        </Column>
      </Enter>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    gap: SPACE.md,
    padding: 20,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
