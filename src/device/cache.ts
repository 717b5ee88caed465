import { Directory, File, Paths } from 'expo-file-system';

import { MINUTE } from '@/lib/time';

import { now } from './time';

/** Where the share sheet, the photo picker and the image tools put their files. */
const FOLDERS = ['outbox', 'ImagePicker', 'ImageManipulator'];
/** A newer file may be a photo taken while the app was dead, or one that another app is still reading. */
const STALE_AFTER_MS = 10 * MINUTE;

/** Deletes the photos and shared files that a kill left behind. */
export async function sweepCache(): Promise<void> {
  const folders = FOLDERS.map((name) => new Directory(Paths.cache, name)).filter((folder) => folder.exists);
  for (const entry of folders.flatMap((folder) => folder.list()))
    if (entry instanceof File && now() - (entry.lastModified ?? 0) > STALE_AFTER_MS) entry.delete();
}
