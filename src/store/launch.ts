import { loadDraft } from './draft';
import { loadMatches } from './matches';
import { loadRuleSets } from './rule-sets';
import { loadSettings } from './settings';

/** Reads everything that the first screen needs. Never rejects. */
export async function launch(): Promise<void> {
  await Promise.all([loadSettings(), loadMatches(), loadDraft(), loadRuleSets()]);
}
