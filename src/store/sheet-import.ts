import { create } from 'zustand';

import { MAX_LIST_BYTES, MAX_PHOTO_MEGAPIXELS } from '@/constants/limits';
import { pickTextFile } from '@/device/files';
import type { Photo, PhotoSource } from '@/device/photo';
import { askForCamera, discardPhoto, isCameraDenied } from '@/device/photo-access';
import { readText } from '@/device/reader';
import type { PerTeam, Team } from '@/lib/match/types';
import { Refusal } from '@/lib/refusal';
import { LIST_TOO_LARGE, parseSheet, refuseIfTooLarge, type FoundTeam } from '@/lib/sheet/parse';
import { previewOf, type PreviewList } from '@/lib/sheet/preview';
import type { Squad } from '@/lib/sheet/squads';

import { fetchPhoto, type Errand } from './photo-errand';

export { openCameraSettings } from '@/device/photo-access';
export { ReaderHost } from '@/device/reader';

export interface Problem {
  title: string;
  advice: string;
}

/** The editor that is being filled. */
export interface ImportTarget extends Errand {
  names: PerTeam<string>;
}

type Start = 'photo' | 'paste';
export type ImportStep = Start | 'reading' | 'preview';

interface SheetImport {
  step?: ImportStep;
  /** Why the last try gave no rows. */
  problem?: Problem;
  cameraDenied: boolean;
  progress: number;
  /** It outlives a closed sheet, so that a stray tap loses nothing. */
  pasted: string;
  lists: readonly PreviewList[];
}

const IDLE: SheetImport = { cameraDenied: false, progress: 0, pasted: '', lists: [] };
const NOT_A_PHOTO = 'That file is not an image. Pick a JPEG or PNG photo of the sheet.';
const LIST_TYPES = [
  'text/*',
  'text/csv',
  'text/tab-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
];

const WORDING: Record<Start, { failed: string; retry: string; empty: string }> = {
  photo: {
    failed: 'Could not read the photo',
    retry: 'Try another photo, or paste the list instead.',
    empty: 'Fill the frame with a printed list of numbers and names, and hold the phone still.',
  },
  paste: {
    failed: 'Could not read the list',
    retry: 'Open the file in another app, and paste its numbers and names here.',
    empty: 'Each player needs a number and a name, such as “10 Sam Jones”.',
  },
};

export const useSheetImport = create<SheetImport>(() => IDLE);

let reading: AbortController | undefined;

/** Every change of step ends a reading that is under way. */
export function goToStep(step: ImportStep | undefined, problem?: Problem): void {
  reading?.abort();
  useSheetImport.setState({ step, problem, progress: 0 });
}

export function endImport(): void {
  reading?.abort();
  useSheetImport.setState(IDLE, true);
}

function fail(start: Start, error: unknown): void {
  const { failed, retry } = WORDING[start];
  goToStep(start, { title: failed, advice: error instanceof Refusal ? error.message : retry });
}

export function showPreview(lists: readonly PreviewList[]): void {
  useSheetImport.setState({ step: 'preview', problem: undefined, lists });
}

function showFound(start: Start, found: readonly FoundTeam[], { names, team }: ImportTarget): void {
  if (found.length > 0) showPreview(previewOf(found, names, team));
  else goToStep(start, { title: 'No numbers found', advice: WORDING[start].empty });
}

export async function startScan(): Promise<void> {
  useSheetImport.setState({ cameraDenied: await isCameraDenied() });
  goToStep('photo');
}

export async function readPhoto({ uri, width, height }: Photo, target: ImportTarget): Promise<void> {
  goToStep('reading');
  reading = new AbortController();
  const { signal } = reading;
  try {
    if (!width) throw new Refusal(NOT_A_PHOTO);
    if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6)
      throw new Refusal(
        `It is too large: the limit is ${MAX_PHOTO_MEGAPIXELS} megapixels. Take it at a smaller size.`,
      );
    const lines = await readText(uri, {
      signal,
      onProgress: (progress) => useSheetImport.setState({ progress }),
    });
    if (!signal.aborted) showFound('photo', parseSheet(lines.join('\n'), { scanned: true }), target);
  } catch (error) {
    if (!signal.aborted) fail('photo', error);
  } finally {
    discardPhoto(uri);
  }
}

export async function scanFrom(source: PhotoSource, target: ImportTarget): Promise<void> {
  if (source === 'camera') {
    const cameraDenied = !(await askForCamera());
    useSheetImport.setState({ cameraDenied, problem: undefined });
    if (cameraDenied) return;
  }
  const { team, matchId } = target;
  const photo = await fetchPhoto(source, { team, matchId }).catch(() =>
    fail(
      'photo',
      new Refusal(source === 'camera' ? 'The camera gave none. Try again, or use the gallery.' : NOT_A_PHOTO),
    ),
  );
  if (photo) await readPhoto(photo, target);
}

/** Too much is refused as it arrives, before a text field has to lay it out. */
export function typeList(pasted: string): void {
  try {
    refuseIfTooLarge(pasted);
    useSheetImport.setState({ pasted, problem: undefined });
  } catch (error) {
    fail('paste', error);
  }
}

async function readList(getText: () => Promise<string | undefined>, target: ImportTarget): Promise<void> {
  try {
    const text = await getText();
    if (text !== undefined) showFound('paste', parseSheet(text), target);
  } catch (error) {
    fail('paste', error);
  }
}

export async function readPasted(target: ImportTarget): Promise<void> {
  const { pasted, problem } = useSheetImport.getState();
  // A refused paste leaves the field empty, and its reason says more than "No numbers found".
  if (pasted || !problem) await readList(async () => pasted, target);
}

export function openListFile(target: ImportTarget): Promise<void> {
  return readList(
    () => pickTextFile({ types: LIST_TYPES, maxBytes: MAX_LIST_BYTES, tooLarge: LIST_TOO_LARGE }),
    target,
  );
}

export function previewSquad({ rows }: Squad, team: Team): void {
  const named = rows.flatMap(({ number, name }) =>
    name ? { number: String(number), name, selected: true } : [],
  );
  showPreview([{ team, rows: named }]);
}
