import type { ReactNode } from 'react';

/** On a phone a covered screen stays drawn, since the back gesture uncovers it bit by bit. */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return children;
}
