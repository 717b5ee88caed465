import type { ReactNode } from 'react';

import { BackupCard } from '@/components/backup/backup-card';
import { Screen } from '@/components/shell/screen';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/list-row';
import { Pills, type Choice } from '@/components/ui/pills';
import { changeSettings, useSettings, type Settings } from '@/store/settings';

import { AboutCard } from './about-card';
import { DefaultsCard } from './defaults-card';

const THEMES: Choice<Settings['theme']>[] = [
  { value: 'system', label: 'System', testID: 'theme-system' },
  { value: 'light', label: 'Light', testID: 'theme-light' },
  { value: 'dark', label: 'Dark', testID: 'theme-dark' },
];

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  return (
    <Screen title="Settings">
      <Card title="Look and feel">
        <Pills
          even
          label="Theme"
          choices={THEMES}
          value={settings.theme}
          onChange={(theme) => changeSettings({ theme })}
        />
        <SwitchRow
          testID="vibration"
          label="Vibration"
          note="A tick for each entry, and a buzz when a timer ends"
          value={settings.vibration}
          onChange={(vibration) => changeSettings({ vibration })}
        />
      </Card>
      <DefaultsCard />
      <BackupCard />
      <AboutCard />
    </Screen>
  );
}
