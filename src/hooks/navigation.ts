import { router, type Href } from 'expo-router';

/** Goes back, or to `parent` when the screen was opened directly, as after a reload. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Live Match, which hands a finished match on to its summary. */
export function matchHref(id: string): Href {
  return `/match/${id}`;
}
