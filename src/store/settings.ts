import * as v from 'valibot';

import { CLOCK_MODES } from '@/lib/match/types';
import { CHANNELS, FIRST_CHOICE, SHARE_FORMATS, SHARE_SCOPES } from '@/lib/share/choices';

import { createRecordStore } from './record-store';

const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  clockMode: v.picklist(CLOCK_MODES),
  durationMin: v.number(),
  etHalfMin: v.number(),
  vibration: v.boolean(),
  /** The last choices on the Share screen. */
  share: v.optional(
    v.object({
      format: v.picklist(SHARE_FORMATS),
      scope: v.picklist(SHARE_SCOPES),
      channel: v.picklist(CHANNELS),
    }),
    FIRST_CHOICE,
  ),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const settings = createRecordStore<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initial: {
    theme: 'system',
    clockMode: 'up',
    durationMin: 80,
    etHalfMin: 10,
    vibration: true,
    share: FIRST_CHOICE,
  },
});

export const useSettings = settings.useRecord;
export const loadSettings = settings.load;

export function changeSettings(changes: Partial<Settings>): void {
  settings.change((current) => ({ ...current, ...changes }));
}
