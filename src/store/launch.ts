import { create } from 'zustand';

import { sweepCache } from '@/device/cache';
import { keepOffline } from '@/device/offline';
import { tabs } from '@/device/tabs';
import type { Elsewhere } from '@/device/tabs-types';

import { loadDraft } from './draft';
import { forgetArchive } from './match-archive';
import { loadMatches, openMatch, useMatches } from './matches';
import { loadRuleSets } from './rule-sets';
import { loadSettings } from './settings';
import { finishSaving, stopWriting } from './write-queue';

export type { Elsewhere };

export const useLaunch = create<{ phase: 'cold' | 'reading' | 'ready' | Elsewhere }>(() => ({
  phase: 'cold',
}));

export const { takeOver } = tabs;

function onElsewhere(phase: Elsewhere): void {
  if (phase === 'moved') stopWriting();
  useLaunch.setState({ phase });
}

/** Reads what the first screen needs: one match if it opens on that, or else the list. Never rejects. */
export async function launch(matchId?: string): Promise<void> {
  if (useLaunch.getState().phase !== 'cold') return;
  useLaunch.setState({ phase: 'reading' });
  await tabs.claim({ onElsewhere, finishSaving });
  forgetArchive();
  await Promise.all([
    loadSettings(),
    matchId ? openMatch(matchId) : loadMatches(),
    loadDraft(),
    loadRuleSets(),
  ]);
  if (useLaunch.getState().phase !== 'moved') useLaunch.setState({ phase: 'ready' });
}

/** The rest, once the first screen is up. */
export async function finishLaunch(): Promise<void> {
  if (!useMatches.getState().ready) await loadMatches();
  keepOffline();
  // Whatever it misses is still there for the next launch.
  await sweepCache().catch(() => undefined);
}
