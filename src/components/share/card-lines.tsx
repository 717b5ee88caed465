import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt, type TxtProps } from '@/components/ui/txt';
import { POSTER } from '@/constants/tokens';
import type { Team } from '@/lib/match/types';
import type { CardLine } from '@/lib/share/card-content';

/** Text on the image card, which follows neither the theme nor the system's text size. */
export function CardText({
  size,
  display,
  style,
  ...text
}: TxtProps & { size: number; display?: boolean }): ReactNode {
  const face = display ? [displayStyle(size), styles.caps] : { fontSize: size, lineHeight: size * 1.25 };
  return <Txt color={POSTER.text} allowFontScaling={false} style={[face, style]} {...text} />;
}

/** The two teams' entries, either side of what they are. */
export function CardRow({ line, size }: { line: CardLine; size: number }): ReactNode {
  const side = (team: Team): ReactNode => (
    <View style={[layout.grow, styles.entries, team === 'home' && styles.home, { columnGap: size * 0.3 }]}>
      {line[team].map((entry, index, all) => (
        <CardText key={index} size={size} align={team === 'home' ? 'right' : 'left'} style={styles.entry}>
          {index < all.length - 1 ? `${entry},` : entry}
        </CardText>
      ))}
    </View>
  );
  return (
    <Row gap={0} style={styles.row}>
      {side('home')}
      <View style={[layout.centre, { width: size * 4, height: size * 1.25 }]}>
        {line.head ? (
          <CardText display size={size * 1.05} color={POSTER.soft}>
            {line.head}
          </CardText>
        ) : (
          <EventIcon glyph={line.glyph} size={size * 1.15} />
        )}
      </View>
      {side('away')}
    </Row>
  );
}

const styles = StyleSheet.create({
  caps: { textTransform: 'uppercase' },
  row: { alignItems: 'flex-start' },
  entries: { flexDirection: 'row', flexWrap: 'wrap' },
  home: { justifyContent: 'flex-end' },
  entry: { maxWidth: '100%' },
});
