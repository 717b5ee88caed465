import { PixelRatio } from 'react-native';

export const CARD_WIDTH = 1080;
export const CARD_HEIGHT = 1350;

/** The card is laid out in the screen's own pixels, so that its picture is never scaled. */
export function px(pixels: number): number {
  return pixels / PixelRatio.get();
}
