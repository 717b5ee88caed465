import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LogList } from '@/components/log/log-list';
import { Column } from '@/components/ui/stack';
import { SPACE } from '@/constants/tokens';
import type { MatchDoc } from '@/lib/match/types';

/** The log beside the pad. It follows a moment later, so that it never holds up a tap. */
export function SideLog({ doc }: { doc: MatchDoc }): ReactNode {
  return (
    <Column grow style={styles.margin}>
      <LogList doc={useDeferredValue(doc)} />
    </Column>
  );
}

const styles = StyleSheet.create({ margin: { padding: SPACE.sm } });
