import type { ReactNode } from 'react';

import { TextEntry } from './form-fields';
import type { SetupForm } from './use-setup-form';

export function VenueEntry({ form }: { form: SetupForm }): ReactNode {
  return (
    <TextEntry
      raised
      control={form.control}
      name="venue"
      testID="venue"
      label="Venue"
      icon="location-outline"
      placeholder="Venue (optional)"
      autoCapitalize="words"
    />
  );
}
