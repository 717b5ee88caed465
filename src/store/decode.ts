import * as v from 'valibot';

/** Stored JSON as `schema` describes it, or undefined if it is missing, damaged or of another version. */
export function decode<T>(schema: v.GenericSchema<unknown, T>, text: string | undefined): T | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  return result.success ? result.output : undefined;
}
