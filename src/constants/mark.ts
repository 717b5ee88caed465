/** The Ruckside mark, a ball over leaning posts, in a square of this side. */
export const MARK_SIDE = 100;

const POST = 'h8q2.6 0 2.25 2.5l-13.35 95q-.35 2.5-2.95 2.5h-8q-2.6 0-2.25-2.5l13.35-95q.35-2.5 2.95-2.5Z';
const CROSSBAR = 'M20 59.6h57l-1.85 13.2h-57Z';
const BALL = 'M65.6 13C73.3 28 57.4 48.3 41 44.2 33.3 29.2 49.2 8.9 65.6 13Z';

/** One filled outline. `npm run icons` draws the app's icons from it. */
export const MARK_PATH = `M24.1 0${POST}M82 0${POST}${CROSSBAR}${BALL}`;
