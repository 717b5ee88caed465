import * as v from 'valibot';

import { pendingPhoto, pickPhoto, type Photo, type PhotoSource } from '@/device/photo';
import { TEAMS, type Team } from '@/lib/match/types';

import { createRecordStore } from './record-store';
import { finishSaving } from './write-queue';

/** Where the user was when the camera opened. A phone may end the app to make room for it. */
export interface Errand {
  team: Team;
  /** Absent for the match being set up. */
  matchId?: string;
}

const record = createRecordStore<{ errand?: Errand }>({
  key: 'photo-errand',
  version: 1,
  schema: v.object({
    errand: v.optional(
      v.object({
        team: v.picklist(TEAMS),
        matchId: v.optional(v.string()),
      }),
    ),
  }),
  initial: {},
});

let recovered: Photo | undefined;

export async function fetchPhoto(source: PhotoSource, errand: Errand): Promise<Photo | undefined> {
  record.change(() => ({ errand }));
  // A browser opens its file chooser only straight from a tap, and the gallery is the lesser risk.
  if (source === 'camera') await finishSaving();
  try {
    return await pickPhoto(source);
  } finally {
    record.change(() => ({}));
  }
}

/** At launch: the errand that a kill cut short, if its photo came through. */
export async function recoverErrand(): Promise<Errand | undefined> {
  await record.load();
  const { errand } = record.useRecord.getState();
  if (!errand) return undefined;
  record.change(() => ({}));
  recovered = await pendingPhoto();
  return recovered && errand;
}

export function takeRecoveredPhoto(): Photo | undefined {
  const photo = recovered;
  recovered = undefined;
  return photo;
}
