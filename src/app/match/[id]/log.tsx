import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AddEventButton } from '@/components/log/add-event-button';
import { LogList } from '@/components/log/log-list';
import { MatchRoute } from '@/components/shell/match-route';
import { Screen } from '@/components/shell/screen';
import { Column } from '@/components/ui/stack';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import type { MatchDoc } from '@/lib/match/types';

function MatchLog({ doc }: { doc: MatchDoc }): ReactNode {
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

export default function LogRoute(): ReactNode {
  return <MatchRoute screen={MatchLog} />;
}

const styles = StyleSheet.create({ page: { paddingTop: SPACE.md, paddingHorizontal: SPACE.md } });
