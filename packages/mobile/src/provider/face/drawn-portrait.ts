import type { Picture } from '../documents/types';
import { drawHead, type Looks } from './drawn-head';
import { encodePicture } from './raster';

const PEOPLE = {
  holder: {
    skin: [238, 198, 174],
    hair: [176, 132, 72],
    iris: [70, 118, 150],
    lips: [196, 92, 98],
    halfWidth: 70,
    eyeX: 32,
    browThickness: 2.4,
    noseWidth: 14,
    mouthY: 68,
    mouthWidth: 24,
    hairline: -66,
    beard: 0,
  },
  stranger: {
    skin: [150, 102, 72],
    hair: [30, 24, 22],
    iris: [58, 36, 24],
    lips: [128, 72, 66],
    halfWidth: 78,
    eyeX: 31,
    browThickness: 5,
    noseWidth: 21,
    mouthY: 74,
    mouthWidth: 28,
    hairline: -80,
    beard: 0.85,
  },
} satisfies Record<string, Looks>;

/**
 * One of two fictional people, for the demo and tests, with the head turned by `yaw` radians to
 * its own left. The real models find these faces and tell them apart.
 */
export function drawnPortrait(person: keyof typeof PEOPLE, yaw = 0): Picture {
  return encodePicture(drawHead(PEOPLE[person], yaw));
}
