import { distance, faceCentre, faceSize, headTurn, largestFirst } from './geometry';
import type { Face } from './types';

/** Left and right are the person's own. */
export type Pose = 'ahead' | 'left' | 'right';

/** Why the last frame didn't count, or why the poses began again. */
export type LivenessHint = 'noFace' | 'tooFar' | 'notAlone' | 'wrongWay';

export interface Liveness {
  poses: readonly Pose[];
  /** How many poses are done. The face is live once all are. */
  done: number;
  hint: LivenessHint | null;
  /** Frames in a row that showed the asked pose, the wrong turn, and no usable face. */
  held: number;
  wrong: number;
  missed: number;
  lastFace: Face | null;
}

/** Limits on `headTurn`. A flat picture would have to cross the gap between them on both sides. */
const AHEAD_WITHIN = 0.12;
const TURNED_BEYOND = 0.2;
/** One frame may be a slip of the detector. */
const FRAMES_TO_HOLD = 2;
const FRAMES_TO_LOSE = 3;
/** The eyes-to-mouth length, as a share of the frame's shorter side. */
const MIN_FACE_SIZE = 0.1;
/** People further back than this, by their share of the main face's size, are passers-by. */
const BYSTANDER_SIZE = 0.6;
/** A face that moves further between frames, in eyes-to-mouth lengths, may be another face. */
const MAX_JUMP = 1.5;

/** Three turns, with both sides among them. */
const TURN_ORDERS: readonly (readonly Pose[])[] = [
  ['left', 'left', 'right'],
  ['left', 'right', 'left'],
  ['left', 'right', 'right'],
  ['right', 'left', 'left'],
  ['right', 'left', 'right'],
  ['right', 'right', 'left'],
];

function begin(poses: readonly Pose[], hint: LivenessHint | null): Liveness {
  return { poses, done: 0, hint, held: 0, wrong: 0, missed: 0, lastFace: null };
}

/** A new challenge, chosen by a random whole number: turns, with a look ahead around each. */
export function startLiveness(random: number): Liveness {
  const turns = TURN_ORDERS[random % TURN_ORDERS.length] ?? [];
  return begin(['ahead', ...turns.flatMap((turn): Pose[] => [turn, 'ahead'])], null);
}

/** The pose to ask for, or null once the face has shown itself live. */
export const askedPose = ({ poses, done }: Liveness): Pose | null => poses[done] ?? null;

/** The pose that a face shows, or null between two poses. */
export function poseOf(face: Face): Pose | null {
  const turn = headTurn(face);
  if (Math.abs(turn) < AHEAD_WITHIN) return 'ahead';
  if (turn > TURNED_BEYOND) return 'left';
  return turn < -TURNED_BEYOND ? 'right' : null;
}

function miss(state: Liveness, hint: LivenessHint): Liveness {
  const missed = state.missed + 1;
  return missed >= FRAMES_TO_LOSE
    ? { ...begin(state.poses, hint), missed }
    : { ...state, held: 0, missed };
}

/**
 * Takes in the faces of one unmirrored frame. The poses begin again after a turn to the wrong
 * side, or when the face is lost or jumps, so that one face has to do them all.
 */
export function observeFrame(
  state: Liveness,
  faces: Face[],
  frame: { width: number; height: number },
): Liveness {
  const asked = askedPose(state);
  if (!asked) return state;

  const [face, other] = largestFirst(faces);
  if (!face) return miss(state, 'noFace');
  const size = faceSize(face);
  if (size < MIN_FACE_SIZE * Math.min(frame.width, frame.height)) return miss(state, 'tooFar');
  if (other && faceSize(other) > BYSTANDER_SIZE * size) return miss(state, 'notAlone');
  if (state.lastFace && distance(faceCentre(state.lastFace), faceCentre(face)) > MAX_JUMP * size) {
    return begin(state.poses, 'noFace');
  }

  const pose = poseOf(face);
  const isWrongTurn = asked !== 'ahead' && pose !== 'ahead' && pose !== null && pose !== asked;
  const wrong = isWrongTurn ? state.wrong + 1 : 0;
  if (wrong >= FRAMES_TO_HOLD) return begin(state.poses, 'wrongWay');

  const held = pose === asked ? state.held + 1 : 0;
  const seen = { ...state, wrong, missed: 0, lastFace: face };
  if (held >= FRAMES_TO_HOLD) return { ...seen, held: 0, done: state.done + 1, hint: null };
  return { ...seen, held, hint: state.hint === 'wrongWay' ? 'wrongWay' : null };
}
