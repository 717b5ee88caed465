import { createElement, useEffect, useState, type ComponentType, type ReactNode } from 'react';

type Parts = typeof import('./parts');

let loaded: Parts | undefined;

async function load(): Promise<Parts> {
  return (loaded = await import('./parts'));
}

/** If this fails, the pad carries on, and the first part that is needed asks again. */
export function preloadLater(): void {
  load().catch(() => undefined);
}

/** A browser fetches these parts as a second script. React's `lazy` would hold each back for 300 ms. */
export function later<Name extends keyof Parts>(name: Name): Parts[Name] {
  return function Later(props?: object): ReactNode {
    const [parts, setParts] = useState<Parts | Error | undefined>(loaded);
    useEffect(() => {
      if (!parts) load().then(setParts, setParts);
    }, [parts]);
    if (parts instanceof Error) throw parts;
    return parts && createElement(parts[name] as ComponentType, props);
  };
}
