import type { Area } from '../camera/area';

/** On all three ICAO sizes, the page is about this much wider than its MRZ. */
const PAGE_TO_ZONE = 1.125;

/** The margin under the MRZ, as a share of the page's width. */
const BOTTOM_MARGIN = 0.05;

/**
 * Where the page lies in a frame, from the boxes of its MRZ's lines and its width over its height.
 * It is cut to the frame, and is the whole frame if there are no lines.
 */
export function pageArea(lines: Area[], ratio: number, frame: Omit<Area, 'x' | 'y'>): Area {
  if (lines.length === 0) return { x: 0, y: 0, width: frame.width, height: frame.height };
  const start = Math.min(...lines.map(({ x }) => x));
  const end = Math.max(...lines.map(({ x, width }) => x + width));
  const width = (end - start) * PAGE_TO_ZONE;
  const bottom = Math.max(...lines.map(({ y, height }) => y + height)) + width * BOTTOM_MARGIN;
  const within = (value: number, size: number): number =>
    Math.round(Math.min(size, Math.max(0, value)));
  const x = within((start + end - width) / 2, frame.width);
  const y = within(bottom - width / ratio, frame.height);
  return {
    x,
    y,
    width: within((start + end + width) / 2, frame.width) - x,
    height: within(bottom, frame.height) - y,
  };
}
