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
  const picked = (await getDocumentAsync({ type: types })).assets?.[0];
  if (!picked) return undefined;
  // The picker hands over a copy in the app's cache, never the user's own file.
  const copy = new File(picked.uri);
  try {
    if (copy.size > maxBytes) throw new Refusal(tooLarge);
    return await copy.text();
  } finally {
    copy.delete();
  }
}
