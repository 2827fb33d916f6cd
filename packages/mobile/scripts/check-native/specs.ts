import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import manifest from '../../package.json';
import { packageFile, runNode } from '../run-tool';
import { filesIn, read } from './files';

const KOTLIN = 'android/app/src/main/java/org/identitycheck/modules';
const KOTLIN_TYPES: Record<string, string> = { double: 'Double', boolean: 'Boolean' };

const squeeze = (text: string) => text.replace(/\s+/g, '');
const kotlinType = (java = '') => KOTLIN_TYPES[java] ?? java;

function between(text: string, start: string, end: string): string {
  return text.split(start)[1]?.split(end)[0] ?? '';
}

/** How Kotlin must declare each abstract method of a generated Java class. */
function kotlinOverrides(java: string): string[] {
  return [...java.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returned, name, parameters = '']) => {
      const list = [...parameters.matchAll(/(\w+) (\w+)/g)]
        .map(([, type, parameter]) => `${parameter}: ${kotlinType(type)}`)
        .join(', ');
      return `override fun ${name}(${list})${returned === 'void' ? '' : `: ${kotlinType(returned)}`}`;
    },
  );
}

function missingFrom(where: string, source: string, declarations: string[]): string[] {
  if (declarations.length === 0) return [`Codegen made no methods for ${where}`];
  return declarations
    .filter((declaration) => !squeeze(source).includes(squeeze(declaration)))
    .map((declaration) => `${where} lacks ${declaration}`);
}

function checkSpec(spec: string, generated: string): string[] {
  const generatedFile = (pattern: RegExp) => filesIn(generated, pattern).map(read).join('');
  const { name, ios } = manifest.codegenConfig;
  const objcClass = (ios.modulesProvider as Record<string, string>)[spec];
  const header = generatedFile(new RegExp(`ReactCodegen.*${name}\\.h$`));
  const objc = between(
    read('ios/PhoneModules/TurboModules.mm'),
    `@implementation ${objcClass}`,
    '@end',
  );
  const kotlinClass = `${spec.replace('Native', '')}Module`;

  return [
    ...missingFrom(
      `${spec} on iOS`,
      objc,
      between(header, `@protocol ${spec}Spec `, '@end').match(/- \([^;]+/g) ?? [],
    ),
    ...missingFrom(
      `${spec} on Android`,
      read(`${KOTLIN}/${kotlinClass}.kt`),
      kotlinOverrides(generatedFile(new RegExp(`${spec}Spec\\.java$`))),
    ),
    ...missingFrom('PhoneModulesPackage', read(`${KOTLIN}/PhoneModulesPackage.kt`), [
      `${spec}Spec.NAME to ::${kotlinClass}`,
    ]),
  ];
}

/** Runs codegen, and looks for each spec's generated methods in both implementations. */
export function checkSpecs(): string[] {
  const generated = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    const codegen = packageFile('react-native', 'scripts/generate-codegen-artifacts.js');
    runNode(codegen, '--path', '.', '--targetPlatform', 'all', '--outputPath', generated);
    return filesIn('src/specs', /\.ts$/).flatMap((file) =>
      checkSpec(path.basename(file, '.ts'), generated),
    );
  } finally {
    rmSync(generated, { recursive: true });
  }
}
