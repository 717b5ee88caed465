import { MAX_BACKUP_MB, MEGABYTE } from '@/constants/limits';
import { pickTextFile } from '@/device/files';
import { newRuleSets, placeMatch, type Placing } from '@/lib/backup/merge';
import { rowOf } from '@/lib/history/row';
import { originalId, withId } from '@/lib/match/copies';
import type { Match } from '@/lib/match/types';
import { counted } from '@/lib/numbers';
import { Refusal } from '@/lib/refusal';

import { decodeBackup, decodeLine, type Backup } from './backup-format';
import { runTask, type Preview } from './backup-task';
import { tidyIndex } from './match-archive';
import { storedIds } from './match-records';
import { inspectMatch, receiveMatch, useMatches } from './matches';
import { showNotice } from './notices';
import { saveRuleSet, useRuleSets } from './rule-sets';
import { changeSettings, useSettings, type Settings } from './settings';
import { finishSaving } from './write-queue';

// A phone knows no type for the file's ending, and messaging apps relabel it, so any file may be picked.
const BACKUP_FILE = {
  types: ['*/*'],
  maxBytes: MAX_BACKUP_MB * MEGABYTE,
  tooLarge: `This file is over ${MAX_BACKUP_MB} MB, the most that a backup can be.`,
};

const READING = {
  label: 'Reading the file',
  title: 'Nothing was restored',
  message: 'The file could not be read. Save it to this device, then try again.',
};

const RESTORING = {
  label: 'Restoring matches',
  title: 'The restore stopped',
  message: 'This device could not save everything. Make room, then restore the file again to add the rest.',
};

/** Makes a function that sets a match against its copies on the device, those it has placed included. */
async function createPlacer(): Promise<(match: Match) => Promise<Placing>> {
  const families = new Map<string, Set<string>>();
  const enrol = (id: string): Set<string> => {
    const family = families.get(originalId(id)) ?? new Set();
    families.set(originalId(id), family.add(id));
    return family;
  };
  for (const id of await storedIds()) enrol(id);
  for (const { id } of useMatches.getState().rows) enrol(id);

  return async (match) => {
    const copies: Match[] = [];
    const taken = new Set<string>();
    for (const id of enrol(match.id)) {
      const { doc, unreadable } = await inspectMatch(id);
      if (doc) copies.push(doc.match);
      if (doc || unreadable) taken.add(id);
    }
    const placing = placeMatch(match, copies, taken);
    if (placing.id) enrol(placing.id);
    return placing;
  };
}

function settingsOffer({ settings }: Backup): Preview['settings'] {
  const inUse = (other: Settings): boolean =>
    JSON.stringify({ ...useSettings.getState(), ...other }) === JSON.stringify(useSettings.getState());
  if (!settings || inUse(settings)) return undefined;
  return inUse(useSettings.getInitialState()) ? 'suggested' : 'offered';
}

/** Has the user pick a file, and previews what restoring it would do. Nothing is changed. */
export async function previewRestore(): Promise<void> {
  // Some browsers never report a cancelled picker, so the work begins only once there is a file or a fault.
  const picking = pickTextFile(BACKUP_FILE);
  if ((await picking.catch(() => '')) === undefined) return;
  await runTask(READING, async (progress) => {
    const backup = decodeBackup((await picking) ?? '');
    const place = await createPlacer();
    const matches: Preview['matches'] = [];
    for (const [done, line] of backup.lines.entries()) {
      const doc = decodeLine(line);
      if (!doc) continue;
      progress(done, backup.lines.length);
      matches.push({ ...(await place(doc.match)), row: rowOf(doc) });
    }
    const unreadable = backup.lines.length - matches.length;
    const ruleSets = newRuleSets(backup.ruleSets, useRuleSets.getState());
    return { preview: { backup, matches, unreadable, ruleSets, settings: settingsOffer(backup) } };
  });
}

async function mustBeSaved(): Promise<void> {
  if (!(await finishSaving())) throw new Refusal(RESTORING.message);
}

/** Merges a previewed file into the device, a match at a time. Cut short, it can simply be run again. */
export function restore({ lines, ruleSets, settings }: Backup, withSettings: boolean): Promise<void> {
  return runTask(RESTORING, async (progress) => {
    // A deletion still waiting for its retry would take a restored match with it.
    await mustBeSaved();
    const place = await createPlacer();
    let restored = 0;
    try {
      for (const [done, line] of lines.entries()) {
        const doc = decodeLine(line);
        if (!doc) continue;
        progress(done, lines.length);
        // Placed afresh, since the match here may have changed since the preview.
        const { id } = await place(doc.match);
        if (!id) continue;
        await receiveMatch(withId(doc, id));
        await mustBeSaved();
        restored++;
      }
    } finally {
      await tidyIndex();
    }
    for (const set of newRuleSets(ruleSets, useRuleSets.getState())) saveRuleSet(set);
    if (withSettings && settings) changeSettings(settings);
    await mustBeSaved();
    showNotice({ text: restored > 0 ? `Restored ${counted(restored, 'match', 'matches')}` : 'Restored' });
    return {};
  });
}
