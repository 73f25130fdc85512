import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkWorklets } from '../../scripts/check-native/worklets';

let rootDirectory;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'worklets-'));
  mkdirSync(path.join(rootDirectory, 'src'));
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

function writeModule(fileName, source) {
  writeFileSync(path.join(rootDirectory, 'src', fileName), source);
}

/** Writes a hook whose gesture callback, a worklet with no directive, runs `statement`. */
function writeDragHook(statement, hookStatement = '') {
  writeModule(
    'drag.ts',
    `import { PixelRatio } from 'react-native';
    import { usePanGesture } from 'react-native-gesture-handler';
    import { useSharedValue, withTiming } from 'react-native-reanimated';
    import { scheduleOnRN } from 'react-native-worklets';
    import { snapToStep, useAutoScroll } from '@/helpers';
    export function useDrag({ onChange, haptics, steps }) {
      const offset = useSharedValue(0);
      ${hookStatement}
      return usePanGesture({ onUpdate: (event) => { ${statement} } });
    }`,
  );
}

it.each([
  'offset.set(withTiming(Math.round(event.y)))',
  'scheduleOnRN(onChange, event.y)',
  'offset.set(steps.find((step) => step > event.y))',
  "offset.set(steps.find((step) => { 'worklet'; return step > 0; }))",
])('accepts %s', (statement) => {
  writeDragHook(statement);

  expect(checkWorklets(rootDirectory)).toEqual([]);
});

it.each([
  ['onChange(event.y)', 'onChange'],
  ['onChange?.(event.y)', 'onChange'],
  ['haptics.triggerStep()', 'haptics.triggerStep'],
  ['PixelRatio.get()', 'PixelRatio.get'],
  ['offset.set(withTiming(0, {}, () => onChange()))', 'onChange'],
])('reports %s', (statement, callee) => {
  writeDragHook(statement);

  expect(checkWorklets(rootDirectory)).toEqual([
    `src/drag.ts: a worklet calls ${callee}, which does not resolve to a worklet`,
  ]);
});

it('reports an inline callback that React Compiler moves out of the worklet', () => {
  writeDragHook('offset.set(steps.find((step) => step > 0))');

  expect(checkWorklets(rootDirectory)).toEqual([
    "src/drag.ts: a worklet passes _temp to steps.find, and that callback has no 'worklet' directive",
  ]);
});

describe.each([
  { directive: "'worklet';", problemCount: 0 },
  { directive: '', problemCount: 1 },
])('finds $problemCount problems when the directive is "$directive" in', ({ directive, problemCount }) => {
  it('an imported function', () => {
    writeModule('helpers.ts', `export function snapToStep(minute: number) { ${directive} return minute; }`);
    writeDragHook('snapToStep(event.y)');

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });

  it('a function two imports away', () => {
    writeModule('math.ts', `export const roundDown = (value) => { ${directive} return Math.floor(value); };`);
    writeModule(
      'helpers.ts',
      `import { roundDown } from './math';
      export function snapToStep(minute) { 'worklet'; return roundDown(minute); }`,
    );
    writeDragHook('snapToStep(event.y)');

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });

  it('a memoized local function', () => {
    writeDragHook('setOffset(event.y)', `function setOffset(y) { ${directive} offset.set(y); }`);

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });

  it('a function that another hook returns', () => {
    writeModule(
      'helpers.ts',
      `export function useAutoScroll(speed) { return { startScroll: () => { ${directive} speed.set(1); } }; }`,
    );
    writeDragHook('startScroll()', 'const { startScroll } = useAutoScroll(offset);');

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });

  it("a function that the hook's caller passes", () => {
    writeDragHook('onChange(event.y)');
    writeModule(
      'grid.ts',
      `import { useDrag } from './drag';
      export function useGrid(top) { return useDrag({ onChange: (y) => { ${directive} top.set(y); } }); }`,
    );

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });

  it('a function that a context provides', () => {
    writeModule(
      'helpers.tsx',
      `import { createContext, use } from 'react';
      const ScrollContext = createContext(null);
      export const useAutoScroll = () => use(ScrollContext);
      export function ScrollProvider({ speed }) {
        return <ScrollContext value={{ startScroll: () => { ${directive} speed.set(1); } }} />;
      }`,
    );
    writeDragHook('startScroll()', 'const { startScroll } = useAutoScroll();');

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });

  it('a gesture callback that another module defines', () => {
    writeModule(
      'config.ts',
      `export const createConfig = (top) => ({ onUpdate: (event) => { ${directive} top.set(event.y); } });`,
    );
    writeModule(
      'drag.ts',
      `import { usePanGesture } from 'react-native-gesture-handler';
      import { createConfig } from './config';
      export const useDrag = (top) => usePanGesture(createConfig(top));`,
    );

    expect(checkWorklets(rootDirectory)).toHaveLength(problemCount);
  });
});
