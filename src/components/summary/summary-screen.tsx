import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import { reopenMatch } from '@/lib/match/period-commands';
import type { MatchDoc } from '@/lib/match/types';
import { runCommand } from '@/store/matches';

import { ChangesCard } from './changes-card';
import { ChartCard } from './chart-card';
import { MoreCard } from './more-card';
import { PeriodsCard } from './periods-card';
import { ResultHeader } from './result-header';
import { ScorersCard } from './scorers-card';
import { StatsCard } from './stats-card';

export function SummaryScreen({ doc }: { doc: MatchDoc }): ReactNode {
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
            style={styles.third}
            testID="open-log"
            preset="quiet"
            icon="list-outline"
            label="Log"
            onPress={() => router.navigate(`/match/${id}/log`)}
          />
          <Button
            style={styles.third}
            testID="open-players"
            preset="quiet"
            icon="people-outline"
            label="Players"
            onPress={() => router.navigate(`/match/${id}/players`)}
          />
          <Button
            style={styles.third}
            testID="open-share"
            icon="share-outline"
            label="Share"
            onPress={() => router.navigate(`/match/${id}/share`)}
          />
        </>
      }
    >
      <ScorersCard doc={doc} />
      <ChartCard doc={doc} />
      <StatsCard doc={doc} />
      <PeriodsCard doc={doc} />
      <ChangesCard doc={doc} />
      <MoreCard doc={doc} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  third: { flexGrow: 1, flexShrink: 1, gap: 6, paddingHorizontal: SPACE.sm },
});
