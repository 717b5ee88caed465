import twitter from 'twitter-text';

export const X_LIMIT = 280;

/** The length as X counts it: emoji and CJK weigh 2, and anything that it takes for a link 23. */
export function xLength(message: string): number {
  return twitter.parseTweet(message).weightedLength;
}
