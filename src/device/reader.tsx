import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import ReaderPage from './reader-engine/page';
import { followReading, type Listener } from './reader-engine/run';
import { LONGEST_SIDE, type ReadText } from './reader-types';

const useJob = create<{ job?: { photo: string; listen: Listener } }>(() => ({}));

/** Whatever the camera made, HEIC too, as an upright JPEG of a size to read. */
async function dataUrlOf(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  const whole = await context.renderAsync();
  const scale = Math.min(1, LONGEST_SIDE / Math.max(whole.width, whole.height));
  const resized = await context.resize({ width: Math.ceil(whole.width * scale) }).renderAsync();
  const { uri, base64 } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  for (const held of [context, whole, resized]) held.release();
  new File(uri).delete();
  return `data:image/jpeg;base64,${base64}`;
}

export const readText: ReadText = async (imageUri, options) => {
  const photo = await dataUrlOf(imageUri);
  return followReading((listen) => {
    useJob.setState({ job: { photo, listen } });
    return () => useJob.setState({ job: undefined });
  }, options);
};

/** Hermes has no WebAssembly, so `readText` needs this on screen: a hidden WebView, there only while it reads. */
export function ReaderHost(): ReactNode {
  const { job } = useJob();
  if (!job) return null;
  const fail = (): void => job.listen({ failure: 'The system ended the reader' });
  return (
    <View aria-hidden style={styles.hidden}>
      <ReaderPage
        photo={job.photo}
        onNews={async (news) => job.listen(news)}
        dom={{ onContentProcessDidTerminate: fail, onRenderProcessGone: fail }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
