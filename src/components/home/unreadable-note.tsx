import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { counted } from '@/lib/numbers';
import { loadMatches, useMatches } from '@/store/matches';

/** Says so when the list is missing matches that are still on the device. */
export function UnreadableNote(): ReactNode {
  const count = useMatches((state) => state.unreadable.length);
  if (count === 0) return null;
  return (
    <Card role="alert" style={[layout.row, styles.note]}>
      <Icon name="warning-outline" tone="warn" />
      <Txt
        style={layout.grow}
      >{`${counted(count, 'match', 'matches')} could not be read. Nothing has been deleted.`}</Txt>
      <Button preset="link" label="Try again" onPress={() => void loadMatches()} />
    </Card>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACE.md, marginHorizontal: SPACE.md } });
