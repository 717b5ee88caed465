/** A name as it is compared: without regard to case, spacing or the shape of an apostrophe. */
export function nameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').replace(/[’‘ʼ]/g, "'").normalize().toLowerCase();
}

export function sameName(a: string, b: string): boolean {
  return nameKey(a) === nameKey(b);
}
