// A worklet that calls a non-worklet function crashes on a phone. Jest and the preview have one runtime, so they pass.
import path from 'node:path';
import type { NodePath } from '@babel/core';
import { type CallPath, compileModules, isWorkletFactory } from './compiled-modules';
import { getChild, getImportSource, getPropertyName, OriginTracer } from './origin-tracer';

const WORKLET_PACKAGES = ['react-native-gesture-handler', 'react-native-reanimated', 'react-native-worklets'];

/** These run their function argument on the React Native runtime, so it need not be a worklet. */
const SCHEDULER_NAMES = ['scheduleOnRN', 'runOnJS'];

/** Map's `get` and `set` also cover a shared value's methods. */
const BUILT_IN_METHOD_NAMES = [Array, Map, Number, RegExp, Set, String]
  .flatMap(({ prototype }) => Object.getOwnPropertyNames(prototype))
  .concat('modify');

function isInsideWorklet(nodePath: NodePath): boolean {
  return nodePath.find(isWorkletFactory) !== null;
}

function isNonWorkletFunction(origin: NodePath): boolean {
  return origin.isFunction() && !isInsideWorklet(origin);
}

function isGlobalOrWorkletImport(origin: NodePath): boolean {
  const isGlobal = origin.node.type === 'Identifier' && !origin.scope.getBinding(origin.node.name);
  return isGlobal || WORKLET_PACKAGES.includes(getImportSource(origin) ?? '');
}

function isCallableOnUiRuntime(origin: NodePath, tracer: OriginTracer): boolean {
  if (origin.isFunction()) return isInsideWorklet(origin);

  const methodName = getPropertyName(origin);
  if (!methodName) return isGlobalOrWorkletImport(origin);

  // An object from another package has its own methods, even under a built-in name such as PixelRatio.get.
  const isBuiltInMethod = (object: NodePath): boolean =>
    BUILT_IN_METHOD_NAMES.includes(methodName) && !getImportSource(object);
  return tracer
    .findOrigins(getChild(origin, 'object'))
    .every((object) => isGlobalOrWorkletImport(object) || isBuiltInMethod(object));
}

function checkCall(call: CallPath, tracer: OriginTracer): string[] {
  const callee = getChild(call, 'callee');
  const origins = tracer.findOrigins(callee);
  if (!origins.every((origin) => isCallableOnUiRuntime(origin, tracer))) {
    return [`a worklet calls ${callee}, which does not resolve to a worklet`];
  }
  // A worklet's calls to its own parameters are checked in its body.
  if (origins.every((origin) => origin.isFunction()) || SCHEDULER_NAMES.includes(callee.toString())) return [];

  // React Compiler moves an inline callback that captures nothing out of its worklet, under the name _temp.
  return call
    .get('arguments')
    .filter((argument) => tracer.findOrigins(argument).some(isNonWorkletFunction))
    .map((argument) => `a worklet passes ${argument} to ${callee}, and that callback has no 'worklet' directive`);
}

/** The plugin converts a gesture's callbacks by itself only when they are written in the hook's argument. */
function checkGestureCallbacks(call: CallPath, tracer: OriginTracer): string[] {
  const { callee } = call.node;
  if (callee.type !== 'Identifier' || !/^use\w+Gesture$/.test(callee.name)) return [];

  const isLibraryHook = tracer.findOrigins(getChild(call, 'callee')).every(isGlobalOrWorkletImport);
  const properties = call
    .get('arguments')
    .flatMap((argument) => tracer.findOrigins(argument))
    .flatMap((config) => (config.isObjectExpression() ? config.get('properties') : []));
  if (!isLibraryHook || properties.some((property) => getPropertyName(property) === 'runOnJS')) return [];

  return properties
    .filter(
      (property) => property.isObjectProperty() && tracer.findOrigins(property.get('value')).some(isNonWorkletFunction),
    )
    .map((property) => `${getPropertyName(property)} of ${callee.name} has no 'worklet' directive`);
}

export function checkWorklets(rootDirectory: string): string[] {
  const sourceDirectory = path.join(rootDirectory, 'src');
  const modules = compileModules(sourceDirectory);
  const tracer = new OriginTracer(modules, sourceDirectory);
  return [...modules.values()].flatMap(({ filePath, calls }) =>
    calls
      .flatMap((call) => (isInsideWorklet(call) ? checkCall(call, tracer) : checkGestureCallbacks(call, tracer)))
      .map((problem) => `${path.relative(rootDirectory, filePath)}: ${problem}`),
  );
}
