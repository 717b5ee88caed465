import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';

export interface Figure {
  label: string;
  value: string | number;
  testID: string;
}

export function FigureCards({ figures }: { figures: readonly Figure[] }): ReactNode {
  const crowded = figures.length > 4 && figures.some(({ value }) => String(value).length > 3);
  return (
    <Row gap={6}>
      {figures.map(({ label, value, testID }) => (
        <Card accessible key={testID} style={[layout.grow, layout.centre, styles.card]}>
          <Txt snug testID={testID} lines={1} style={displayStyle(crowded ? 19 : 26)}>
            {value}
          </Txt>
          <Txt snug variant="caption" tone="soft" lines={1}>
            {label}
          </Txt>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm, paddingHorizontal: 2 },
});
