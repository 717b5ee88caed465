import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/list-row';

export function HealthSwitch(state: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  return (
    <SwitchRow
      testID="share-health"
      icon="medkit-outline"
      label="Include health details"
      note="Assessments and reasons for a change stay private unless this is on"
      {...state}
    />
  );
}
