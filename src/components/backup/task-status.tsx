import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { closeBackupTask, useBackupTask } from '@/store/backup-task';

export function TaskProgress(): ReactNode {
  const label = useBackupTask(({ working }) => working?.label);
  const percent = useBackupTask(({ working }) => Math.floor((working?.share ?? 0) * 100));
  if (!label) return null;
  return (
    <Txt role="progressbar" aria-label={label} aria-valuenow={percent} variant="captionStrong" tone="brand">
      {`${label} · ${percent}%`}
    </Txt>
  );
}

export function TaskProblem(): ReactNode {
  const problem = useBackupTask((task) => task.problem);
  if (!problem) return null;
  return (
    <Sheet
      title={problem.title}
      badge={<Icon name="warning-outline" size={24} tone="warn" />}
      footer={<Button testID="confirm" preset="quiet" label="OK" onPress={closeBackupTask} />}
      onClose={closeBackupTask}
    >
      <Txt testID="backup-problem" role="alert" variant="prose" tone="slate">
        {problem.message}
      </Txt>
    </Sheet>
  );
}
