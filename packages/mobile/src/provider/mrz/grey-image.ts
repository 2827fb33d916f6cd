/** Brightness from 0 to 255, row by row. */
export interface GreyImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** The brightness of RGBA pixels. */
export function toGrey({
  data,
  width,
  height,
}: {
  data: ArrayLike<number>;
  width: number;
  height: number;
}): GreyImage {
  const grey = new Uint8Array(width * height);
  for (let at = 0; at < grey.length; at++) {
    grey[at] = ((data[at * 4] ?? 0) + 2 * (data[at * 4 + 1] ?? 0) + (data[at * 4 + 2] ?? 0)) >> 2;
  }
  return { data: grey, width, height };
}

/** Each pixel replaced by the mean of the square around it. */
export function boxBlur({ data, width, height }: GreyImage, radius: number): GreyImage {
  const blurAndTranspose = (source: Uint8Array, length: number, count: number): Uint8Array => {
    const target = new Uint8Array(source.length);
    for (let row = 0; row < count; row++) {
      const pixel = (at: number): number =>
        source[row * length + Math.min(length - 1, Math.max(0, at))] ?? 0;
      let sum = 0;
      for (let at = -radius; at <= radius; at++) sum += pixel(at);
      for (let at = 0; at < length; at++) {
        target[at * count + row] = sum / (2 * radius + 1) + 0.5;
        sum += pixel(at + radius + 1) - pixel(at - radius);
      }
    }
    return target;
  };
  return {
    data: blurAndTranspose(blurAndTranspose(data, width, height), height, width),
    width,
    height,
  };
}

/** The level of plain paper once the light is evened out. */
export const PAPER = 160;

/** The image with shadows and glare taken out: each pixel as it stands out from its surroundings. */
export function evenLight(image: GreyImage, radius: number): GreyImage {
  const around = boxBlur(boxBlur(image, radius), radius).data;
  const data = image.data.map((level, at) =>
    Math.min(255, Math.max(0, PAPER + level - (around[at] ?? 0))),
  );
  return { ...image, data };
}

/** The brightness between pixels. Beyond the edge it is the edge's. */
export function brightnessAt({ data, width, height }: GreyImage, x: number, y: number): number {
  const column = Math.min(width - 1.001, Math.max(0, x));
  const row = Math.min(height - 1.001, Math.max(0, y));
  const at = Math.floor(row) * width + Math.floor(column);
  const across = (from: number): number =>
    (data[from] ?? 0) * (1 - (column % 1)) + (data[from + 1] ?? 0) * (column % 1);
  return across(at) * (1 - (row % 1)) + across(at + width) * (row % 1);
}
