import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { ClearDraft } from '@/components/setup/clear-draft';
import { ClockCard } from '@/components/setup/clock-card';
import { FormatCard } from '@/components/setup/format-card';
import { TeamsCard } from '@/components/setup/teams-card';
import { useSetupForm } from '@/components/setup/use-setup-form';
import { VenueEntry } from '@/components/setup/venue-entry';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { matchHref } from '@/hooks/navigation';
import type { MatchSetup } from '@/lib/match/types';
import { draftValues, keepDraftValues, startDraft, useDraft } from '@/store/draft';
import { useSettings } from '@/store/settings';

export default function NewMatch(): ReactNode {
  const [opening] = useState(draftValues);
  const etHalfMin = useSettings((settings) => settings.etHalfMin);
  const form = useSetupForm(opening, etHalfMin);
  const sheets = useDraft((draft) => draft.sheets);
  // The screen stays up while it slides away, and must make neither a second match nor a new draft.
  const started = useRef(false);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (!started.current) keepDraftValues(values);
        },
      }),
    [form],
  );
  const start = (setup: MatchSetup): void => {
    if (started.current) return;
    started.current = true;
    router.replace(matchHref(startDraft(setup)));
  };
  return (
    <Screen
      title="New match"
      right={<ClearDraft form={form} />}
      footer={
        <Button grow testID="start-match" label="Start" onPress={() => void form.handleSubmit(start)()} />
      }
    >
      <TeamsCard fromHistory form={form} sheets={sheets} onOpenSheets={() => router.navigate('/sheet')} />
      <FormatCard form={form} />
      <ClockCard form={form} />
      <VenueEntry form={form} />
    </Screen>
  );
}
