import path from 'node:path';

import {
  listCaptures,
  listFiles,
  MANIFEST_PATH,
  type ModuleFiles,
  PACKAGE_NAME,
  RESOURCE_DIRECTORY,
} from './module-files';

/** Gradle generates these classes. */
const GENERATED_CLASSES = [`${PACKAGE_NAME}.R`, `${PACKAGE_NAME}.BuildConfig`];

const TOP_LEVEL_DECLARATION =
  /^(?:\w+ )*?(?:class|object|interface|typealias|val|var|fun)(?: interface)?(?: <.*?>)? (?:[\w<>?]+\.)?(\w+)/gm;

function getPackageName(source: string): string | undefined {
  return /^package ([\w.]+)/m.exec(source)?.[1];
}

/** Maps the qualified name of each top-level Kotlin or AIDL declaration to its file's source. */
export function indexDeclarations(files: ModuleFiles): Map<string, string> {
  return new Map(
    [...listFiles(files, '.kt'), ...listFiles(files, '.aidl')].flatMap(([, source]) =>
      listCaptures(source, TOP_LEVEL_DECLARATION).map(
        (name) => [`${getPackageName(source)}.${name}`, source] as const,
      ),
    ),
  );
}

/** Expands a manifest class name that is relative to the module's namespace. */
export function qualifyClassName(name: string): string {
  return name.startsWith('.') ? `${PACKAGE_NAME}${name}` : name;
}

function listClassReferences(filePath: string, text: string): string[] {
  if (filePath.endsWith('.kt')) {
    const imports = listCaptures(text, /^import ([\w.]+)/gm);
    // A class literal that is not imported names a class of the file's own package.
    const localClasses = listCaptures(text, /(?<![\w.])([A-Z]\w+)::class\.java/g)
      .filter((name) => !imports.some((imported) => imported.endsWith(`.${name}`)))
      .map((name) => `${getPackageName(text)}.${name}`);
    return [...imports, ...localClasses];
  }
  if (filePath === MANIFEST_PATH) {
    const componentName = /<(?:activity|service|receiver|provider)\b[^>]*android:name="([\w.]+)"/g;
    return listCaptures(text, componentName).map(qualifyClassName);
  }
  return /\.(xml|json)$/.test(filePath) ? listCaptures(text, /["<](app\.attune\.[\w.]+)/g) : [];
}

/** Lists each reference to a class or top-level member of the module that no file declares. */
export function listMissingClasses(files: ModuleFiles): string[] {
  const declaredNames = [...indexDeclarations(files).keys(), ...GENERATED_CLASSES];
  const isDeclared = (name: string) =>
    declaredNames.some((declared) => name === declared || name.startsWith(`${declared}.`));
  return Object.entries(files).flatMap(([filePath, text]) =>
    listClassReferences(filePath, text)
      .filter((name) => name.startsWith(`${PACKAGE_NAME}.`) && !isDeclared(name))
      .map((name) => `${path.basename(filePath)}: ${name}`),
  );
}

/** Lists the resources that a file defines, each as `type/name`. */
function listDefinedResources(filePath: string, text: string): string[] {
  if (!filePath.startsWith(RESOURCE_DIRECTORY)) return [];
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    const definitions = text.matchAll(/<(?!item\b)(\w+) name="([\w.]+)"/g);
    return [...definitions].map(([, tagName, name]) => `${tagName}/${name}`);
  }
  return [`${type}/${path.parse(filePath).name}`, ...listCaptures(text, /"@\+(id\/\w+)"/g)];
}

function listResourceReferences(filePath: string, text: string): string[] {
  if (filePath.endsWith('.kt')) {
    return listCaptures(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/'));
  }
  return filePath.endsWith('.xml') ? listCaptures(text, /[">][@?](\w+\/[\w.]+)/g) : [];
}

/** Lists each reference to a resource of the module that no file defines. */
export function listMissingResources(files: ModuleFiles): string[] {
  const entries = Object.entries(files);
  const definedResources = new Set(entries.flatMap((entry) => listDefinedResources(...entry)));
  return entries.flatMap(([filePath, text]) =>
    listResourceReferences(filePath, text)
      .filter((resource) => !definedResources.has(resource))
      .map((resource) => `${path.basename(filePath)}: ${resource}`),
  );
}
