import fc from 'fast-check';

import { layOutCopy } from '../../src/provider/copy/layout';
import { defaultMasks, draggedRect, gripAt, isWorthMasking } from '../../src/provider/copy/masks';

const REACH = { x: 0.05, y: 0.05 };
const MASK = { id: 'a', x: 0.25, y: 0.25, width: 0.25, height: 0.25 };

test('a drag moves a mask, resizes the selected one by its corner, or draws a new one', () => {
  const drag = (x: number, y: number) =>
    draggedRect(gripAt({ x, y }, [MASK], MASK, REACH), { x: x + 0.25, y: y - 0.125 });
  expect(drag(0.375, 0.375)).toEqual({ x: 0.5, y: 0.125, width: 0.25, height: 0.25 });
  expect(drag(0.5, 0.5)).toEqual({ x: 0.25, y: 0.25, width: 0.5, height: 0.125 });
  expect(drag(0.625, 0.75)).toEqual({ x: 0.625, y: 0.625, width: 0.25, height: 0.125 });
  expect(isWorthMasking({ x: 0, y: 0, width: 0.01, height: 0.01 })).toBe(false);
});

test('no drag takes a mask out of the picture', () => {
  const point = (min: number, max: number) =>
    fc.record({ x: fc.double({ min, max, noNaN: true }), y: fc.double({ min, max, noNaN: true }) });
  const masks = defaultMasks('passport');
  const property = fc.property(
    point(0, 1),
    point(-2, 3),
    fc.constantFrom(...masks),
    (from, to, selected) => {
      const { x, y, width, height } = draggedRect(gripAt(from, masks, selected, REACH), to);
      expect(Math.min(x, y, width, height)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-9);
    },
  );
  fc.assert(property, { seed: 8 });
});

test('masks grow to whole pixels, and a long recipient shrinks the caption', () => {
  const picture = { base64: '', width: 1400, height: 1000 };
  const { masks, caption } = layOutCopy(
    picture,
    [{ x: 0.1001, y: 0.1005, width: 0.2, height: 0.2 }],
    '東'.repeat(90),
  );
  expect(masks).toEqual([{ x: 140, y: 100, width: 281, height: 201 }]);
  expect(caption.x + 90 * caption.size).toBeLessThanOrEqual(1400);
});
