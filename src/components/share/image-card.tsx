import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Wordmark } from '@/components/ui/mark';
import { ScoreTile } from '@/components/ui/score-tile';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { POSTER, RADIUS } from '@/constants/tokens';
import { useCardWidth } from '@/hooks/use-card-width';
import { SchemeContext } from '@/hooks/use-theme';
import { leaderOf, scoreOf } from '@/lib/match/score';
import { TEAMS, type MatchDoc } from '@/lib/match/types';
import { teamKit, teamName } from '@/lib/match/wording';
import { fullDate, resultSpoken } from '@/lib/report/occasion';
import { earlierScoresText, type Bulletin } from '@/lib/share/bulletin';
import { cardContent } from '@/lib/share/card-content';

import { CardBody } from './card-body';
import { CardText } from './card-lines';
import { CARD_HEIGHT, CARD_WIDTH, px } from './card-size';

const WINNER = { fill: POSTER.text, accent: POSTER.text, onFill: POSTER.to };
const OTHER = { fill: POSTER.tile, accent: POSTER.tile, onFill: POSTER.text };
const WIDEST_PREVIEW = 420;

function Scores({ doc, alone }: { doc: MatchDoc; alone: boolean }): ReactNode {
  const { match } = doc;
  const score = scoreOf(doc);
  const long = Math.max(match.homeName.length, match.awayName.length) > 14;
  const earlier = earlierScoresText(doc);
  const tileHeight = alone && Math.max(score.home, score.away) < 100 ? 310 : 240;
  return (
    <Column grow={alone} gap={px(alone ? 48 : 16)} style={styles.scores}>
      <Row gap={px(32)} style={styles.teams}>
        {TEAMS.map((team) => (
          <Column key={team} grow gap={px(22)} style={styles.team}>
            {alone && <Shirt kit={teamKit(match, team)} size={px(200)} />}
            <ScoreTile
              side={team}
              value={score[team]}
              height={px(tileHeight)}
              paint={leaderOf(score) === team ? WINNER : OTHER}
            />
            <CardText display size={px(long ? 50 : 70)} align="center" lines={4}>
              {teamName(match, team)}
            </CardText>
          </Column>
        ))}
      </Row>
      {earlier !== '' && (
        <CardText size={px(alone ? 40 : 32)} color={POSTER.soft} align="center">
          {earlier}
        </CardText>
      )}
    </Column>
  );
}

/** The card at its full size, shown scaled to fit. `ref` is the view to photograph. */
export function ImageCard({ bulletin, ref }: { bulletin: Bulletin; ref: Ref<View> }): ReactNode {
  const { doc, stage } = bulletin;
  const { match } = doc;
  const width = Math.min(useCardWidth(), WIDEST_PREVIEW);
  const size = { width: px(CARD_WIDTH), height: px(CARD_HEIGHT) };
  const content = cardContent(bulletin);
  const alone = content.lines.length + content.notes.length === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={`Image card. ${resultSpoken(match, scoreOf(doc))}`}
      style={[layout.centre, styles.frame, { width, height: (width * CARD_HEIGHT) / CARD_WIDTH }]}
    >
      <View style={[size, { transform: [{ scale: width / size.width }] }]}>
        <View ref={ref} collapsable={false} style={[size, { gap: px(28), padding: px(60) }]}>
          <LinearGradient colors={[POSTER.from, POSTER.to]} style={StyleSheet.absoluteFill} />
          <Svg {...size} viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`} style={StyleSheet.absoluteFill}>
            <Path d={`M635 0H${CARD_WIDTH}V${CARD_HEIGHT}H445Z`} fill={POSTER.shade} />
          </Svg>
          <Row gap={px(32)} style={{ marginBottom: px(16) }}>
            <CardText display size={px(52)} style={{ letterSpacing: px(3) }}>
              {match.status === 'live' ? `Live · ${stage}` : stage}
            </CardText>
            <CardText size={px(30)} color={POSTER.soft} align="right" lines={3} style={layout.grow}>
              {[fullDate(match.createdAt), match.venue].filter(Boolean).join('\n')}
            </CardText>
          </Row>
          <SchemeContext value="dark">
            <Scores doc={doc} alone={alone} />
          </SchemeContext>
          {!alone && <CardBody key={JSON.stringify(content)} bulletin={bulletin} {...content} />}
          <View style={layout.centre}>
            <Wordmark size={px(52)} ink={POSTER.text} accent={POSTER.accent} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.tile },
  scores: { justifyContent: 'center' },
  teams: { alignItems: 'flex-start' },
  team: { alignItems: 'center' },
});
