import { createHash } from 'node:crypto';

export const SEED = process.env.FAULTS_SEED ?? '1';

/** A repeatable series of whole numbers from 0 up to, but not including, `bound`. */
export function chance(label: string): (bound: number) => number {
  let draws = 0;
  return (bound) =>
    createHash('sha256').update(`${SEED}/${label}/${draws++}`).digest().readUInt32BE() % bound;
}
