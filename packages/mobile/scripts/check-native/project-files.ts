import { existsSync } from 'node:fs';
import path from 'node:path';

import { parse } from '@bacons/xcode/json';

import { APP } from '../run-tool';
import { filesIn, read } from './files';

type ProjectObject = { isa: string; path?: string; sourceTree?: string };

/** Made by `pod install` and by the fonts script. */
const GENERATED = /^(Target Support Files|\.\.\/assets\/fonts)/;

/** The Xcode project parses, and the files that it and Android's manifest name exist. */
export function checkProjectFiles(): string[] {
  const { objects } = parse(read('ios/IdentityCheck.xcodeproj/project.pbxproj'));
  const missingOnIos = (Object.values(objects ?? {}) as ProjectObject[])
    .filter(({ isa, sourceTree }) => isa === 'PBXFileReference' && sourceTree === '<group>')
    .map((reference) => reference.path ?? '')
    .filter((file) => !GENERATED.test(file) && !existsSync(path.join(APP, 'ios', file)));

  const missingOnAndroid = filesIn('android/app/src/main', /\.xml$/)
    .flatMap((file) => [...read(file).matchAll(/[">]@(xml|drawable|mipmap)\/(?!abc_)(\w+)/g)])
    .map(([, kind, name]) => `${kind}.*${name}\\.`)
    .filter((pattern) => filesIn('android/app/src/main/res', new RegExp(pattern)).length === 0);

  return [...missingOnIos, ...missingOnAndroid].map((file) => `No file for ${file}`);
}
