import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { MINUTE } from '@/lib/time';

import type { ShareOutcome, Sharer } from './share-types';

const failed = (): ShareOutcome => 'failed';

let sweep: ReturnType<typeof setTimeout> | undefined;

async function handOver(
  name: string,
  mimeType: string,
  fill: (file: File) => Promise<void> | void,
): Promise<ShareOutcome> {
  const outbox = new Directory(Paths.cache, 'outbox');
  const empty = (): void => {
    if (outbox.exists) outbox.delete();
  };
  clearTimeout(sweep);
  empty();
  outbox.create();
  try {
    const file = new File(outbox, name);
    await fill(file);
    await shareAsync(file.uri, { mimeType });
    return 'unknown';
  } finally {
    // On Android the receiving app may still be reading the file when the sheet closes.
    sweep = setTimeout(empty, MINUTE);
  }
}

export const sharer: Sharer = {
  text: (message) =>
    Share.share({ message }).then(({ action, activityType }) => {
      if (action === Share.dismissedAction) return 'cancelled';
      // Android always answers "shared", and names no activity.
      return activityType ? 'shared' : 'unknown';
    }, failed),
  file: ({ name, mimeType, text }) => handOver(name, mimeType, (file) => file.write(text)).catch(failed),
  picture: (view, name) =>
    handOver(name, 'image/png', async (file) =>
      file.write(await captureRef(view, { result: 'base64' }), { encoding: 'base64' }),
    ).catch(failed),
  copy: (message) => setStringAsync(message).then((done) => (done ? 'copied' : 'failed'), failed),
};
