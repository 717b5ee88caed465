import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { ColorName } from '@/constants/tokens';
import { FATES, type Fate } from '@/lib/backup/merge';
import { newestFirst } from '@/lib/history/row';
import { counted } from '@/lib/numbers';
import { fullDate, resultText } from '@/lib/report/occasion';
import { closeBackupTask, type Preview } from '@/store/backup-task';
import { restore } from '@/store/restore';

const NAMES_SHOWN = 3;
const TOP = { alignItems: 'flex-start' } as const;

interface Part {
  icon: IconName;
  tone: ColorName;
  title: string;
  note?: string;
  names?: string[];
}

/** Each title follows a count of matches. */
const FATE_PARTS: Record<Fate, Part> = {
  new: { icon: 'add-circle-outline', tone: 'brand', title: 'to add' },
  ahead: {
    icon: 'arrow-up-circle-outline',
    tone: 'brand',
    title: 'to update',
    note: 'The file carries on from what is here.',
  },
  diverged: {
    icon: 'git-branch-outline',
    tone: 'warn',
    title: 'changed in both places',
    note: 'Yours stays, and the file’s is added beside it.',
  },
  behind: {
    icon: 'shield-checkmark-outline',
    tone: 'soft',
    title: 'newer here',
    note: 'Yours stays as it is.',
  },
  same: { icon: 'checkmark-circle-outline', tone: 'soft', title: 'already here' },
};

function partsOf({ matches, unreadable, ruleSets }: Preview): Part[] {
  const parts = FATES.flatMap((fate): Part[] => {
    const rows = matches.flatMap((match) => (match.fate === fate ? match.row : [])).sort(newestFirst);
    const title = `${counted(rows.length, 'match', 'matches')} ${FATE_PARTS[fate].title}`;
    const names = fate === 'same' ? [] : rows.map((row) => resultText(row, row.score));
    return rows.length > 0 ? [{ ...FATE_PARTS[fate], title, names }] : [];
  });
  if (unreadable > 0)
    parts.push({
      icon: 'warning-outline',
      tone: 'warn',
      title: `${counted(unreadable, 'match', 'matches')} left out`,
      note: 'Damaged, or from a newer Ruckside. Keep the file.',
    });
  if (ruleSets.length > 0)
    parts.push({
      ...FATE_PARTS.new,
      title: `${counted(ruleSets.length, 'rule set')} to add`,
      names: ruleSets.map((set) => set.name),
    });
  return parts;
}

function PartRow({ icon, tone, title, note, names = [] }: Part): ReactNode {
  const more = names.length > NAMES_SHOWN ? [`and ${names.length - NAMES_SHOWN} more`] : [];
  return (
    <>
      <Divider />
      <Row gap={10} style={TOP}>
        <Icon name={icon} tone={tone} />
        <Column grow gap={3}>
          <Txt testID="restore-part" variant="strong">
            {title}
          </Txt>
          {note !== undefined && (
            <Txt variant="caption" tone={tone}>
              {note}
            </Txt>
          )}
          {[...names.slice(0, NAMES_SHOWN), ...more].map((name, index) => (
            <Txt key={index} variant="caption" tone="slate">
              {name}
            </Txt>
          ))}
        </Column>
      </Row>
    </>
  );
}

/** What a restore would do, before it does anything. */
export function RestoreSheet({ preview }: { preview: Preview }): ReactNode {
  const { backup, matches, ruleSets, settings } = preview;
  const [withSettings, setWithSettings] = useState(settings === 'suggested');
  const adds = withSettings || ruleSets.length > 0 || matches.some((match) => match.id !== undefined);
  return (
    <Sheet
      title="Restore"
      note={`File made ${fullDate(backup.createdAt)}`}
      onClose={closeBackupTask}
      footer={
        <Button
          testID="confirm"
          preset={adds ? 'primary' : 'quiet'}
          label={adds ? 'Restore' : 'Done'}
          onPress={adds ? () => void restore(backup, withSettings) : closeBackupTask}
        />
      }
    >
      <Txt variant="prose" tone="slate">
        {adds ? 'No match on this device will be deleted.' : 'This file has nothing new to add.'}
      </Txt>
      {partsOf(preview).map((part) => (
        <PartRow key={part.title} {...part} />
      ))}
      {settings && (
        <>
          <Divider />
          <SwitchRow
            testID="restore-settings"
            icon="settings-outline"
            label="Use the file’s settings"
            note="Theme, vibration and match defaults"
            value={withSettings}
            onChange={setWithSettings}
          />
        </>
      )}
    </Sheet>
  );
}
