import * as v from 'valibot';

import { areSoundLengths, isSoundMatch, isSoundRuleSet } from '@/lib/backup/soundness';
import type { MatchDoc } from '@/lib/match/types';
import { Refusal } from '@/lib/refusal';

import { decode } from './decode';
import { decodeMatch } from './match-format';
import type { MatchTexts } from './match-records';
import { matchSchema, ruleSetSchema, settingsSchema } from './schemas';

// A backup is JSON Lines: a header, then one match a line, so that it is read a match at a time.

const FORMAT = 'ruckside-backup';
const VERSION = 1;
const MAX_HEADER_LENGTH = 1_000_000;
const MAX_MATCHES = 100_000;
const MAX_RULE_SETS = 1000;

const markSchema = v.object({ format: v.literal(FORMAT), version: v.number() });

const headerSchema = v.object({
  version: v.literal(VERSION),
  createdAt: matchSchema.entries.createdAt,
  matches: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_MATCHES)),
  ruleSets: v.pipe(v.array(ruleSetSchema), v.maxLength(MAX_RULE_SETS)),
  settings: v.optional(settingsSchema),
});

/** A match that the app could not read when it made the backup. A later version may. */
const unreadSchema = v.object({ unread: v.object({ document: v.string(), tail: v.optional(v.string()) }) });

export interface Backup extends Omit<v.InferOutput<typeof headerSchema>, 'version' | 'matches'> {
  /** One for each match, not yet decoded. */
  lines: string[];
}

export function encodeUnread(texts: MatchTexts): string {
  return JSON.stringify({ unread: texts });
}

export function encodeBackup({ lines, ...rest }: Backup): string {
  const header = JSON.stringify({ format: FORMAT, version: VERSION, matches: lines.length, ...rest });
  return [header, ...lines, ''].join('\n');
}

const CUT_OFF = 'This backup is cut off or damaged. Send or copy it again, or try an earlier one.';

/** Throws a `Refusal` for anything but a whole backup that this version understands. */
export function decodeBackup(text: string): Backup {
  // Trimming drops the byte order mark that an editor may add.
  const [first = ''] = text.slice(0, MAX_HEADER_LENGTH).trimStart().split('\n', 1);
  const mark = decode(markSchema, first);
  if (!mark && !first.startsWith(`{"format":"${FORMAT}"`))
    throw new Refusal('This is not a Ruckside backup. Choose a file whose name ends in .ruckside.');
  if (mark && mark.version > VERSION)
    throw new Refusal('This backup is from a newer version of Ruckside. Update the app, then try again.');

  const header = decode(headerSchema, first);
  if (!header) throw new Refusal(CUT_OFF);
  const { createdAt, matches, ruleSets, settings } = header;
  const [, ...lines] = text.split('\n', matches + 2);
  const whole = lines.length === matches + 1 && lines.pop()?.trim() === '';
  if (!whole || !ruleSets.every(isSoundRuleSet) || (settings && !areSoundLengths(settings)))
    throw new Refusal(CUT_OFF);
  return { createdAt, ruleSets, settings, lines };
}

/** Undefined if the line is damaged or from a newer version. */
export function decodeLine(line: string): MatchDoc | undefined {
  const unread = line.startsWith('{"unread"') ? decode(unreadSchema, line)?.unread : undefined;
  const doc = decodeMatch(unread?.document ?? line, unread?.tail);
  return doc && isSoundMatch(doc) ? doc : undefined;
}
