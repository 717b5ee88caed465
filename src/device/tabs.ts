import type { Tabs } from './tabs-types';

/** A phone runs one copy of the app. */
export const tabs: Tabs = { claim: () => Promise.resolve(), takeOver: () => undefined };
