import type { ShareOutcome, Sharer } from './share-types';

function outcomeOf(error: unknown): ShareOutcome {
  return error instanceof Error && error.name === 'AbortError' ? 'cancelled' : 'failed';
}

async function copy(text: string): Promise<ShareOutcome> {
  await navigator.clipboard.writeText(text);
  return 'copied';
}

async function shareText(text: string): Promise<ShareOutcome> {
  if (!navigator.share) return copy(text);
  await navigator.share({ text });
  return 'shared';
}

let lastDownload = '';

function download(file: File): ShareOutcome {
  URL.revokeObjectURL(lastDownload);
  lastDownload = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href: lastDownload, download: file.name }).click();
  return 'saved';
}

async function shareFile(file: File): Promise<ShareOutcome> {
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
    return 'shared';
  } catch (error) {
    // A browser refuses some types of file only now, and any share that comes too long after the tap.
    return error instanceof Error && error.name === 'NotAllowedError' ? download(file) : outcomeOf(error);
  }
}

// In a browser view-shot redraws the page with a layout engine of its own, which misplaces text and SVG.
async function pictureOf(element: HTMLElement, name: string): Promise<File> {
  const { domToBlob } = await import('modern-screenshot');
  const style = getComputedStyle(element);
  // Pixel counts are rounded down, so each length is nudged past its whole pixel.
  const length = (css: string): number =>
    (Math.round(parseFloat(css) * devicePixelRatio) + 0.01) / devicePixelRatio;
  const blob = await domToBlob(element, {
    width: length(style.width),
    height: length(style.height),
    scale: devicePixelRatio,
  });
  return new File([blob], name, { type: 'image/png' });
}

export const sharer: Sharer = {
  text: (message) => shareText(message).catch(outcomeOf),
  file: ({ name, mimeType, text }) => shareFile(new File([text], name, { type: mimeType })),
  picture: (view, name) => pictureOf(view as unknown as HTMLElement, name).then(shareFile, () => 'failed'),
  copy: (message) => copy(message).catch(outcomeOf),
};
