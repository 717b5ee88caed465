import type { View } from 'react-native';

import { sharer } from '@/device/share';
import type { ShareOutcome } from '@/device/share-types';
import { now } from '@/device/time';
import type { MatchDoc, ShareMark } from '@/lib/match/types';
import { matchFileName, type TextFile } from '@/lib/report/file-name';
import { markOf, setShareMarks } from '@/lib/share/marks';

import { runCommand } from './matches';
import { showNotice } from './notices';

const OUTCOME_TEXTS: Record<ShareOutcome, string | undefined> = {
  shared: 'Shared',
  unknown: 'Marked as shared',
  copied: 'Copied, ready to paste',
  saved: 'Saved to your downloads',
  failed: 'Could not share. Try again',
  cancelled: undefined,
};

/**
 * Shares a message or the image card, and answers whether it went. The mark is made from `previewed`, so
 * whatever was logged while the share sheet was open is still news. `since` is the mark that it follows.
 */
export async function shareUpdate(
  previewed: MatchDoc,
  content: string | View,
  since: ShareMark | undefined,
): Promise<boolean> {
  const { match } = previewed;
  const outcome = await (typeof content === 'string'
    ? sharer.text(content)
    : sharer.picture(content, matchFileName(match, '.png')));
  const sent = outcome !== 'failed' && outcome !== 'cancelled';
  if (sent) runCommand(match.id, setShareMarks([markOf(previewed, now()), ...(since ? [since] : [])]));
  const text = OUTCOME_TEXTS[outcome];
  const takeBack = {
    label: 'Not sent?',
    testID: 'not-sent',
    run: () => runCommand(match.id, setShareMarks(match.shareMarks)),
  };
  if (text) showNotice({ text, action: sent && outcome !== 'shared' ? takeBack : undefined });
  return sent;
}

export async function copyText(message: string): Promise<void> {
  const copied = (await sharer.copy(message)) === 'copied';
  showNotice({ text: (copied && OUTCOME_TEXTS.copied) || 'Could not copy. Try again' });
}

/** Hands a file to the share sheet, and says so if that failed or it became a download. */
export async function shareFile(file: TextFile): Promise<ShareOutcome> {
  const outcome = await sharer.file(file);
  const text = (outcome === 'failed' || outcome === 'saved') && OUTCOME_TEXTS[outcome];
  if (text) showNotice({ text });
  return outcome;
}
