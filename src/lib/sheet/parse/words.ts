/** The words that a team sheet holds besides names. */

const anyOf = (words: string): string =>
  `(?:${words.trim().split(/\s+/).join('|').replaceAll('_', '[ -]?')})`;
const whole = (pattern: string): RegExp => new RegExp(`^${pattern}$`, 'i');

const POSITIONS = anyOf(`
  (?:loose|tight)_head(?:_prop)? props? hooker locks? flankers? (?:blind|open)_side(?:_flanker)?
  (?:front|second|2nd|back)_row(?:er)? (?:number|no\\.?)_(?:8|eight) eight(?:h_man)? loose_forward
  (?:scrum|fly|out|outside)_half half_back stand_off (?:first|second)_five(?:_eighth)? five_eighth
  (?:(?:inside|outside|left|right)_)?(?:centres?|center|wing(?:er)?s?) full_back utility(?:_back)?
  forwards? backs? middle link replacements? reserves? substitutes? subs? interchange bench
`);
const MONTHS = anyOf(`
  jan(?:uary)? feb(?:ruary)? mar(?:ch)? apr(?:il)? may june? july? aug(?:ust)? sep(?:t|tember)? oct(?:ober)?
  nov(?:ember)? dec(?:ember)?
`);
const DAYS = anyOf(
  `mon(?:day)? tues?(?:day)? wed(?:nesday)? thu(?:rs?)?(?:day)? fri(?:day)? sat(?:urday)? sun(?:day)?`,
);
const OFFICIALS = anyOf(`
  referees? ref coach(?:es)? manager physio(?:therapist)? doctor medic touch_judges? tmo officials? first_aider
  water_carriers? timekeeper
`);
const ARRANGEMENTS = anyOf(`kick_off meet vs versus pitch o'?clock`);
const UNITS = anyOf(`[ap]\\.?m k\\.?/?o noon h(?:rs?|ours?) mins minutes? players? points? pts tries caps`);

export const POSITION = whole(POSITIONS);
export const LAST_POSITION = new RegExp(` ${POSITIONS}$`, 'i');
export const FIRST_POSITION = new RegExp(`^${POSITIONS} `, 'i');
export const NUMBER_EIGHT = /\b(?:number|no\.?) ?8\b/gi;
export const MONTH = whole(`${MONTHS}\\.?`);
export const MONTH_OR_SURNAME = whole('(?:march|april|may|august)\\.?');
/** What stands beside a number in a table's title or footer. */
export const NO_NAME = whole(
  `${anyOf('(?:grand_|sub_)?totals? sum count players round week match pitch page')}:?`,
);
export const NOBODY = whole(anyOf('tb[acd] vacant a\\.?_n\\.?_other'));
export const UNCONFIRMED = /\b(?:tb[acd]|injured|unavailable|doubtful|maybe|if fit)\b/i;
export const ADDRESS = / (?:road|rd|street|avenue|drive|crescent)(?:$|[ ,.])/i;
export const OFFICIAL = new RegExp(`(?:^|[ (])${OFFICIALS}(?:$|[ :.,)])`, 'i');
export const FIXTURE = /\S (?:v|vs|versus)\.? \S/i;

/** What follows a number that is no shirt's: "9 January 2027", "2 pm", "15 mins before kick-off". */
export const AFTER_OTHER_NUMBER = new RegExp(
  [
    `^(?:of )?${MONTHS}[.,]?[ -](?:\\d|[-–—·|@] |(?:at|v|home|away)\\b)`,
    `^${UNITS}(?:$|[ .,!])`,
    `(?:^| )${ARRANGEMENTS}(?: at| ?[\\d:@]|$)`,
  ].join('|'),
  'i',
);

/** What leads up to a number that is no shirt's: "Sat 3", "Pitch 2", "Under 14". */
export const BEFORE_OTHER_NUMBER = new RegExp(
  `(?:^|[^\\p{L}\\d] ?)(?:${DAYS}|${MONTHS}|${ARRANGEMENTS}|${anyOf(`
    ko round week match game under page pool division level room total players date venue address age time
  `)})[.,:]? ?$`,
  'iu',
);

export const CAPTAINCY = whole(anyOf(`c v\\.?c co_c (?:vice_|co_)?capt?(?:ain)?\\.? skipper`));
export const SECTION = whole(
  `(?:the )?(?:${anyOf(`
    start(?:ing|ers)(?:_\\w+)? finishers team squad line_up pack tight_five loose_trio loosies halves midfield
    back_(?:three|3) (?:in|out)side_backs
  `)}|${POSITIONS}s?):?`,
);

/** What stays in capitals: "JJ", "RG", "III". */
export const INITIALS = whole('(?!ng|st|jn?r|sn?r)(?:[b-df-hj-np-tv-xz]{2,3}|[a-z]j|iii?)');
export const PARTICLE = whole(anyOf(`van von der den de du da das dos di del della la le ter ten ap bin el`));

const TITLES = {
  number: `# n[or°º]?\\.? num(?:ber)?\\.? (?:shirt|jersey|squad|player|kit)_(?:#|no\\.?|num(?:ber)?) shirt jersey`,
  first: `(?:first|given|fore|christian|preferred)_names? first`,
  last: `(?:last|family|sur|second)_name last`,
  name: `(?:(?:full|player'?s?'?)_)?names? players?`,
  team: `team(?:_name)? side`,
  side: `(?:home|away)(?:_(?:team|players?|names?))? visitors`,
};
const TITLE_PATTERNS = Object.entries(TITLES).map(([role, words]) => [role, whole(anyOf(words))] as const);

export type ColumnTitle = keyof typeof TITLES;

export function columnTitle(cell: string): ColumnTitle | undefined {
  const words = cell.replace(/[:*]$/, '');
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] as ColumnTitle | undefined;
}
