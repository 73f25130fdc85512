import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const BUILD_DIRECTORY = 'build/native';

export interface ReleaseBundle {
  platform: Platform;
  bundlePath: string;
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
}

/** Returns the command's standard output. Throws with its standard error on a non-zero exit code. */
export function runReactNativeCli(...cliArguments: string[]): string {
  const cliPath = require.resolve('react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], { encoding: 'utf8', stdio: 'pipe' });
}

export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(BUILD_DIRECTORY, { recursive: true });
  runReactNativeCli(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    // Gradle and Xcode pass the same two options, because Hermes compiles unminified code.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map((source) => path.relative('.', source).replaceAll(path.sep, '/'));
  return { platform, bundlePath, modulePaths };
}

/** Lists the directory of each package with a module in `bundles`, such as `node_modules/@scope/name`. */
export function listPackageDirectories(bundles: ReleaseBundle[]): string[] {
  const directories = bundles
    .flatMap((bundle) => bundle.modulePaths)
    .flatMap((modulePath) => modulePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
  return [...new Set(directories)];
}
