import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { displayStyle, Txt } from '@/components/ui/txt';
import { SIGNALS } from '@/constants/tokens';
import { scoreOf } from '@/lib/match/score';
import { TEAMS, type MatchDoc, type PerTeam, type Team } from '@/lib/match/types';
import { chartOf } from '@/lib/report/chart';
import { resultSpoken } from '@/lib/report/occasion';

interface ScoreChartProps {
  doc: MatchDoc;
  now: number;
  width: number;
  height: number;
  /** Scales the strokes and the labels. */
  unit?: number;
  colors: PerTeam<string> & { rule: string; label: string };
}

/** Each team's score as a staircase, the away team's dashed, over bands where someone was in the bin. */
export function ScoreChart({ doc, now, width, height, unit = 1, colors }: ScoreChartProps): ReactNode {
  const { steps, reached, bins, ticks } = chartOf(doc, now);
  const score = scoreOf(doc);
  const [left, top, bottom, labelHeight] = [6 * unit, 9 * unit, height - 22 * unit, 17 * unit];
  const xOf = (x: number): number => left + x * (width - left - 30 * unit);
  const yOf = (y: number): number => bottom - y * (bottom - top);
  const endOf = (team: Team): number => yOf(steps[team].at(-1)?.y ?? 0);
  // When the two totals would overlap, the leader's moves up as far as it can and the other's moves down.
  const upper: Team = score.home >= score.away ? 'home' : 'away';
  const upperY = Math.max(top, Math.min(endOf(upper), Math.max(endOf('home'), endOf('away')) - labelHeight));
  const labelY = (team: Team): number =>
    team === upper ? upperY : Math.max(endOf(team), upperY + labelHeight);
  return (
    <View
      accessible
      role="img"
      aria-label={`Score chart. ${resultSpoken(doc.match, score)}`}
      style={{ width, height }}
    >
      <Svg width={width} height={height}>
        {bins.map(({ from, to }, index) => (
          <Rect
            key={index}
            x={xOf(from)}
            y={0}
            width={xOf(to) - xOf(from)}
            height={bottom}
            fill={SIGNALS.yellow}
            opacity={0.24}
          />
        ))}
        <Path
          d={`M${xOf(0)} ${bottom}H${xOf(1)}${ticks.map(({ x, ruled }) => (ruled ? `M${xOf(x)} 0V${bottom}` : '')).join('')}`}
          stroke={colors.rule}
          strokeWidth={unit}
          opacity={0.4}
        />
        {TEAMS.map((team) => (
          <Path
            key={team}
            d={`M${xOf(0)} ${bottom}${steps[team].map(({ x, y }) => `H${xOf(x)}V${yOf(y)}`).join('')}H${xOf(reached)}`}
            fill="none"
            stroke={colors[team]}
            strokeWidth={2.5 * unit}
            strokeLinejoin="round"
            strokeDasharray={team === 'away' ? [5 * unit, 3 * unit] : undefined}
          />
        ))}
      </Svg>
      {TEAMS.map((team) => (
        <Txt
          key={team}
          color={colors[team]}
          allowFontScaling={false}
          style={[
            styles.placed,
            displayStyle(17 * unit),
            { left: xOf(reached) + 3 * unit, top: labelY(team) - 10 * unit },
          ]}
        >
          {score[team]}
        </Txt>
      ))}
      {ticks.map(({ x, label }) => (
        <Txt
          key={x}
          color={colors.label}
          align="center"
          allowFontScaling={false}
          style={[
            styles.placed,
            {
              left: xOf(x) - 16 * unit,
              bottom: 0,
              width: 32 * unit,
              fontSize: 12 * unit,
              lineHeight: 15 * unit,
            },
          ]}
        >
          {label}
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
