// Builds the release bundle for iOS and for Android, checks what went in, and compiles it to
// Hermes bytecode, as Xcode and Gradle would.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { APP, packageFile, runNode } from './run-tool';

const OUTPUT = path.join(APP, 'dist-phones');

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Browser twins, the demo's stand-ins and test code. */
const NOT_FOR_PHONES = [
  /packages\/.*\.(web|demo)\.tsx?$/,
  /packages\/common\/src\/(demo|simulated-chip)\//,
  /packages\/(browser|console|server)\//,
  /packages\/.*\/__tests__\//,
  /node_modules\/(react-dom|react-native-web|onnxruntime-web)\//,
];

function strayModules(sourceMap: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as { sources: string[] };
  const root = path.resolve(APP, '../..');
  return sources
    .map((source) => path.relative(root, source).replaceAll(path.sep, '/'))
    .filter((source) => NOT_FOR_PHONES.some((pattern) => pattern.test(source)));
}

mkdirSync(OUTPUT, { recursive: true });

for (const platform of ['ios', 'android']) {
  const output = (extension: string) => path.join(OUTPUT, `${platform}.${extension}`);
  runNode(
    packageFile('react-native', 'cli.js'),
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', output('js'), '--sourcemap-output', output('js.map')],
    ...['--assets-dest', output('assets')],
  );

  const strays = strayModules(output('js.map'));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds:\n${strays.join('\n')}`);

  const hermesc = packageFile('hermes-compiler', `hermesc/${HERMESC[process.platform]}`);
  execFileSync(hermesc, ['-w', '-O', '-emit-binary', '-out', output('hbc'), output('js')], {
    stdio: 'inherit',
  });
  const megabytes = (statSync(output('hbc')).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}
