import { create } from 'zustand';

export interface Notice {
  text: string;
  action?: { label: string; run: () => void; testID?: string };
}

/** The one short message on screen. A new one takes the place of the last. */
export const useNotice = create<{ notice?: Notice }>(() => ({}));

export function showNotice(notice: Notice): void {
  useNotice.setState({ notice });
}

export function clearNotice(): void {
  useNotice.setState({ notice: undefined });
}
