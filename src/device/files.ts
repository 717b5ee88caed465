import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { Refusal } from '@/lib/refusal';

import type { TextFileRequest } from './files-types';

/** The text of a file that the user picks, or undefined if they cancel. */
export async function pickTextFile({
  types,
  maxBytes,
  tooLarge,
}: TextFileRequest): Promise<string | undefined> {
  // By default the picker copies the file before its size is known, on Android's main thread.
  const picked = (await getDocumentAsync({ type: types, copyToCacheDirectory: false })).assets?.[0];
  if (!picked) return undefined;
  const file = new File(picked.uri);
  try {
    if ((picked.size ?? file.size) > maxBytes) throw new Refusal(tooLarge);
    return await file.text();
  } finally {
    // iOS always hands over a temporary copy. Android hands over the user's own file.
    if (process.env.EXPO_OS === 'ios') file.delete();
  }
}
