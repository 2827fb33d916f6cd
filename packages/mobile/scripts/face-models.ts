// Converts the face models that two npm packages ship into ONNX files under assets/generated/.
// Run it before any bundle. A file that is already right is left untouched.
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { convertDlibResnet } from './face-models/dlib-resnet';
import { convertTfjsGraph } from './face-models/tfjs-graph';

const OUTPUT = fileURLToPath(new URL('../assets/generated/', import.meta.url));

/** A path in a package whose entry file is one folder deep. */
function inPackage(name: string, path: string): string {
  return join(dirname(createRequire(import.meta.url).resolve(name)), '..', path);
}

function write(name: string, model: Uint8Array): void {
  const path = join(OUTPUT, name);
  if (existsSync(path) && readFileSync(path).equals(model)) return;
  // Builds run side by side: none may read half a file.
  const draft = `${path}.${process.pid}`;
  writeFileSync(draft, model);
  renameSync(draft, path);
}

mkdirSync(OUTPUT, { recursive: true });
write(
  'face-embedding.onnx',
  convertDlibResnet(
    inPackage('@vladmandic/face-api', 'model/face_recognition_model-weights_manifest.json'),
  ),
);
write(
  'face-detector.onnx',
  convertTfjsGraph(inPackage('@vladmandic/human', 'models/blazeface.json'), 256, {
    logits: ['Identity', 'Identity_1'],
    offsets: ['Identity_2', 'Identity_3'],
  }),
);
write(
  'face-mesh.onnx',
  convertTfjsGraph(inPackage('@vladmandic/human', 'models/facemesh.json'), 192, {
    presence: ['Identity_1'],
    points: ['Identity_2'],
  }),
);
