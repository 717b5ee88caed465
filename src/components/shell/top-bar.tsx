import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { useMatches } from '@/store/matches';

interface TopBarProps {
  title: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
}

/** While a save is failing, the warning takes the title's place, so it covers and moves nothing. */
function Centre({ title }: { title: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useMatches((state) => state.saveFailed)) {
    return (
      <Row role="alert" gap={SPACE.xs} style={styles.unsaved}>
        <Icon name="warning" size={16} tone="inverse" />
        <Txt snug variant="strong" tone="inverse" lines={1}>
          Could not save
        </Txt>
      </Row>
    );
  }
  if (typeof title !== 'string') return title;
  return (
    <Txt role="heading" aria-level={1} variant="title" lines={1}>
      {title}
    </Txt>
  );
}

export function TopBar({ title, left, right }: TopBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      <View style={styles.centre}>
        <Centre title={title} />
      </View>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TARGET + 1,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 0, minWidth: 96 },
  right: { justifyContent: 'flex-end' },
  centre: { flexShrink: 1, alignItems: 'center' },
  unsaved: {
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.live,
  },
}));
