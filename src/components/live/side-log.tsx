import { useDeferredValue, type ReactNode } from 'react';

import { LogList } from '@/components/log/log-list';
import type { MatchDoc } from '@/lib/match/types';

/** The log beside the pad. It follows a moment later, so that it never holds up a tap. */
export default function SideLog({ doc }: { doc: MatchDoc }): ReactNode {
  return <LogList doc={useDeferredValue(doc)} />;
}
