import { readMrz } from '@identity-check/common/mrz';

/** Millimetres, by the length of a line: the page, then the MRZ's first baseline and line pitch. */
const SIZES: Record<number, { width: number; height: number; baseline: number; leading: number }> =
  {
    30: { width: 85.6, height: 54, baseline: 41.3, leading: 4.23 },
    36: { width: 105, height: 74, baseline: 61.5, leading: 6.35 },
    44: { width: 125, height: 88, baseline: 74.4, leading: 6.35 },
  };
const CHARACTER_PITCH = 2.54;

function drawPaper(context: CanvasRenderingContext2D, width: number, height: number): void {
  context.fillStyle = '#e9eef2';
  context.fillRect(0, 0, width, height);
  context.strokeStyle = '#c5d3e2';
  context.lineWidth = 0.12;
  for (let level = 0; level < height; level += 1.6) {
    context.beginPath();
    for (let x = 0; x <= width; x++) context.lineTo(x, level + 2 * Math.sin(x / 7 + level / 9));
    context.stroke();
  }
}

function drawPortrait(
  context: CanvasRenderingContext2D,
  x: number,
  y: number,
  height: number,
): void {
  const width = height * 0.78;
  context.fillStyle = '#cbd5e1';
  context.fillRect(x, y, width, height);
  context.fillStyle = '#64748b';
  context.beginPath();
  context.ellipse(x + width / 2, y + height * 0.4, width * 0.23, height * 0.23, 0, 0, 2 * Math.PI);
  context.fill();
  context.beginPath();
  context.ellipse(x + width / 2, y + height, width * 0.44, height * 0.32, 0, Math.PI, 2 * Math.PI);
  context.fill();
}

/**
 * Draws the page of a fictional document on a canvas, which it makes `pixelsWide` wide.
 * `mrzFont` is a fixed-pitch font family. For the demo, tests and benchmarks.
 */
export function drawSpecimenPage(
  context: CanvasRenderingContext2D,
  mrz: string,
  { pixelsWide, mrzFont }: { pixelsWide: number; mrzFont: string },
): void {
  const lines = mrz.split('\n');
  const length = lines[0]?.length ?? 0;
  const size = SIZES[length];
  if (!size) throw new Error('The MRZ must have one line of text for each of its lines');
  const { kind, number, surname, givenNames, nationality, birthDate, expiry } = readMrz(mrz);
  const scale = pixelsWide / size.width;
  context.canvas.width = pixelsWide;
  context.canvas.height = Math.round(size.height * scale);
  context.scale(scale, scale);
  drawPaper(context, size.width, size.height);
  const unit = size.baseline / 75;
  drawPortrait(context, 5, 17 * unit, 45 * unit);

  const write = (text: string, x: number, y: number, font: string): void => {
    context.font = font;
    context.fillText(text, x, y);
  };
  context.fillStyle = '#1e3a5f';
  write(
    `${kind === 'passport' ? 'PASSPORT' : 'IDENTITY CARD'} · SPECIMEN`,
    5,
    10 * unit,
    `bold ${4.5 * unit}px sans-serif`,
  );
  const fields = {
    'No.': number,
    Surname: surname,
    'Given names': givenNames,
    Nationality: nationality,
    'Date of birth': birthDate,
    'Date of expiry': expiry,
  };
  Object.entries(fields).forEach(([label, value], row) => {
    write(label, 10 + 35 * unit, (17 + row * 8) * unit, `${2 * unit}px sans-serif`);
    write(value ?? '', 10 + 35 * unit, (21 + row * 8) * unit, `bold ${3.4 * unit}px sans-serif`);
  });

  context.fillStyle = '#16181d';
  context.font = `100px ${mrzFont}`;
  const font = `${(100 * CHARACTER_PITCH) / context.measureText('M').width}px ${mrzFont}`;
  const margin = (size.width - length * CHARACTER_PITCH) / 2;
  lines.forEach((line, row) => {
    [...line].forEach((character, place) => {
      write(character, margin + place * CHARACTER_PITCH, size.baseline + row * size.leading, font);
    });
  });
}
