import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MatchList } from '@/components/home/match-list';
import { UnreadableNote } from '@/components/home/unreadable-note';
import { Screen } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Wordmark } from '@/components/ui/mark';
import { useMatches } from '@/store/matches';

function History(): ReactNode {
  const rows = useMatches((state) => state.rows);
  if (rows.length > 0) return <MatchList rows={rows} />;
  return (
    <EmptyState
      icon="stopwatch-outline"
      title="No matches yet"
      message="Name two teams and you are ready for kick-off. No signal or account needed."
    />
  );
}

export default function Home(): ReactNode {
  return (
    <Screen
      back={false}
      scroll={false}
      title={
        <View accessible role="heading" aria-level={1} aria-label="Ruckside">
          <Wordmark />
        </View>
      }
      left={
        <Button
          testID="open-season"
          preset="plain"
          icon="podium-outline"
          label="Season"
          onPress={() => router.navigate('/season')}
        />
      }
      right={
        <IconButton
          testID="open-settings"
          icon="settings-outline"
          label="Settings"
          size={24}
          onPress={() => router.navigate('/settings')}
        />
      }
      footer={
        <Button
          grow
          testID="new-match"
          icon="add"
          label="New match"
          onPress={() => router.navigate('/new')}
        />
      }
    >
      <UnreadableNote />
      <History />
    </Screen>
  );
}
