import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { Shirt } from '@/components/ui/shirt';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { KIT_IDS, KITS, RADIUS, SPACE, type KitId } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

interface KitSheetProps {
  title: string;
  teamName: string;
  value: KitId;
  /** The other team's colour. */
  taken: KitId;
  onPick: (kit: KitId) => void;
  onClose: () => void;
}

export function KitSheet({ title, teamName, value, taken, onPick, onClose }: KitSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet title={title} note={teamName} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {KIT_IDS.map((kit) => (
          <Tap
            key={kit}
            testID={`kit-${kit}`}
            role="radio"
            aria-checked={kit === value}
            label={KITS[kit].label}
            onPress={() => onPick(kit)}
            style={[styles.kit, kit === value && styles.chosen]}
          >
            <Shirt kit={kit} size={38} />
            <Txt variant={kit === value ? 'captionStrong' : 'caption'} lines={1}>
              {KITS[kit].label}
            </Txt>
          </Tap>
        ))}
      </View>
      <Txt variant="caption" tone="soft" align="center">
        {`The other team is in ${KITS[taken].label.toLowerCase()}. Pick it to swap kits.`}
      </Txt>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  kit: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  chosen: { borderColor: colors.slate },
}));
