import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/shell/screen';
import { Column } from '@/components/ui/stack';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import type { MatchDoc } from '@/lib/match/types';

import { AddEventButton } from './add-event-button';
import { LogList } from './log-list';

export function LogScreen({ doc }: { doc: MatchDoc }): ReactNode {
  return (
    <Screen
      title="Match log"
      back={matchHref(doc.match.id)}
      right={<AddEventButton doc={doc} />}
      scroll={false}
    >
      <Column grow style={styles.page}>
        <LogList doc={doc} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { paddingTop: SPACE.md, paddingHorizontal: SPACE.md } });
