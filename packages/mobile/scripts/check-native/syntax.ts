import { Language, Parser } from 'web-tree-sitter';

import { packageFile } from '../run-tool';
import { filesIn, read } from './files';

/** Parses the app's own native sources. It knows nothing of types or of the platforms' APIs. */
export async function checkSyntax(): Promise<string[]> {
  const sources = {
    swift: ['ios/IdentityCheck', 'ios/PhoneModules'].flatMap((dir) => filesIn(dir, /\.swift$/)),
    objc: filesIn('ios/PhoneModules', /\.mm$/),
    ruby: ['ios/Podfile', ...filesIn('ios/PhoneModules', /\.podspec$/)],
    kotlin: filesIn('android/app/src', /\.kt$/),
  };
  await Parser.init();
  const parser = new Parser();
  const faults: string[] = [];
  for (const [language, files] of Object.entries(sources)) {
    const grammar = packageFile('tree-sitter-wasms', `out/tree-sitter-${language}.wasm`);
    parser.setLanguage(await Language.load(grammar));
    const broken = files.filter((file) => parser.parse(read(file))?.rootNode.hasError !== false);
    faults.push(...broken.map((file) => `${file} is not valid ${language}`));
  }
  return faults;
}
