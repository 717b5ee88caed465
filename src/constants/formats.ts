export const FORMAT_IDS = ['union15', 'sevens', 'league', 'touch'] as const;
export const SCORE_TYPES = ['try', 'conversion', 'penalty', 'dropGoal', 'penaltyTry'] as const;
export const STAT_TYPES = [
  'lineoutWon',
  'lineoutLost',
  'scrumWon',
  'scrumLost',
  'knockOn',
  'penConceded',
  'kickToTouch',
] as const;
export const HIA_MODES = ['matchClock', 'realTime', 'removal'] as const;

export type Format = (typeof FORMAT_IDS)[number];
export type ScoreType = (typeof SCORE_TYPES)[number];
export type StatType = (typeof STAT_TYPES)[number];
export type HiaMode = (typeof HIA_MODES)[number];

export interface ScoringRules {
  /** A score worth 0 is not part of the game and has no button. */
  points: Record<ScoreType, number>;
  /** A drop goal from long range; 0 where there is no such score. */
  longRangePoints: number;
  convertPenaltyTry: boolean;
}

export interface Rules extends ScoringRules {
  squadSize: number;
  onField: number;
  /** 0 counts up until Return. */
  sinBinMin: number;
  /** Shown as "n of", never enforced; 0 for no limit. */
  subLimit: number;
  hiaMin: number;
  hiaMode: HiaMode;
  /** Minutes until a sent-off player may be replaced; 0 for never. */
  redReplacementMin: number;
  suddenDeath: boolean;
}

export interface FormatInfo {
  label: string;
  /** Preselected length; absent where Settings gives it. */
  durationMin?: number;
  stats: readonly StatType[];
  secondYellowIsRed: boolean;
  rules: Rules;
}

export const UNION_VALUES: ScoringRules = {
  points: { try: 5, conversion: 2, penalty: 3, dropGoal: 3, penaltyTry: 7 },
  longRangePoints: 0,
  convertPenaltyTry: false,
};

const UNION_RULES: Rules = {
  ...UNION_VALUES,
  squadSize: 23,
  onField: 15,
  sinBinMin: 10,
  subLimit: 8,
  hiaMin: 15,
  hiaMode: 'matchClock',
  redReplacementMin: 0,
  suddenDeath: false,
};

export const FORMATS: Record<Format, FormatInfo> = {
  union15: { label: '15s', stats: STAT_TYPES, secondYellowIsRed: true, rules: UNION_RULES },
  sevens: {
    label: 'Sevens',
    durationMin: 14,
    stats: STAT_TYPES,
    secondYellowIsRed: true,
    rules: { ...UNION_RULES, squadSize: 13, onField: 7, sinBinMin: 2, subLimit: 5 },
  },
  league: {
    label: 'League',
    stats: ['scrumWon', 'scrumLost', 'knockOn', 'penConceded', 'kickToTouch'],
    secondYellowIsRed: false,
    rules: {
      ...UNION_RULES,
      points: { try: 4, conversion: 2, penalty: 2, dropGoal: 1, penaltyTry: 4 },
      longRangePoints: 2,
      convertPenaltyTry: true,
      squadSize: 17,
      onField: 13,
    },
  },
  touch: {
    label: 'Touch',
    durationMin: 40,
    stats: ['knockOn', 'penConceded'],
    secondYellowIsRed: false,
    rules: {
      ...UNION_RULES,
      points: { try: 1, conversion: 0, penalty: 0, dropGoal: 0, penaltyTry: 1 },
      squadSize: 14,
      onField: 6,
      sinBinMin: 0,
      subLimit: 0,
    },
  },
};
