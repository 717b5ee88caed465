import type { TabListener, Tabs } from './tabs-types';

/*
 * One tab at a time holds a Web Lock, and only that tab uses storage. The tab opened last gets it: it asks
 * the holder, which finishes saving and lets go. A holder that the browser has frozen cannot answer, so the
 * user may take the lock from it.
 */

const NAME = 'ruckside-writer';
type Message = 'wanted' | 'unsaved';

const channel = new BroadcastChannel(NAME);
const post = (message: Message): void => channel.postMessage(message);

/** Where this tab was when it stood down. The router forgets the address once its screens have gone. */
let leftFrom = '';
let steal: (() => void) | undefined;

function claim({ onElsewhere, finishSaving }: TabListener, onGranted: () => void): void {
  const queued = new AbortController();
  let state: 'asking' | 'holding' | 'gone' = 'asking';
  let release: (() => void) | undefined;

  function hold(): Promise<void> {
    state = 'holding';
    onGranted();
    return new Promise((resolve) => (release = resolve));
  }

  function leave(): void {
    if (state !== 'holding') return;
    state = 'gone';
    leftFrom = location.pathname + location.search;
    onElsewhere('moved');
    release?.();
  }

  function queue(): void {
    request({ signal: queued.signal });
    onElsewhere('waiting');
    post('wanted');
  }

  function request(options: LockOptions): void {
    navigator.locks
      .request(NAME, options, (lock) => (lock ? hold() : queue()))
      // A lock that is taken away aborts. Any other refusal means that the browser allows no storage at all.
      .catch((error: Error) => (error.name === 'AbortError' ? leave() : hold()));
  }

  channel.onmessage = async ({ data }: MessageEvent<Message>) => {
    if (data === 'unsaved' && state === 'asking') onElsewhere('unsaved');
    if (data !== 'wanted' || state !== 'holding') return;
    if (await finishSaving()) leave();
    else post('unsaved');
  };

  steal = () => {
    steal = undefined;
    if (state !== 'asking') return;
    queued.abort();
    request({ steal: true });
  };

  // A page back from the browser's history cache has missed whatever other tabs did meanwhile.
  addEventListener('pageshow', ({ persisted }) => persisted && location.reload());

  if (isSecureContext) return request({ ifAvailable: true });
  // Plain HTTP has no locks, so the other tabs are only asked to stand down.
  post('wanted');
  void hold();
}

export const tabs: Tabs = {
  claim: (listener) => new Promise((resolve) => claim(listener, resolve)),
  takeOver(why) {
    if (why === 'waiting') steal?.();
    else if (why === 'unsaved') post('wanted');
    // What this tab has in memory is out of date, so it starts afresh.
    else location.replace(leftFrom);
  },
};
