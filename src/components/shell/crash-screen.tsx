import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Txt } from '@/components/ui/txt';
import { matchHref } from '@/hooks/navigation';
import type { MatchRow } from '@/lib/history/row';
import { resultText } from '@/lib/report/occasion';
import { useMatches } from '@/store/matches';

import { BareScreen } from './bare-screen';

function lastScored(rows: readonly MatchRow[]): MatchRow | undefined {
  return rows
    .filter((row) => row.status !== 'finished')
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))[0];
}

/** Takes the place of a screen that threw. With `whole`, the navigator went too, and only a retry is left. */
export function CrashScreen({ error, retry, whole }: ErrorBoundaryProps & { whole?: boolean }): ReactNode {
  const running = useMatches((state) => lastScored(state.rows));
  const leave = (): void => {
    router.dismissTo(running ? matchHref(running.id) : '/');
    // The screen that threw may be the very one that is asked for.
    void retry();
  };
  return (
    <BareScreen
      buttons={
        <>
          {!whole && (
            <Button
              testID="leave-crash"
              label={running ? 'Back to the match' : 'See all matches'}
              onPress={leave}
            />
          )}
          <Button
            testID="retry"
            preset={whole ? 'primary' : 'quiet'}
            label="Try again"
            onPress={() => void retry()}
          />
        </>
      }
    >
      <EmptyState
        icon="bandage-outline"
        title="This screen went down"
        message={`Nothing you logged is lost${running ? ', and the match clock has kept its time.' : '.'}`}
      >
        {running && (
          <Txt variant="name" align="center">
            {resultText(running, running.score)}
          </Txt>
        )}
        <Txt selectable variant="caption" tone="soft" align="center" lines={3}>
          {String(error)}
        </Txt>
      </EmptyState>
    </BareScreen>
  );
}
