import { createElement, type ComponentType, type ReactNode } from 'react';

import * as parts from './parts';

/** A phone has every part in its one bundle. */
export function preloadLater(): void {}

/** A part that no first screen needs. Its code is run when it is first drawn. */
export function later<Name extends keyof typeof parts>(name: Name): (typeof parts)[Name] {
  return function Later(props?: object): ReactNode {
    return createElement(parts[name] as ComponentType, props);
  };
}
