import path from 'node:path';
import { type NodePath, parseSync, transformFileSync, traverse, type types } from '@babel/core';
import { listPaths } from './project-files';

export type CallPath = NodePath<types.CallExpression | types.OptionalCallExpression | types.NewExpression>;

export interface CompiledModule {
  filePath: string;
  program: NodePath<types.Program>;
  calls: CallPath[];
}

function compileModule(filePath: string): CompiledModule {
  // These options merge into babel.config.js. Imports stay as declarations, so that they can be followed.
  const { code } = transformFileSync(filePath, {
    envName: 'production',
    presets: [['module:@react-native/babel-preset', { disableImportExportTransform: true }]],
  })!;

  // The plugins leave stale scope data on their AST, so the output is parsed again.
  let program!: NodePath<types.Program>;
  const calls: CallPath[] = [];
  traverse(parseSync(code!, { configFile: false })!, {
    enter(nodePath) {
      if (nodePath.isProgram()) program = nodePath;
      if (nodePath.isCallExpression() || nodePath.isOptionalCallExpression() || nodePath.isNewExpression())
        calls.push(nodePath);
    },
  });
  return { filePath, program, calls };
}

/** Compiles every module in `sourceDirectory` as a release build does. Keys are paths with no extension. */
export function compileModules(sourceDirectory: string): Map<string, CompiledModule> {
  const filePaths = listPaths(sourceDirectory, /(?<!\.d)\.tsx?$/);
  return new Map(filePaths.map((filePath) => [filePath.replace(/([/\\]index)?\.tsx?$/, ''), compileModule(filePath)]));
}

/** Returns the key in `compileModules` of an import's `specifier`, or `null` for a package. */
export function resolveModuleKey(specifier: string, importerPath: string, sourceDirectory: string): string | null {
  if (specifier.startsWith('@/')) return path.join(sourceDirectory, specifier.slice(2));
  return specifier.startsWith('.') ? path.resolve(path.dirname(importerPath), specifier) : null;
}

/** The worklets plugin compiles a worklet to `function nameFactory([...captured]) { ... }([...captured])`. */
export function isWorkletFactory(nodePath: NodePath): boolean {
  const { node } = nodePath;
  return (
    node.type === 'FunctionExpression' && !!node.id?.name.endsWith('Factory') && node.params[0]?.type === 'ArrayPattern'
  );
}
