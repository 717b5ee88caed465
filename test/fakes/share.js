/** Stands in for the share sheet: `sent` is what it was handed, and `answer` what it says next. */
export const shareSheet = { sent: [], answer: 'shared' };

const hand = (kind) => async (content, name) => {
  shareSheet.sent.push({ kind, content: name ?? content });
  return kind === 'copy' ? 'copied' : shareSheet.answer;
};

export const sharer = {
  text: hand('text'),
  file: hand('file'),
  picture: hand('picture'),
  copy: hand('copy'),
};
