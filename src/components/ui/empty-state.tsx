import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { layout } from './stack';
import { displayStyle, Txt } from './txt';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.empty]}>
      <View style={[layout.centre, styles.disc]}>
        <Icon name={icon} size={32} tone="slate" />
      </View>
      <Txt role="heading" aria-level={2} align="center" style={displayStyle(26)}>
        {title}
      </Txt>
      <Txt variant="prose" tone="soft" align="center" style={styles.message}>
        {message}
      </Txt>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, gap: SPACE.md, padding: SPACE.xl },
  disc: { width: 72, height: 72, borderRadius: 36, backgroundColor: colors.tile },
  message: { maxWidth: 320 },
}));
