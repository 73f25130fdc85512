// Writes the About screen's license list: the font, the icons and every package in a release bundle.
import { readFileSync, writeFileSync } from 'node:fs';
import { createLicenseIndex, LICENSE_INDEX_PATH, parseLicenseText } from './lib/licenses';
import { readPackageLicense } from './lib/package-license';
import { buildReleaseBundle, listPackageDirectories, PLATFORMS } from './lib/react-native-cli';

const packageLicenses = listPackageDirectories(PLATFORMS.map(buildReleaseBundle)).sort().map(readPackageLicense);
const licenseIndex = createLicenseIndex([
  { name: 'Pretendard', license: 'OFL-1.1', ...parseLicenseText(readFileSync('assets/fonts/LICENSE.txt', 'utf8')) },
  {
    ...readPackageLicense('node_modules/@material-symbols/svg-400'),
    name: 'Material Symbols',
    copyright: 'Copyright Google LLC',
  },
  ...packageLicenses.toSorted((left, right) => left.name.localeCompare(right.name, 'en')),
]);

writeFileSync(LICENSE_INDEX_PATH, `${JSON.stringify(licenseIndex, null, 2)}\n`);
console.log(`${LICENSE_INDEX_PATH}: ${licenseIndex.packages.length} packages, ${licenseIndex.texts.length} texts`);
