import { readFileSync } from 'node:fs';
import { LICENSE_INDEX_PATH, type LicenseIndex } from '../lib/licenses';
import { listPackageDirectories, type ReleaseBundle } from '../lib/react-native-cli';

export function checkDevelopmentModules(bundle: ReleaseBundle): string[] {
  return bundle.modulePaths
    .filter((modulePath) => /^(dev|e2e|test)\//.test(modulePath))
    .map((modulePath) => `${modulePath} is in the release bundle`);
}

export function checkLicenseCoverage(bundle: ReleaseBundle): string[] {
  const { packages }: LicenseIndex = JSON.parse(readFileSync(LICENSE_INDEX_PATH, 'utf8'));
  return listPackageDirectories([bundle])
    .map((directory) => directory.replace(/^.*node_modules\//, ''))
    .filter((packageName) => !packages.some(({ name }) => name === packageName))
    .map((packageName) => `${packageName} is not in licenses.json: run npm run generate:licenses`);
}
