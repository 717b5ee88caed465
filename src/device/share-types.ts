import type { View } from 'react-native';

import type { TextFile } from '@/lib/report/file-name';

/**
 * `unknown`: the share sheet closed, and the platform does not say how. `copied` and `saved`: a browser
 * with no share sheet put the text on the clipboard, or the file in its downloads.
 */
export type ShareOutcome = 'shared' | 'cancelled' | 'unknown' | 'failed' | 'copied' | 'saved';

/** The only way that anything leaves the device. None of these rejects. */
export interface Sharer {
  text: (message: string) => Promise<ShareOutcome>;
  file: (file: TextFile) => Promise<ShareOutcome>;
  /** A PNG of the view, at one pixel for each of the screen's. */
  picture: (view: View, name: string) => Promise<ShareOutcome>;
  copy: (message: string) => Promise<ShareOutcome>;
}
