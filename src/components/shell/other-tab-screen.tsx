import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { takeOver, type Elsewhere } from '@/store/launch';

import { BareScreen } from './bare-screen';

const MESSAGES: Record<Elsewhere, string> = {
  moved:
    'Ruckside runs in one tab at a time, so that neither can overwrite the other. Your matches carry on there.',
  waiting: 'That tab has not answered. Close it, or carry on here from what it last saved.',
  unsaved: 'That tab has changes that it could not save. Keep it open, and make room on this device.',
};

export function OtherTabScreen({ why }: { why: Elsewhere }): ReactNode {
  const label = why === 'unsaved' ? 'Try again' : 'Use this tab';
  return (
    <BareScreen buttons={<Button testID="take-over" label={label} onPress={() => takeOver(why)} />}>
      <EmptyState icon="browsers-outline" title="Open in another tab" message={MESSAGES[why]} />
    </BareScreen>
  );
}
