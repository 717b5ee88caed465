import { isPeriodEnd } from '../match/event-types';
import { scoreOf, type ScoredEvent } from '../match/score';
import { TEAMS, type EventType, type MatchDoc } from '../match/types';
import { eventLabel, scoreText, teamName } from '../match/wording';
import { eventLine } from '../report/event-line';
import { fullDate, occasionText, resultText } from '../report/occasion';
import { paragraphs } from '../report/paragraphs';
import { scorerLines, scorerTexts } from '../report/scorers';
import { statLines, statText } from '../report/team-stats';
import { earlierScoresText, hasNoNews, NOTHING_NEW, type Bulletin } from './bulletin';
import { CHANNEL_STYLES } from './channels';
import type { Channel, ShareFormat } from './choices';

const LOUD_LABELS: Partial<Record<EventType, string>> = {
  try: 'TRY',
  yellow: '🟨 Yellow card',
  red: '🟥 Red card',
};

/** As wide as a digit, so that the scores line up in any font. */
const FIGURE_SPACE = '\u2007';

interface Layout {
  /** Shown in bold, where the channel has it. */
  headline: string[];
  /** The first block follows the headline with no gap. */
  blocks: string[][];
}

function itemLine(doc: MatchDoc, { event, score }: ScoredEvent): string {
  const line = eventLine(doc, event, LOUD_LABELS[event.type] ?? eventLabel(event));
  return isPeriodEnd(event) ? `${line} ${scoreText(score)}` : line;
}

function asText({ doc, scope, stage, events, items }: Bulletin): Layout {
  const { match } = doc;
  const withStats = scope === 'full' || (events.size > 0 && items.length === 0);
  return {
    headline: [`🏉 ${stage}${match.status === 'live' ? '' : ':'} ${resultText(match, scoreOf(doc))}`],
    blocks: [
      scope === 'full' ? [occasionText(match, fullDate(match.createdAt))] : [],
      items.map((item) => itemLine(doc, item)),
      withStats ? statLines(doc).map(statText) : [],
    ],
  };
}

function asCard({ doc, stage, events }: Bulletin): Layout {
  const score = scoreOf(doc);
  const digits = String(Math.max(score.home, score.away)).length;
  const lines = scorerLines(doc, events);
  const teams = TEAMS.map((team) => ({
    name: teamName(doc.match, team),
    points: String(score[team]),
    scorers: scorerTexts(lines, team),
  }));
  return {
    headline: [
      `🏉 ${stage.toUpperCase()}`,
      ...teams.map(({ name, points }) => `${points.padEnd(digits, FIGURE_SPACE)} │ ${name}`),
    ],
    blocks: [
      [earlierScoresText(doc)].filter(Boolean),
      ...teams.map(({ name, scorers }) => (scorers.length > 0 ? [`▸ ${name}`, ...scorers] : [])),
    ],
  };
}

/** The words of a share. For the image card, they are a caption. */
export function messageOf(bulletin: Bulletin, format: ShareFormat, channel: Channel): string {
  const { plain, bold, closing } = CHANNEL_STYLES[channel];
  const { headline, blocks } = format === 'card' ? asCard(bulletin) : asText(bulletin);
  const body =
    format === 'image' ? [] : [...blocks, bulletin.corrections, hasNoNews(bulletin) ? [NOTHING_NEW] : []];
  const [opening = [], ...rest] = body.map((lines) => lines.map(plain));
  return paragraphs([
    [...headline.map((line) => bold(plain(line))), ...opening],
    ...rest,
    closing(bulletin.doc.match),
  ]);
}
