import { checkDevelopmentModules, checkLicenseCoverage } from '../../scripts/check-native/bundle-contents';
import { checkBytecodeSize } from '../../scripts/check-native/bytecode';
import { checkAutolinking, checkCodegen } from '../../scripts/check-native/native-modules';

const SVG_MODULE = { name: 'react-native-svg', platforms: { ios: null, android: { libraryName: 'rnsvg' } } };

it.each([
  [4_800_000, []],
  [4_800_001, ['4800001 bytes exceed the limit of 4.80 MB']],
])('checkBytecodeSize(%i) returns %j', (sizeBytes, expectedProblems) => {
  expect(checkBytecodeSize(sizeBytes)).toEqual(expectedProblems);
});

it("reports a module from dev/, but not one from a package's dev directory", () => {
  const bundle = { modulePaths: ['src/app/App.tsx', 'dev/fakes/fake-storage.ts', 'node_modules/zod/dev/index.js'] };

  expect(checkDevelopmentModules(bundle)).toEqual(['dev/fakes/fake-storage.ts is in the release bundle']);
});

it('reports a nested, scoped package that is not in the license list', () => {
  const bundle = { modulePaths: ['node_modules/zod/index.js', 'node_modules/zod/node_modules/@scope/name/index.js'] };

  expect(checkLicenseCoverage(bundle)).toEqual(['@scope/name is not in licenses.json: run npm run generate:licenses']);
});

it.each([
  ['android', []],
  ['ios', ['node_modules/react-native-svg has native code but is not autolinked']],
])('checkAutolinking on %s returns %j for a package that is linked on Android only', (platform, expectedProblems) => {
  const bundle = { platform, modulePaths: ['node_modules/react-native-svg/src/index.ts', 'node_modules/zod/index.js'] };

  expect(checkAutolinking(bundle, [SVG_MODULE])).toEqual(expectedProblems);
});

it.each([
  ['jni/rnsvg.h', []],
  ['jni/rnscreens.h', ['Codegen produced no header for rnsvg of react-native-svg']],
])('checkCodegen with the header %s returns %j', (headerPath, expectedProblems) => {
  expect(checkCodegen([headerPath], [SVG_MODULE])).toEqual(expectedProblems);
});
