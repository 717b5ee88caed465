import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { counted } from '@/lib/numbers';
import { backUp } from '@/store/backup';
import { useBackupTask } from '@/store/backup-task';
import { useMatches } from '@/store/matches';
import { previewRestore } from '@/store/restore';

import { RestoreSheet } from './restore-sheet';
import { TaskProblem, TaskProgress } from './task-status';

export function BackupCard(): ReactNode {
  const count = useMatches((state) => state.rows.length);
  const busy = useBackupTask((task) => task.working !== undefined);
  const preview = useBackupTask((task) => task.preview);
  return (
    <Card title="Backup" aside={<TaskProgress />}>
      <LinkRow
        testID="back-up"
        icon="archive-outline"
        label="Back up everything"
        note={`${counted(count, 'match', 'matches')}, squads, rule sets and settings`}
        disabled={busy}
        onPress={() => void backUp()}
      />
      <Divider />
      <LinkRow
        testID="restore-backup"
        icon="folder-open-outline"
        label="Restore from a file"
        note="A backup, or a match from another scorer"
        disabled={busy}
        onPress={() => void previewRestore()}
      />
      {preview && <RestoreSheet preview={preview} />}
      <TaskProblem />
    </Card>
  );
}
