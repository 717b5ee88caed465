import { Refusal } from '@/lib/refusal';

/** Stands in for the file picker: `text` is the file that the user picks next, and undefined a cancel. */
export const filePicker = (globalThis.fakeFilePicker ??= { text: undefined });

export async function pickTextFile({ maxBytes, tooLarge }) {
  if (filePicker.text?.length > maxBytes) throw new Refusal(tooLarge);
  return filePicker.text;
}
