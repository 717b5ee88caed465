import { router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useRouteMatch } from '@/hooks/use-route-match';
import type { MatchDoc } from '@/lib/match/types';

import { Screen } from './screen';

/** Shows a screen for the match that the route names, or says why it cannot. */
export function MatchRoute({ screen: Content }: { screen: ComponentType<{ doc: MatchDoc }> }): ReactNode {
  const doc = useRouteMatch();
  if (typeof doc !== 'string') return <Content key={doc.match.id} doc={doc} />;
  return (
    <Screen title="Match">
      {doc === 'missing' && (
        <EmptyState
          icon="help-circle-outline"
          title="This match cannot be opened"
          message="It was deleted, or it could not be read from this device."
        >
          <Button label="See all matches" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
