/** The wait before retry number `attempt`, from 0: about 1 s, doubling up to 30 s, with jitter. */
export const backoffMs = (attempt: number): number =>
  Math.min(1000 * 2 ** attempt, 30_000) * (0.5 + Math.random() / 2);
