import * as v from 'valibot';

/** Counts an emoji or a rare letter once, where `length` counts it twice. */
export function lengthError(text: string, limit: number): string | undefined {
  const { length } = Array.from(text.trim().normalize());
  return length > limit ? `Use ${limit} characters or fewer (now ${length})` : undefined;
}

/** Typed text, trimmed. Too much is refused rather than cut. */
export function typedText(limit: number): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => !lengthError(text, limit),
      ({ input }) => lengthError(input, limit) ?? '',
    ),
  );
}

export function isWholeNumber(text: string, low: number, high: number): boolean {
  return /^\s*\d+\s*$/.test(text) && Number(text) >= low && Number(text) <= high;
}

export function typedNumber(
  low: number,
  high: number,
  message = `Enter ${low} to ${high}`,
): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check((text) => isWholeNumber(text, low, high), message),
    v.transform(Number),
  );
}
