import { getDocumentAsync } from 'expo-document-picker';

import { Refusal } from '@/lib/refusal';

import type { TextFileRequest } from './files-types';

export async function pickTextFile({
  types,
  maxBytes,
  tooLarge,
}: TextFileRequest): Promise<string | undefined> {
  // By default the picker reads the whole file into a data URL, whatever its size.
  const picked = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!picked?.file) return undefined;
  URL.revokeObjectURL(picked.uri);
  if (picked.file.size > maxBytes) throw new Refusal(tooLarge);
  return picked.file.text();
}
