import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { LeaveGuard } from '@/components/shell/leave-guard';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FORMATS } from '@/constants/formats';
import { matchHref } from '@/hooks/navigation';
import { sheetsOf } from '@/lib/match/sheets';
import type { MatchDoc } from '@/lib/match/types';
import { correctDetails, valuesOf } from '@/lib/setup/match-form';
import { runCommand } from '@/store/matches';

import { ClockCard } from './clock-card';
import { RulesLine } from './rules-line';
import { TeamsCard } from './teams-card';
import { useSetupForm } from './use-setup-form';
import { VenueEntry } from './venue-entry';

export function DetailsScreen({ doc }: { doc: MatchDoc }): ReactNode {
  const { id, format, rules, etHalfMin } = doc.match;
  const form = useSetupForm(valuesOf(doc.match), etHalfMin);
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState(false);
  const save = form.handleSubmit((setup) => {
    runCommand(id, correctDetails(setup));
    setSaved(true);
  });
  return (
    <Screen
      title="Match details"
      back={matchHref(id)}
      footer={<Button grow testID="save-details" label="Save" onPress={() => void save()} />}
    >
      <TeamsCard
        form={form}
        sheets={sheetsOf(doc)}
        onOpenSheets={() => router.navigate(`/match/${id}/sheet`)}
      />
      <ClockCard form={form} />
      <VenueEntry form={form} />
      <Card title={`${FORMATS[format].label} rules`}>
        <RulesLine format={format} rules={rules} />
      </Card>
      <LeaveGuard changed={isDirty} saved={saved} back={matchHref(id)} />
    </Screen>
  );
}
