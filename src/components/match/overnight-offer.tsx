import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useNow } from '@/hooks/use-now';
import { endAtLastEvent, isForgotten, lastEventMoment, untilForgotten } from '@/lib/match/overnight';
import { momentText } from '@/lib/match/periods';
import type { MatchDoc } from '@/lib/match/types';
import { changePeriod } from '@/store/pad';

function untilOffered(doc: MatchDoc, now: number): number | undefined {
  return untilForgotten(doc, now) || undefined;
}

/** Offers to end a match that was left in play for hours. Scoring goes on around it. */
export function OvernightOffer({ doc, style }: { doc: MatchDoc; style?: StyleProp<ViewStyle> }): ReactNode {
  const now = useNow(doc, isForgotten, untilOffered);
  const [declined, setDeclined] = useState(false);
  if (declined || !isForgotten(doc, now)) return null;
  const time = momentText(doc.match, lastEventMoment(doc));
  const early = endAtLastEvent(doc, now).match.abandoned;
  return (
    <Card testID="overnight" role="alert" style={style}>
      <Row gap={10}>
        <Icon name="moon-outline" tone="warn" />
        <Column grow gap={2}>
          <Txt variant="strong">Is this match over?</Txt>
          <Txt variant="caption" tone="soft">
            {`Nothing has been logged for hours. End it at its last event${early ? ', as abandoned' : ''}.`}
          </Txt>
        </Column>
      </Row>
      <Row>
        <Button
          small
          grow
          testID="keep-going"
          preset="quiet"
          label="Not now"
          onPress={() => setDeclined(true)}
        />
        <Button
          small
          grow
          testID="end-at-last-event"
          label={`End at ${time}`}
          onPress={() => changePeriod(doc.match.id, endAtLastEvent)}
        />
      </Row>
    </Card>
  );
}
