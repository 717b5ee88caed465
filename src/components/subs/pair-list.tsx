import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { SubArrow } from '@/components/match/sub-arrow';
import { IconButton } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { FieldPlayer } from '@/lib/match/field';
import { subHint } from '@/lib/match/hints';
import { REASON_LABELS, type SubPair } from '@/lib/match/substitutions';
import type { MatchDoc, Team } from '@/lib/match/types';
import { playerText } from '@/lib/match/wording';

interface PairListProps {
  doc: MatchDoc;
  team: Team;
  players: readonly FieldPlayer[];
  pairs: readonly SubPair[];
  onRemove: (index: number) => void;
}

export function PairList({ doc, team, players, pairs, onRemove }: PairListProps): ReactNode {
  const styles = useStyles();
  if (pairs.length === 0) return null;
  return (
    <View style={styles.list}>
      {pairs.map(({ off, on, reason }, index) => {
        const notes = [reason !== 'tactical' && REASON_LABELS[reason], subHint(players, pairs, index)].filter(
          Boolean,
        );
        return (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Row testID="sub-pair">
              <Column grow gap={0}>
                <Row>
                  {(['on', 'off'] as const).map((side) => (
                    <Row key={side} grow gap={SPACE.xs}>
                      <SubArrow way={side} />
                      <Txt
                        variant={side === 'on' ? 'strong' : 'body'}
                        tone={side === 'on' ? 'ink' : 'soft'}
                        lines={1}
                      >
                        {playerText(doc, team, side === 'on' ? on : off, 'short')}
                      </Txt>
                    </Row>
                  ))}
                </Row>
                {notes.length > 0 && (
                  <Txt variant="caption" tone="warn">
                    {notes.join(' · ')}
                  </Txt>
                )}
              </Column>
              <IconButton
                label={`Remove ${on} on for ${off}`}
                icon="close-circle-outline"
                onPress={() => onRemove(index)}
              />
            </Row>
          </Fragment>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
