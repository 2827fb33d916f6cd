import { existsSync, readFileSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { filesUnder } from '../files';

/** Deletes the files of `layer` that `base` also has: the server falls back to `base`. */
export function dropRepeats(layer: string, base: string): void {
  for (const file of filesUnder(layer)) {
    const twin = join(base, relative(layer, file));
    if (existsSync(twin) && readFileSync(twin).equals(readFileSync(file))) rmSync(file);
  }
}

/** Writes a `.gz` beside each script, style sheet and WebAssembly file. */
export async function compress(folder: string): Promise<void> {
  await Promise.all(
    filesUnder(folder)
      .filter((file) => /\.(m?js|css|wasm)$/.test(file))
      .map(async (file) =>
        writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file), { level: 9 })),
      ),
  );
}
