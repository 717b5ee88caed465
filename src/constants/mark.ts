/** The Ruckside mark, a ball over leaning posts, in a square of this side. */
export const MARK_SIDE = 100;

export const MARK_POSTS = 'M27 6.5 14.7 93.5M85.3 6.5 73 93.5M18.6 66h58.3';
export const MARK_POST_WIDTH = 12.5;
export const MARK_BALL = 'M64 13c7 15-7 34-23.5 31C33.5 29 47.5 10 64 13Z';
