import { existsSync } from 'node:fs';
import path from 'node:path';

import manifest from '../../package.json';
import { APP, packageFile, runNode } from '../run-tool';

type CliConfig = { dependencies: Record<string, { platforms: Record<string, unknown> }> };
type ExpoModules = { modules: { packageName: string }[] };

const EXPO_PLATFORMS = { ios: 'apple', android: 'android' };

const hasNativeCode = (name: string) =>
  existsSync(path.join(APP, '../../node_modules', name, 'android'));

/** Each dependency with native code is linked on both platforms, by React Native or by Expo. */
export function checkAutolinking(): string[] {
  const cli = packageFile('@react-native-community/cli', 'build/bin.js');
  const expo = packageFile('expo', 'bin/autolinking');
  const { dependencies } = JSON.parse(runNode(cli, 'config')) as CliConfig;
  const native = Object.keys(manifest.dependencies).filter(hasNativeCode);

  return Object.entries(EXPO_PLATFORMS).flatMap(([platform, expoPlatform]) => {
    const resolved = runNode(expo, 'resolve', '--platform', expoPlatform, '--json');
    const byExpo = (JSON.parse(resolved) as ExpoModules).modules.map((one) => one.packageName);
    return native
      .filter((name) => !dependencies[name]?.platforms[platform] && !byExpo.includes(name))
      .map((name) => `${name} is not linked on ${platform}`);
  });
}
