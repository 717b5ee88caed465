import type { Match } from '../match/types';
import type { Channel } from './choices';

const ZERO_WIDTH_SPACE = '\u200B';

/** WhatsApp has no way to escape its formatting marks, so each gives way to one that only looks like it. */
const LOOKALIKES: Record<string, string> = { '*': '∗', _: 'ˍ', '~': '∼', '`': 'ˋ' };

export function hashtagsOf({ homeName, awayName }: Pick<Match, 'homeName' | 'awayName'>): string[] {
  const [home, away] = [homeName, awayName].map((name) =>
    (name.normalize().match(/\p{L}\p{M}*|\p{Nd}/gu) ?? []).join(''),
  );
  const tags = new Set([home && away ? `${home}V${away}` : '', home, away]);
  return [...tags].filter((tag = '') => /\P{Nd}/u.test(tag)).map((tag) => `#${tag}`);
}

export interface ChannelStyle {
  /** Makes text that the channel will neither format nor link to anyone. */
  plain: (text: string) => string;
  bold: (text: string) => string;
  closing: (match: Match) => string[];
}

export const CHANNEL_STYLES: Record<Channel, ChannelStyle> = {
  x: {
    plain: (text) => text.replace(/[@＠#＃$]/g, `$&${ZERO_WIDTH_SPACE}`),
    bold: (text) => text,
    closing: (match) => [hashtagsOf(match).join(' ')].filter(Boolean),
  },
  whatsapp: {
    plain: (text) => text.replace(/[*_~`#＃]/g, (mark) => LOOKALIKES[mark] ?? ''),
    bold: (text) => `*${text.trim()}*`,
    closing: () => [],
  },
};
