// What can be checked of the native projects without Xcode or the Android SDK.
import { checkAutolinking } from './check-native/autolinking';
import { checkProjectFiles } from './check-native/project-files';
import { checkSpecs } from './check-native/specs';
import { checkSyntax } from './check-native/syntax';

const CHECKS = {
  autolinking: checkAutolinking,
  'codegen and spec methods': checkSpecs,
  'project files': checkProjectFiles,
  syntax: checkSyntax,
};

async function main() {
  for (const [name, check] of Object.entries(CHECKS)) {
    const faults = await check();
    console.log(`${name}: ${faults.length === 0 ? 'ok' : `\n  ${faults.join('\n  ')}`}`);
    if (faults.length > 0) process.exitCode = 1;
  }
}

void main();
