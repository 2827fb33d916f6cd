import * as z from 'zod';

import type { IdentityDocument } from '../documents/types';

/** In fractions of the picture's width and height, from its top left corner. */
export const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Rect = z.infer<typeof rectSchema>;
export type Point = Pick<Rect, 'x' | 'y'>;

/** A zone's mask has the zone's name as its id. */
export type Mask = Rect & { id: string };

export const ZONES = ['photo', 'number', 'mrz'] as const;
export type Zone = (typeof ZONES)[number];

/** After ICAO 9303's layouts, with room to spare. A card's picture is of its MRZ side. */
const ZONE_RECTS: Record<IdentityDocument['kind'], Record<Zone, Rect>> = {
  passport: {
    photo: { x: 0, y: 0.1, width: 0.35, height: 0.65 },
    number: { x: 0.3, y: 0, width: 0.7, height: 0.26 },
    mrz: { x: 0, y: 0.73, width: 1, height: 0.27 },
  },
  id_card: {
    photo: { x: 0, y: 0.1, width: 0.33, height: 0.62 },
    number: { x: 0, y: 0, width: 1, height: 0.26 },
    mrz: { x: 0, y: 0.62, width: 1, height: 0.38 },
  },
};

const MIN_SIDE = 0.04;

export const zoneMask = (kind: IdentityDocument['kind'], zone: Zone): Mask => ({
  ...ZONE_RECTS[kind][zone],
  id: zone,
});

export const defaultMasks = (kind: IdentityDocument['kind']): Mask[] =>
  ZONES.map((zone) => zoneMask(kind, zone));

/** What a finger took hold of: a mask, the selected mask's corner, or the bare picture. */
export type Grip = { from: Point } & ({ mode: 'move' | 'resize'; mask: Mask } | { mode: 'draw' });

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

const contains = (rect: Rect, { x, y }: Point) =>
  x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;

/** `reach` is how far from the selected mask's bottom right corner a finger still holds it. */
export function gripAt(from: Point, masks: Mask[], selected: Mask | undefined, reach: Point): Grip {
  if (
    selected &&
    Math.abs(from.x - selected.x - selected.width) <= reach.x &&
    Math.abs(from.y - selected.y - selected.height) <= reach.y
  ) {
    return { from, mode: 'resize', mask: selected };
  }
  const mask = masks.filter((one) => contains(one, from)).pop();
  return mask ? { from, mode: 'move', mask } : { from, mode: 'draw' };
}

/** The rectangle once the finger has reached `to`. It never leaves the picture. */
export function draggedRect(grip: Grip, to: Point): Rect {
  const { from } = grip;
  if (grip.mode === 'draw') {
    const [x, y] = [clamp(Math.min(from.x, to.x), 0, 1), clamp(Math.min(from.y, to.y), 0, 1)];
    const far = { x: clamp(Math.max(from.x, to.x), 0, 1), y: clamp(Math.max(from.y, to.y), 0, 1) };
    return { x, y, width: far.x - x, height: far.y - y };
  }
  const { x, y, width, height } = grip.mask;
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  return grip.mode === 'move'
    ? { x: clamp(x + dx, 0, 1 - width), y: clamp(y + dy, 0, 1 - height), width, height }
    : {
        x,
        y,
        width: clamp(width + dx, MIN_SIDE, 1 - x),
        height: clamp(height + dy, MIN_SIDE, 1 - y),
      };
}

/** Whether a drawn rectangle is more than a slip of the finger. */
export const isWorthMasking = (rect: Rect): boolean =>
  Math.max(rect.width, rect.height) >= MIN_SIDE &&
  Math.min(rect.width, rect.height) >= MIN_SIDE / 4;
