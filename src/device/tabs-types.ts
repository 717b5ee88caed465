/** Why this tab does not show the app: another has not answered, cannot save yet, or has taken over. */
export type Elsewhere = 'waiting' | 'unsaved' | 'moved';

export interface TabListener {
  onElsewhere: (why: Elsewhere) => void;
  /** Another tab wants to take over. Answers whether everything here is saved. */
  finishSaving: () => Promise<boolean>;
}

export interface Tabs {
  /** Resolves once this is the only running copy of the app that may use storage. */
  claim: (listener: TabListener) => Promise<void>;
  takeOver: (why: Elsewhere) => void;
}
