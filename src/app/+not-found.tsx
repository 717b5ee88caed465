import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export default function NotFound(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="flag-outline"
        title="That one is in touch"
        message="There is no screen at this address."
      >
        <Button label="See all matches" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
