import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { FONTS, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useKit } from '@/hooks/use-theme';
import type { Channel } from '@/lib/share/choices';

/** What each channel picks out. Splitting on it leaves those parts at the odd places. */
const MARKED: Record<Channel, RegExp> = { x: /(^#.+$)/m, whatsapp: /(^\*.+\*$)/m };

/** The message exactly as it is handed over, coloured as its channel will show it. */
export function MessagePreview({ message, channel }: { message: string; channel: Channel }): ReactNode {
  const styles = useStyles();
  const link = { color: useKit('navy').accent };
  return (
    <Txt selectable variant="prose" style={styles.message}>
      {message.split(MARKED[channel]).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} style={channel === 'x' ? link : styles.bold}>
            {part}
          </Text>
        ),
      )}
    </Txt>
  );
}

const useStyles = themedStyles((colors) => ({
  message: { padding: SPACE.md, borderRadius: RADIUS.tile, backgroundColor: colors.page },
  bold: { fontFamily: FONTS.semibold },
}));
