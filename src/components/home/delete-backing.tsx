import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/stack';
import { themedStyles } from '@/hooks/use-theme';

/** How far a row slides. Letting go past half of it asks to delete. */
export const SWIPE_WIDTH = 88;

export interface SwipeProps {
  onSwipe: () => void;
  children: ReactNode;
}

/** What a swipe uncovers. */
export function DeleteBacking(): ReactNode {
  return (
    <View aria-hidden style={[layout.centre, useStyles().backing]}>
      <Icon name="trash-outline" size={24} tone="inverse" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backing: { width: SWIPE_WIDTH, backgroundColor: colors.live },
}));
