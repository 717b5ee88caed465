import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Enter } from '@/components/ui/motion';
import { layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { SECOND } from '@/lib/time';
import { clearNotice, type Notice } from '@/store/notices';

const PLAIN_MS = 6 * SECOND;
const WITH_ACTION_MS = 20 * SECOND;

export function NoticeBar({ notice, style }: { notice: Notice; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { text, action } = notice;
  useEffect(() => {
    const timeout = setTimeout(clearNotice, notice.action ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timeout);
  }, [notice]);
  return (
    <Enter effect="slide" testID="notice" role="alert" style={[layout.row, styles.bar, style]}>
      <Txt tone="inverse" style={[layout.grow, styles.text]}>
        {text}
      </Txt>
      {action && (
        <Tap
          testID={action.testID}
          label={action.label}
          style={[layout.centre, styles.action]}
          onPress={() => {
            clearNotice();
            action.run();
          }}
        >
          <Txt variant="strong" tone="brandOnInk">
            {action.label}
          </Txt>
        </Tap>
      )}
    </Enter>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { minHeight: TARGET, borderRadius: RADIUS.tile, backgroundColor: colors.ink },
  text: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md },
  action: { minHeight: TARGET, paddingHorizontal: SPACE.lg },
}));
