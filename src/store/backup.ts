import { MAX_BACKUP_MB, MEGABYTE } from '@/constants/limits';
import { now } from '@/device/time';
import type { MatchDoc } from '@/lib/match/types';
import { counted } from '@/lib/numbers';
import { Refusal } from '@/lib/refusal';
import { fileName, matchFileName } from '@/lib/report/file-name';
import { sortableDate } from '@/lib/report/occasion';
import { isoOf } from '@/lib/time';

import { encodeBackup, encodeUnread } from './backup-format';
import { runTask } from './backup-task';
import { encodeMatch } from './match-format';
import { storedIds } from './match-records';
import { inspectMatch, useMatches } from './matches';
import { useRuleSets } from './rule-sets';
import { useSettings } from './settings';
import { shareFile } from './sharing';

const ENDING = '.ruckside';
const mimeType = 'application/octet-stream';

const WORDS = {
  label: 'Gathering matches',
  title: 'No backup was made',
  message: 'Your matches could not be read from this device. Try again.',
};

/** Hands one match, finished or in play, to another scorer, who opens it with Restore. */
export async function sendMatch(doc: MatchDoc): Promise<void> {
  const createdAt = isoOf(now());
  // On a phone whose clock is behind, the match goes on from `updatedAt`, so that is the moment of sending.
  const lines = [encodeMatch({ ...doc, match: { ...doc.match, updatedAt: createdAt } })];
  const text = encodeBackup({ createdAt, ruleSets: [], lines });
  await shareFile({ name: matchFileName(doc.match, ENDING), mimeType, text });
}

function shortfall(copied: number, missed: number): string {
  const matches = (count: number): string => counted(count, 'match', 'matches');
  return [
    missed > 0 && `It lacks ${matches(missed)} that this device would not read. Try again later.`,
    copied > 0 && `It holds ${matches(copied)} that this version cannot open, copied exactly as stored.`,
    'Everything else is in it.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Hands everything on the device to the share sheet, as one file. */
export function backUp(): Promise<void> {
  return runTask(WORDS, async (progress) => {
    // Memory has the matches that a full device could not save, and storage those that Home could not list.
    const ids = [...new Set([...useMatches.getState().rows.map((row) => row.id), ...(await storedIds())])];
    const lines: string[] = [];
    let [copied, missed] = [0, 0];
    for (const [done, id] of ids.entries()) {
      progress(done, ids.length);
      const { doc, unreadable, texts } = await inspectMatch(id);
      if (doc) lines.push(encodeMatch(doc));
      else if (texts) {
        lines.push(encodeUnread(texts));
        copied++;
      } else if (unreadable) missed++;
    }

    const createdAt = isoOf(now());
    const rest = { createdAt, ruleSets: useRuleSets.getState(), settings: useSettings.getState() };
    const text = encodeBackup({ ...rest, lines });
    // No character takes more than three bytes, so a backup of ten seasons is never measured.
    const limit = MAX_BACKUP_MB * MEGABYTE;
    if (text.length * 3 > limit && new TextEncoder().encode(text).length > limit)
      throw new Refusal(
        `A backup holds ${MAX_BACKUP_MB} MB. Send some old matches singly, then delete them.`,
      );

    const name = fileName('Ruckside backup', sortableDate(createdAt) + ENDING);
    const outcome = await shareFile({ name, mimeType, text });
    if (copied + missed === 0 || outcome === 'cancelled' || outcome === 'failed') return {};
    return { problem: { title: 'About this backup', message: shortfall(copied, missed) } };
  });
}
