// Checks the parts of a phone build that need neither Xcode nor the Android SDK.
import { buildReleaseBundle, PLATFORMS } from '../lib/react-native-cli';
import { checkAndroidManifests } from './android-manifests';
import { checkAndroidResources } from './android-resources';
import { checkDevelopmentModules, checkLicenseCoverage } from './bundle-contents';
import { checkBytecodeSize, compileBytecode, formatMegabytes } from './bytecode';
import { checkIosAssets } from './ios-assets';
import { checkIosPlists } from './ios-plists';
import { checkAutolinking, checkCodegen, readLinkedModules, runCodegen } from './native-modules';
import { checkWorklets } from './worklets';
import { checkXcodeProject } from './xcode-project';

function reportProblems(title: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

const rootDirectory = process.cwd();
reportProblems('Xcode project', checkXcodeProject(rootDirectory));
reportProblems('iOS property lists', checkIosPlists(rootDirectory));
reportProblems('iOS assets', checkIosAssets(rootDirectory));
reportProblems('Android manifests', checkAndroidManifests(rootDirectory));
reportProblems('Android resources', checkAndroidResources(rootDirectory));
reportProblems('Worklet call graphs', checkWorklets(rootDirectory));

const linkedModules = readLinkedModules();
for (const platform of PLATFORMS) {
  const bundle = buildReleaseBundle(platform);
  const sizeBytes = compileBytecode(bundle.bundlePath);
  reportProblems(`${platform}: Hermes bytecode, ${formatMegabytes(sizeBytes)}`, checkBytecodeSize(sizeBytes));
  reportProblems(`${platform}: no development module`, checkDevelopmentModules(bundle));
  reportProblems(`${platform}: license list`, checkLicenseCoverage(bundle));
  reportProblems(`${platform}: autolinking`, checkAutolinking(bundle, linkedModules));
  reportProblems(`${platform}: codegen`, checkCodegen(runCodegen(platform), linkedModules));
}
