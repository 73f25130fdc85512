import type { NodePath, types } from '@babel/core';
import { type CallPath, type CompiledModule, isWorkletFactory, resolveModuleKey } from './compiled-modules';

export function getChild(parent: NodePath, key: string): NodePath {
  return parent.get(key) as NodePath;
}

/** Returns `b` for `a.b`, `a?.b` and the property `b: c`, and `undefined` for a computed key or another node. */
export function getPropertyName({ node }: NodePath): string | undefined {
  if (!('computed' in node) || node.computed) return undefined;
  const key = 'key' in node ? node.key : node.property;
  return key.type === 'Identifier' ? key.name : undefined;
}

export function getImportSource({ parent }: NodePath): string | undefined {
  return parent.type === 'ImportDeclaration' ? parent.source.value : undefined;
}

function getFunctionName({ node, parent }: NodePath): string | undefined {
  const id = parent.type === 'VariableDeclarator' ? parent.id : 'id' in node ? node.id : undefined;
  return id?.type === 'Identifier' ? id.name : undefined;
}

function isContextHook(origin: NodePath): boolean {
  return getImportSource(origin) === 'react' && ['use', 'useContext'].includes(origin.toString());
}

/** React Compiler assigns a memoized variable twice: its value, and the same value read back from `$[index]`. */
function isMemoCacheRead(expression: NodePath): boolean {
  return expression.isMemberExpression() && expression.get('object').isIdentifier({ name: '$' });
}

function listReturnedExpressions(functionPath: NodePath<types.Function>): NodePath[] {
  const body = getChild(functionPath, 'body');
  const expressions: NodePath[] = body.isExpression() ? [body] : [];
  functionPath.traverse({
    Function: (nestedFunction) => nestedFunction.skip(),
    ReturnStatement(statement) {
      if (statement.node.argument) expressions.push(getChild(statement, 'argument'));
    },
  });
  return expressions;
}

/**
 * Follows a value back through variables, imports, object properties, return values, parameters and React contexts.
 * An origin is a node where that ends: a function, a literal, a global, a package import or an opaque expression.
 */
export class OriginTracer {
  /** The nodes on the current search path, which end the search in recursive code. */
  private readonly activeNodes = new Set<types.Node>();

  constructor(
    private readonly modules: Map<string, CompiledModule>,
    private readonly sourceDirectory: string,
  ) {}

  findOrigins(value: NodePath): NodePath[] {
    if (this.activeNodes.has(value.node)) return [];
    this.activeNodes.add(value.node);
    const sources = this.listSources(value);
    const origins = sources.length === 0 ? [value] : sources.flatMap((source) => this.findOrigins(source));
    this.activeNodes.delete(value.node);
    return origins;
  }

  /** Lists the nodes one step closer to the origins of `value`. */
  private listSources(value: NodePath): NodePath[] {
    if (value.listKey === 'params') return this.listArguments(value);
    switch (value.node.type) {
      case 'Identifier':
        return this.listAssignedValues(value.scope, value.node.name);
      case 'ImportSpecifier':
        return this.listExportedValues(value);
      case 'MemberExpression':
      case 'OptionalMemberExpression':
        return this.listPropertyValues(getChild(value, 'object'), getPropertyName(value));
      case 'CallExpression':
        return this.listCallResults(value);
      case 'ConditionalExpression':
        return [getChild(value, 'consequent'), getChild(value, 'alternate')];
      case 'LogicalExpression':
        return [getChild(value, 'left'), getChild(value, 'right')];
      default:
        return [];
    }
  }

  private listAssignedValues(scope: NodePath['scope'], name: string): NodePath[] {
    const binding = scope.getBinding(name);
    if (!binding) return [];
    // A factory's parameters are the variables of the same names that its worklet captures.
    if (binding.kind === 'param' && isWorkletFactory(binding.scope.path))
      return this.listAssignedValues(binding.scope.parent, name);

    const reassignedValues = binding.constantViolations
      .map((assignment) => (assignment.isAssignmentExpression() ? assignment.get('right') : assignment))
      .filter((value) => !isMemoCacheRead(value));
    return [...this.listInitialValues(binding.path, name), ...reassignedValues];
  }

  private listInitialValues(declaration: NodePath, name: string): NodePath[] {
    const isVariable = declaration.type === 'VariableDeclarator';
    const target = isVariable ? getChild(declaration, 'id') : declaration;
    const value = isVariable ? getChild(declaration, 'init') : declaration;
    if (!value.node) return [];
    if (!target.isObjectPattern()) return target.isPattern() ? [declaration] : [value];

    const property = target.get('properties').find((candidate) => getChild(candidate, 'value').isIdentifier({ name }));
    return property ? this.listPropertyValues(value, getPropertyName(property)) : [];
  }

  private listPropertyValues(object: NodePath, name: string | undefined): NodePath[] {
    return this.findOrigins(object)
      .flatMap((origin) => (origin.isObjectExpression() ? origin.get('properties') : []))
      .filter((property) => name === undefined || getPropertyName(property) === name)
      .map((property) => (property.isObjectProperty() ? getChild(property, 'value') : property));
  }

  private listExportedValues(specifier: NodePath): NodePath[] {
    const importer = [...this.modules.values()].find(({ program }) => program === specifier.scope.path)!;
    const exporter = this.modules.get(
      resolveModuleKey(getImportSource(specifier)!, importer.filePath, this.sourceDirectory) ?? '',
    );
    return exporter ? this.listAssignedValues(exporter.program.scope, getChild(specifier, 'imported').toString()) : [];
  }

  private listCallResults(call: NodePath): NodePath[] {
    return this.findOrigins(getChild(call, 'callee')).flatMap((callee) => {
      if (callee.isFunction()) return listReturnedExpressions(callee);
      return isContextHook(callee) ? this.listProvidedValues(getChild(call, 'arguments.0')) : [];
    });
  }

  /** `<Context value={value}>` compiles to `jsx(Context, { value })`. */
  private listProvidedValues(context: NodePath): NodePath[] {
    const contextOrigins = this.findOrigins(context);
    return this.listCalls().flatMap((call) => {
      const [elementType, props] = call.get('arguments');
      if (!elementType?.isIdentifier() || !props?.isObjectExpression()) return [];
      const isProvider = this.findOrigins(elementType).some((origin) => contextOrigins.includes(origin));
      return isProvider ? this.listPropertyValues(props, 'value') : [];
    });
  }

  private listCalls(): CallPath[] {
    return [...this.modules.values()].flatMap((compiledModule) => compiledModule.calls);
  }

  private listArguments(parameter: NodePath): NodePath[] {
    const functionPath = parameter.parentPath!;
    const functionName = getFunctionName(functionPath);
    return this.listCalls()
      .filter(({ node }) => node.callee.type === 'Identifier' && node.callee.name === functionName)
      .filter((call) => this.findOrigins(getChild(call, 'callee')).includes(functionPath))
      .flatMap((call) => call.get('arguments')[Number(parameter.key)] ?? []);
  }
}
