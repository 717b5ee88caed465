import type { TeamEvent } from '@/lib/match/event-types';

/** The correction whose sheet or dialog is open. */
export interface LogTask {
  kind: 'assign' | 'edit' | 'delete';
  event: TeamEvent;
}
