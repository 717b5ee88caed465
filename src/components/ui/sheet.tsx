import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Enter } from './motion';
import { Overlay } from './overlay';
import { Column, layout, Row } from './stack';
import { Txt } from './txt';

interface SheetProps {
  title: string;
  /** Follows the title, quietly. */
  note?: string;
  /** Goes before the title. */
  badge?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Keeps one height while its content grows, so that nothing moves under the thumb. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A short task, from the bottom of the screen. One with a footer holds unsaved work, so a stray tap
 * outside does not close it. iOS presents one at a time: change what is inside rather than opening another.
 */
export function Sheet({ title, note, badge, footer, tall, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} place="flex-end" light={!footer} onClose={onClose}>
      <Enter
        effect="rise"
        style={[styles.sheet, tall && styles.tall, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}
      >
        <Row style={styles.head}>
          {badge}
          <Txt role="heading" aria-level={2} variant="title" lines={1}>
            {title}
          </Txt>
          <Txt variant="caption" tone="soft" lines={1} style={layout.grow}>
            {note}
          </Txt>
          <IconButton testID="cancel" label="Close" icon="close" size={26} onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <Column style={styles.footer}>{footer}</Column> : null}
      </Enter>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: 740 },
  head: { paddingTop: 6, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  footer: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
}));
