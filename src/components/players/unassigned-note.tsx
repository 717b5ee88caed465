import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { isUnassigned } from '@/lib/match/event-types';
import type { MatchDoc, Team } from '@/lib/match/types';
import { counted } from '@/lib/numbers';

/** Says why the players' points do not add up to the score, and leads to where that is mended. */
export function UnassignedNote({ doc, team }: { doc: MatchDoc; team: Team }): ReactNode {
  const points = doc.events.reduce(
    (sum, event) => sum + (event.team === team && isUnassigned(event) ? event.points : 0),
    0,
  );
  if (points === 0) return null;
  return (
    <Card style={styles.card}>
      <LinkRow
        testID="unassigned-points"
        icon="help-circle-outline"
        tone="warn"
        label={`${counted(points, 'point')} with no player`}
        value="Assign"
        onPress={() => router.push(`/match/${doc.match.id}/log`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
