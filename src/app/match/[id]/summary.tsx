import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MatchRoute } from '@/components/shell/match-route';
import { Screen } from '@/components/shell/screen';
import { PeriodsCard } from '@/components/summary/periods-card';
import { ResultHeader } from '@/components/summary/result-header';
import { ScorersCard } from '@/components/summary/scorers-card';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import { reopenMatch } from '@/lib/match/period-commands';
import type { MatchDoc } from '@/lib/match/types';
import { runCommand } from '@/store/matches';

function Summary({ doc }: { doc: MatchDoc }): ReactNode {
  const { id, status } = doc.match;
  const finished = status === 'finished';
  const reopen = (): void => {
    if (runCommand(id, reopenMatch)) router.replace(matchHref(id));
  };
  return (
    <Screen
      title="Summary"
      back={finished ? '/' : matchHref(id)}
      right={finished && <Button testID="reopen" preset="plain" label="Reopen" onPress={reopen} />}
      header={<ResultHeader doc={doc} />}
      footer={
        <>
          <Button
            grow
            testID="open-log"
            preset="quiet"
            icon="list-outline"
            label="Log"
            onPress={() => router.navigate(`/match/${id}/log`)}
          />
          <Button
            grow
            testID="open-players"
            preset="quiet"
            icon="people-outline"
            label="Players"
            onPress={() => router.navigate(`/match/${id}/players`)}
          />
        </>
      }
    >
      <ScorersCard doc={doc} />
      <PeriodsCard doc={doc} />
      <Card style={styles.links}>
        <LinkRow
          testID="open-details"
          icon="create-outline"
          label="Match details"
          value="Names, kits, venue"
          onPress={() => router.navigate(`/match/${id}/details`)}
        />
      </Card>
    </Screen>
  );
}

export default function MatchSummary(): ReactNode {
  return <MatchRoute screen={Summary} />;
}

const styles = StyleSheet.create({ links: { paddingVertical: SPACE.xs } });
