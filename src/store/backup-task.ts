import { create } from 'zustand';

import type { Placing } from '@/lib/backup/merge';
import type { MatchRow } from '@/lib/history/row';
import { Refusal } from '@/lib/refusal';
import type { RuleSet } from '@/lib/setup/rule-sets';

import type { Backup } from './backup-format';

/** Drawing the bar for every match would take longer than the work. */
const PROGRESS_STEPS = 25;

export interface Preview {
  backup: Backup;
  matches: (Placing & { row: MatchRow })[];
  /** How many matches in the file are damaged or from a newer version. */
  unreadable: number;
  ruleSets: RuleSet[];
  /** Absent if the file's settings are the ones in use. `suggested` if none were ever chosen here. */
  settings?: 'suggested' | 'offered';
}

interface BackupTask {
  /** `share` is how much is done, from 0 to 1. */
  working?: { label: string; share: number };
  preview?: Preview;
  problem?: { title: string; message: string };
}

/** The one backup or restore under way. It carries on if its screen is left. */
export const useBackupTask = create<BackupTask>(() => ({}));

export function closeBackupTask(): void {
  useBackupTask.setState({}, true);
}

interface TaskWords {
  label: string;
  /** Heads any problem. */
  title: string;
  /** For a failure that is not a `Refusal`, which has its own words. */
  message: string;
}

/** Runs `work`, unless other work is under way, and shows what it returns or why it failed. */
export async function runTask(
  { label, title, message }: TaskWords,
  work: (progress: (done: number, total: number) => void) => Promise<BackupTask>,
): Promise<void> {
  if (useBackupTask.getState().working) return;
  const progress = (done: number, total: number): void => {
    if (done % Math.ceil(total / PROGRESS_STEPS) === 0)
      useBackupTask.setState({ working: { label, share: done / total } }, true);
  };
  progress(0, 1);
  const outcome = await work(progress).catch((error: unknown) => ({
    problem: { title, message: error instanceof Refusal ? error.message : message },
  }));
  useBackupTask.setState(outcome, true);
}
