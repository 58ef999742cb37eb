import path from 'node:path';

import upperFirst from 'lodash/upperFirst';
import ts from 'typescript';

import { listCaptures, listFiles, MODULE_DIRECTORY, type ModuleFiles } from './module-files';

/** A module's members, each written like `AsyncFunction showAlert/2`, `Constant x` or `Event y`. */
type Contract = { moduleName: string; members: string[] };

/** Captures the kind, the name and the lambda's parameters of a function in Expo's Kotlin DSL. */
const FUNCTION_DEFINITION =
  /\b((?:Async)?Function)(?:<.*>)?\(\s*"(\w+)",?\s*\)\s*(?:Coroutine\s*)?\{([\w\s:<>?.,]*?->)?/g;

/** Reads the type whose name ends in `Module` from each src/<name>-module.ts. */
export function readContracts(files: ModuleFiles): Contract[] {
  const filePaths = listFiles(files, '-module.ts').map(([name]) =>
    path.join(MODULE_DIRECTORY, name),
  );
  const program = ts.createProgram(filePaths, {
    strict: true,
    types: [],
    lib: ['lib.es2022.d.ts'],
    moduleResolution: ts.ModuleResolutionKind.Bundler,
  });
  const checker = program.getTypeChecker();

  return filePaths.map((filePath) => {
    const moduleName = `Attune${upperFirst(path.basename(filePath, '-module.ts'))}`;
    const fileSymbol = checker.getSymbolAtLocation(program.getSourceFile(filePath)!)!;
    const typeSymbol = checker
      .getExportsOfModule(fileSymbol)
      .find(({ name }) => name.endsWith('Module'));
    if (!typeSymbol) throw new Error(`${filePath} exports no type whose name ends in Module`);
    const properties = checker.getDeclaredTypeOfSymbol(typeSymbol).getProperties();
    return { moduleName, members: properties.flatMap((symbol) => describeMember(checker, symbol)) };
  });
}

function describeMember(checker: ts.TypeChecker, symbol: ts.Symbol): string[] {
  const signatures = checker.getTypeOfSymbol(symbol).getCallSignatures();
  if (signatures.length === 0) return [`Constant ${symbol.name}`];
  if (symbol.name === 'addListener') {
    return signatures.flatMap((signature) => describeEvents(checker, signature));
  }
  return signatures.map((signature) => {
    const isAsync = signature.getReturnType().getSymbol()?.name === 'Promise';
    return `${isAsync ? 'AsyncFunction' : 'Function'} ${symbol.name}/${signature.parameters.length}`;
  });
}

function describeEvents(checker: ts.TypeChecker, signature: ts.Signature): string[] {
  const parameterType = checker.getTypeOfSymbol(signature.parameters[0]!);
  const nameType = checker.getBaseConstraintOfType(parameterType) ?? parameterType;
  return (nameType.isUnion() ? nameType.types : [nameType]).map(
    (type) => `Event ${type.isStringLiteral() ? type.value : checker.typeToString(type)}`,
  );
}

function listKotlinMembers(source: string): string[] {
  const functions = [...source.matchAll(FUNCTION_DEFINITION)].map(
    ([, kind, name, parameters = '']) => {
      // Expo supplies a Promise parameter itself.
      const parameterCount = listCaptures(parameters, /(\w+): (?!Promise\b)/g).length;
      return `${kind} ${name}/${parameterCount}`;
    },
  );
  const constants = listCaptures(source, /\b(?:Constant|Property)(?:<.*>)?\("(\w+)"\)/g);
  const events = listCaptures(source, /\bEvents\(([^)]*)\)/g)
    .flatMap((argumentList) => listCaptures(argumentList, /("?\w+)/g))
    .map((argument) =>
      argument.startsWith('"')
        ? argument.slice(1)
        : new RegExp(`const val ${argument} = "(\\w+)"`).exec(source)?.[1],
    );
  return [
    ...functions,
    ...constants.map((name) => `Constant ${name}`),
    ...events.map((name) => `Event ${name}`),
  ];
}

/** Lists what TypeScript declares and the Kotlin module of the same name does not define. */
export function listMissingMembers(contracts: Contract[], files: ModuleFiles): string[] {
  return contracts.flatMap(({ moduleName, members }) => {
    const source = listFiles(files, `/${moduleName}Module.kt`)[0]?.[1] ?? '';
    const isRegistered = files['expo-module.config.json']?.includes(`.${moduleName}Module"`);
    if (!isRegistered || !source.includes(`Name("${moduleName}")`)) return [moduleName];
    const kotlinMembers = listKotlinMembers(source);
    return members
      .filter((member) => !kotlinMembers.includes(member))
      .map((member) => `${moduleName}: ${member}`);
  });
}
