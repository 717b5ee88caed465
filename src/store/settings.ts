import type * as v from 'valibot';

import { FIRST_CHOICE } from '@/lib/share/choices';

import { createRecordStore } from './record-store';
import { settingsSchema } from './schemas';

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
