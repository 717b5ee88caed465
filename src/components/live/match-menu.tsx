import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import type { Match } from '@/lib/match/types';

import type { OpenSheet } from './live-sheets';

export function MatchMenu({
  match: { id, status, period, abandoned },
  onOpen,
}: {
  match: Match;
  onOpen: OpenSheet;
}): ReactNode {
  const close = (): void => onOpen(undefined);
  const visit = (href: Href) => (): void => {
    close();
    router.push(href);
  };
  return (
    <Sheet title="Match" onClose={close}>
      <LinkRow
        testID="pocket-lock"
        icon="lock-closed-outline"
        label="Pocket lock"
        note="Ignores touches until you slide it open"
        onPress={() => onOpen('lock')}
      />
      <LinkRow
        testID="team-sheets"
        icon="shirt-outline"
        label="Team sheets"
        onPress={visit(`/match/${id}/sheet`)}
      />
      <LinkRow
        testID="open-summary"
        icon="stats-chart-outline"
        label="Summary so far"
        onPress={visit(`/match/${id}/summary`)}
      />
      <LinkRow
        testID="open-details"
        icon="create-outline"
        label="Match details"
        note="Names, colours, venue and clock"
        onPress={visit(`/match/${id}/details`)}
      />
      <Divider />
      {status === 'live' && (
        <LinkRow
          testID="cancel-start"
          icon="return-up-back"
          label="Started by mistake"
          note={period === 'h1' ? 'Go back to before kick-off' : 'Go back to the break'}
          onPress={() => onOpen('unstart')}
        />
      )}
      {!abandoned && (
        <LinkRow
          testID="abandon"
          icon="thunderstorm-outline"
          tone="live"
          label="Abandon match"
          onPress={() => onOpen('abandon')}
        />
      )}
    </Sheet>
  );
}
