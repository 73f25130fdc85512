import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  listPackageDirectories,
  type Platform,
  type ReleaseBundle,
  runReactNativeCli,
} from '../lib/react-native-cli';
import { listPaths } from './project-files';

/** An entry of `dependencies` in the output of `react-native config`. */
interface LinkedModule {
  name: string;
  platforms: {
    ios: object | null;
    /** `libraryName` is the name of the codegen spec. A module for the legacy architecture has none. */
    android: { libraryName?: string } | null;
  };
}

export function readLinkedModules(): LinkedModule[] {
  return Object.values(JSON.parse(runReactNativeCli('config')).dependencies);
}

/** Autolinking covers direct dependencies only, so a bundle can import a native package that is not linked. */
export function checkAutolinking(bundle: ReleaseBundle, linkedModules: LinkedModule[]): string[] {
  const linkedNames = linkedModules.filter(({ platforms }) => platforms[bundle.platform]).map(({ name }) => name);
  const linkedDirectories = ['react-native', ...linkedNames].map((name) => `node_modules/${name}`);
  return listPackageDirectories([bundle])
    .filter((directory) => readdirSync(directory).some((fileName) => fileName.endsWith('.podspec')))
    .filter((directory) => !linkedDirectories.includes(directory))
    .map((directory) => `${directory} has native code but is not autolinked`);
}

/** Returns the paths of the generated C++ and Objective-C headers. */
export function runCodegen(platform: Platform): string[] {
  const outputDirectory = path.join(BUILD_DIRECTORY, `codegen-${platform}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  runReactNativeCli('codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`);
  return listPaths(outputDirectory, /\.h$/);
}

export function checkCodegen(headerPaths: string[], linkedModules: LinkedModule[]): string[] {
  return linkedModules.flatMap(({ name, platforms }) => {
    const specName = platforms.android?.libraryName;
    if (!specName || headerPaths.some((headerPath) => headerPath.includes(specName))) return [];
    return [`Codegen produced no header for ${specName} of ${name}`];
  });
}
