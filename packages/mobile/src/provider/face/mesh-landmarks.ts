import type { Model } from '../inference/types';
import { cropTensor, pointIn, type ModelInput, type Square } from './crop';
import { distance, midpoint, vector } from './geometry';
import { outputOf } from './model-output';
import type { Face, Point, Raster } from './types';

/** MediaPipe's two networks: BlazeFace finds faces, and Face Mesh puts 468 points on each. */
export interface MeshModels {
  detector: Model;
  mesh: Model;
}

const DETECTOR: ModelInput = { side: 256, mean: [127.5, 127.5, 127.5], range: 127.5 };
const MESH: ModelInput = { side: 192, mean: [0, 0, 0], range: 255 };

/** The detector answers once for each of these places: 2 a cell of one grid, 6 of a coarser one. */
const ANCHORS = [
  { cells: 16, each: 2 },
  { cells: 8, each: 6 },
].flatMap(({ cells, each }) =>
  Array.from({ length: cells * cells * each }, (_, index): Point => {
    const cell = Math.floor(index / each);
    return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
  }),
);
/** For each anchor: the box's centre and size, then six points, the eyes first. */
const OFFSETS_PER_ANCHOR = 16;
/** Face Mesh was trained on the detector's box with a quarter added on every side. */
const MESH_MARGIN = 1.5;
/** The second face only matters to tell that someone else is in the picture. */
const MAX_FACES = 2;

async function detect(detector: Model, raster: Raster): Promise<Square[]> {
  const longest = Math.max(raster.width, raster.height);
  const whole = {
    centre: { x: raster.width / 2, y: raster.height / 2 },
    edge: { x: longest, y: 0 },
  };
  const outputs = await detector.run(cropTensor(raster, whole, DETECTOR));
  const logits = outputOf(outputs, 'logits');
  const offsets = outputOf(outputs, 'offsets');
  const hits = ANCHORS.map((anchor, index) => ({ anchor, index, logit: logits[index] ?? 0 }))
    .filter(({ logit }) => logit > 0)
    .sort((a, b) => b.logit - a.logit);

  const squares: Square[] = [];
  for (const { anchor, index } of hits) {
    const offset = (n: number): number =>
      (offsets[index * OFFSETS_PER_ANCHOR + n] ?? 0) / DETECTOR.side;
    const point = (n: number): Point =>
      pointIn(whole, anchor.x + offset(n), anchor.y + offset(n + 1));
    const centre = point(0);
    const size = offset(2) * longest;
    if (squares.some((found) => distance(found.centre, centre) < size * 0.7)) continue;
    const eyeLine = vector(point(4), point(6));
    const stretch = (size * MESH_MARGIN) / Math.hypot(eyeLine.x, eyeLine.y);
    squares.push({ centre, edge: { x: eyeLine.x * stretch, y: eyeLine.y * stretch } });
  }
  return squares.slice(0, MAX_FACES);
}

async function landmarksIn(mesh: Model, raster: Raster, square: Square): Promise<Face[]> {
  const outputs = await mesh.run(cropTensor(raster, square, MESH));
  if ((outputOf(outputs, 'presence')[0] ?? 0) < 0.5) return [];
  const points = outputOf(outputs, 'points');
  // The numbers are those of MediaPipe's canonical face.
  const at = (n: number): Point =>
    pointIn(square, (points[n * 3] ?? 0) / MESH.side, (points[n * 3 + 1] ?? 0) / MESH.side);
  return [
    {
      eyes: [midpoint(at(33), at(133)), midpoint(at(362), at(263))],
      nose: at(1),
      mouth: [at(61), at(291)],
    },
  ];
}

/** The two clearest faces in a picture. A face must span about a tenth of it to be seen. */
export async function findMeshFaces(models: MeshModels, raster: Raster): Promise<Face[]> {
  const faces: Face[] = [];
  for (const square of await detect(models.detector, raster)) {
    faces.push(...(await landmarksIn(models.mesh, raster, square)));
  }
  return faces;
}
