/** Runs in the page. Scales text as a phone's setting does, within the limits that each text's props set. */
export function scaleText(scale) {
  for (const element of document.querySelectorAll('[dir="auto"], input, textarea')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (
      fiber &&
      !fiber.memoizedProps?.maxFontSizeMultiplier &&
      fiber.memoizedProps?.allowFontScaling !== false
    )
      fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
    if (!allowFontScaling || element.dataset.scaled) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaled = (length) => `${parseFloat(length) * Math.min(scale, maxFontSizeMultiplier)}px`;
    Object.assign(element.style, { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) });
    element.dataset.scaled = scale;
  }
}
