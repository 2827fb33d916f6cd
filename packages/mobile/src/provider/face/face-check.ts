import type { Picture } from '../documents/types';
import { describeChipPhoto, describePicture } from './describe-face';
import { likeness } from './embedding';
import type { FaceAttempts } from './face-attempts';
import type { ChipPhoto, FaceEngine } from './types';

export interface FaceMatch {
  score: number;
  selfie: Picture;
}

/** `reference` is the embedding of the chip's photo. */
export type FaceCheckState =
  | { stage: 'preparing' | 'unreadable' | 'failed' }
  | { stage: 'selfie'; reference: Float32Array }
  | { stage: 'comparing'; reference: Float32Array; selfie: Picture }
  | { stage: 'mismatch'; attemptsLeft: number }
  | { stage: 'locked'; lockMs: number }
  | { stage: 'passed'; match: FaceMatch };

interface Context {
  photo: ChipPhoto;
  engine: FaceEngine;
  attempts: FaceAttempts;
}

/** The photo is examined before a selfie is asked for, so an unusable one costs no attempt. */
async function prepare({ photo, engine, attempts }: Context): Promise<FaceCheckState> {
  const lockMs = await attempts.lockLeftMs();
  if (lockMs > 0) return { stage: 'locked', lockMs };
  const reference = await describeChipPhoto(engine, photo);
  return reference ? { stage: 'selfie', reference } : { stage: 'unreadable' };
}

async function compare(
  reference: Float32Array,
  selfie: Picture,
  { engine, attempts }: Context,
): Promise<FaceCheckState> {
  const verdict = await attempts.attempt(async () => {
    const embedding = await describePicture(engine, selfie);
    return embedding ? likeness(reference, embedding) : 0;
  });
  return verdict.stage === 'passed'
    ? { stage: 'passed', match: { score: verdict.score, selfie } }
    : verdict;
}

/**
 * Does the work that a stage calls for and gives the next one, or the same state where it is the
 * user's move. Never rejects: a failing model or storage gives the stage `failed`.
 */
export async function advanceFaceCheck(
  state: FaceCheckState,
  context: Context,
): Promise<FaceCheckState> {
  try {
    if (state.stage === 'preparing' || state.stage === 'locked') return await prepare(context);
    if (state.stage === 'comparing') return await compare(state.reference, state.selfie, context);
    return state;
  } catch {
    return { stage: 'failed' };
  }
}
