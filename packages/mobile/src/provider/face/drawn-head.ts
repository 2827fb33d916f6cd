import type { Raster } from './types';

type Colour = readonly [number, number, number];

/** A fictional person's looks. Lengths are millimetres from the bridge of the nose, y down. */
export interface Looks {
  skin: Colour;
  hair: Colour;
  iris: Colour;
  lips: Colour;
  halfWidth: number;
  eyeX: number;
  browThickness: number;
  noseWidth: number;
  mouthY: number;
  mouthWidth: number;
  hairline: number;
  /** From 0 for none to 1 for a full one. */
  beard: number;
}

const WIDTH = 240;
const HEIGHT = 320;
const BACKDROP: Colour = [214, 221, 230];
const SHIRT: Colour = [60, 72, 110];
const DARK: Colour = [28, 18, 16];
const WHITE: Colour = [232, 226, 220];
const CROWN = -118;
const CHIN = 116;

const mix = (a: Colour, b: Colour, share: number): Colour => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
  a[2] + (b[2] - a[2]) * share,
];
/** Rises from 0 to 1 as `value` goes from 0 to 1. */
const ramp = (value: number): number => Math.min(1, Math.max(0, value));
const blob = (x: number, y: number, width: number, height: number): number =>
  Math.exp(-((x / width) ** 2) - (y / height) ** 2);
const oval = (x: number, y: number, width: number, height: number): number =>
  ramp((1 - Math.hypot(x / width, y / height)) * 5 + 0.5);

/** How far the nose, lips and eye sockets stand out from a smooth skull. */
function relief(looks: Looks, x: number, y: number): number {
  const nose = 24 * blob(x, y - 38, looks.noseWidth * 0.75, y < 38 ? 30 : 8);
  const sockets = 8 * blob(Math.abs(x) - looks.eyeX, y, 20, 13);
  return nose + 4 * blob(x, y - looks.mouthY, 24, 10) - sockets;
}

function faceColour(looks: Looks, x: number, y: number): Colour {
  const across = Math.abs(x);
  const eye = across - looks.eyeX;
  const mouth = y - looks.mouthY + (x / looks.mouthWidth) ** 2 * 2;
  const opening = oval(eye, y, 14, 5.5);
  const layers: [Colour, number][] = [
    [looks.lips, 0.25 * blob(across - 42, y - 36, 20, 18)],
    [DARK, 0.3 * blob(eye + 3, y + 3, 19, 11)],
    [DARK, 0.2 * blob(across - looks.noseWidth * 0.8, y - 30, 4, 20)],
    [DARK, 0.3 * blob(x, y - 48, looks.noseWidth, 4)],
    [DARK, 0.8 * blob(across - looks.noseWidth * 0.55, y - 45, 4.5, 2.5)],
    [WHITE, 0.25 * blob(x, y - 30, 5, 14)],
    [looks.hair, looks.beard * ramp((y - 52 + (across / 11) ** 2) / 8)],
    [looks.hair, 0.9 * oval(eye - 2, y + 18 - (eye - 4) ** 2 / 90, 21, looks.browThickness)],
    [DARK, 0.9 * oval(eye, y + 1.5, 15.5, 6)],
    [WHITE, opening],
    [looks.iris, opening * oval(eye, y + 0.5, 6.2, 6.2)],
    [DARK, opening * oval(eye, y + 0.5, 2.8, 2.8)],
    [DARK, 0.25 * blob(x, mouth - 14, 16, 4)],
    [looks.lips, oval(x, mouth - 1, looks.mouthWidth, 8.5)],
    [DARK, 0.75 * oval(x, mouth, looks.mouthWidth + 1, 1.3)],
    [looks.hair, ramp((looks.hairline + (across / 10) ** 2 - y) / 6)],
  ];
  return layers.reduce((colour, [paint, share]) => mix(colour, paint, share), looks.skin);
}

function backgroundColour(looks: Looks, x: number, y: number): Colour {
  const withHair = mix(BACKDROP, looks.hair, oval(x, y + 28, looks.halfWidth + 10, 98));
  const withShirt = mix(withHair, SHIRT, oval(x, y - 200, 150, 68));
  return mix(withShirt, mix(looks.skin, DARK, 0.3), oval(x, y - 100, 46, 66));
}

/** Draws a head as a solid, turned by `yaw` radians to its own left, at one pixel a millimetre. */
export function drawHead(looks: Looks, yaw: number): Raster {
  const data = new Uint8Array(WIDTH * HEIGHT * 4).fill(255);
  for (let row = 0; row < HEIGHT; row++) {
    const y = row - 145;
    for (let column = 0; column < WIDTH; column++) {
      data.set(backgroundColour(looks, column - WIDTH / 2, y), (row * WIDTH + column) * 4);
    }
    if (y <= CROWN || y >= CHIN) continue;

    // Each row is a slice of the head, painted point by point where it is nearest the viewer.
    const girth = Math.sqrt(1 - Math.abs(y / (y < 0 ? CROWN : CHIN)) ** 2.5);
    const nearest = new Float32Array(WIDTH).fill(-Infinity);
    for (let angle = -2.4; angle < 2.4; angle += 0.007) {
      const x = looks.halfWidth * girth * Math.sin(angle);
      const front = Math.cos(angle);
      const z = 70 * Math.sqrt(girth) * front + (front > 0 ? relief(looks, x, y) : 0);
      const column = Math.round(WIDTH / 2 + x * Math.cos(yaw) + z * Math.sin(yaw));
      const depth = z * Math.cos(yaw) - x * Math.sin(yaw);
      if (depth <= (nearest[column] ?? Infinity)) continue;
      nearest[column] = depth;
      const colour = front > 0 ? faceColour(looks, x, y) : y < 40 ? looks.hair : looks.skin;
      const shade = 0.4 * (1 - ramp(Math.cos(angle + yaw) * girth));
      data.set(mix(colour, DARK, shade), (row * WIDTH + column) * 4);
    }
  }
  return { data, width: WIDTH, height: HEIGHT };
}
