/** A page keeps photos and shared files in memory only. */
export async function sweepCache(): Promise<void> {}
