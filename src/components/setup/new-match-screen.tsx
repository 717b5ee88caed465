import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { matchHref } from '@/hooks/navigation';
import type { MatchSetup } from '@/lib/match/types';
import { draftValues, keepDraftValues, startDraft, useDraft } from '@/store/draft';
import { useSettings } from '@/store/settings';

import { ClearDraft } from './clear-draft';
import { ClockCard } from './clock-card';
import { FormatCard } from './format-card';
import { TeamsCard } from './teams-card';
import { useSetupForm } from './use-setup-form';
import { VenueEntry } from './venue-entry';

export function NewMatchScreen(): ReactNode {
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
