async function register(): Promise<void> {
  await navigator.serviceWorker.register('/sw.js');
  // The app is cached by now, so the reader's large download holds nothing up.
  (await navigator.serviceWorker.ready).active?.postMessage('cache-reader');
}

/** Caches the release build for use with no network. Where service workers are blocked, it runs online. */
export function keepOffline(): void {
  if (!__DEV__) register().catch(() => undefined);
}
