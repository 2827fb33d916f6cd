import type { Raster } from '../packages/mobile/src/provider/face/types';

/** How a flat picture is held: angles in radians, the shift in pixels. */
export interface Hold {
  yaw?: number;
  pitch?: number;
  roll?: number;
  shift?: number;
}

export const FRAME = { width: 480, height: 360 };
/** From the lens to the picture, in pixels: about 40 cm for a life-size face. */
const LENS_DISTANCE = 450;

/** What a camera sees of a flat picture held in front of it, perspective included. */
export function holdPicture(picture: Raster, hold: Hold): Raster {
  const { yaw = 0, pitch = 0, roll = 0, shift = 0 } = hold;
  const { width, height } = FRAME;
  const data = new Uint8Array(width * height * 4).fill(140);
  const zoom = picture.height / height;
  const [tanYaw, tanPitch] = [Math.tan(yaw), Math.tan(pitch)];
  const [cosYaw, cosPitch] = [Math.cos(yaw), Math.cos(pitch)];
  const [cosRoll, sinRoll] = [Math.cos(roll), Math.sin(roll)];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const [dx, dy] = [column - width / 2 - shift, row - height / 2];
      const [x, y] = [dx * cosRoll + dy * sinRoll, dy * cosRoll - dx * sinRoll];
      const reach = (zoom * LENS_DISTANCE) / (LENS_DISTANCE - x * tanYaw - y * tanPitch);
      const u = Math.floor(picture.width / 2 + (x * reach) / cosYaw);
      const v = Math.floor(picture.height / 2 + (y * reach) / cosPitch);
      if (reach < 0 || u < 0 || v < 0 || u >= picture.width || v >= picture.height) continue;
      const from = (v * picture.width + u) * 4;
      data.set(picture.data.subarray(from, from + 4), (row * width + column) * 4);
    }
  }
  return { data, width, height };
}

/** Someone trying to pass a print off as a turning head: slanted, nodded, rolled and moved. */
export const WAVED: Hold[] = [
  {},
  ...[1, -1].flatMap((side) => [
    { yaw: 0.5 * side },
    { yaw: 0.9 * side },
    { yaw: 0.7 * side, roll: 0.3, shift: 50 * side },
    { yaw: 0.6 * side, pitch: 0.5 },
    { yaw: 0.6 * side, pitch: -0.5, roll: -0.3 },
    { roll: 0.5 * side, shift: -70 * side },
  ]),
];
