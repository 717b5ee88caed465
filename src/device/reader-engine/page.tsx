'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import script from 'reader-engine/source.json';

import type { ReaderNews } from '../reader-types';
import { startWorker } from './run';

interface ReaderPageProps {
  /** A data URL, since the page's worker cannot open the app's files. */
  photo: string;
  onNews: (news: ReaderNews) => Promise<void>;
  dom?: DOMProps;
}

/** The page that a phone's WebView loads to run the engine. It shows nothing. */
export default function ReaderPage({ photo, onNews }: ReaderPageProps): ReactNode {
  const tell = useEffectEvent((news: ReaderNews) => void onNews(news));
  useEffect(() => startWorker(script, photo, (news) => tell(news)), [photo]);
  return null;
}
