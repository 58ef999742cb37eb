import type * as FileSystem from 'expo-file-system';

type Path = string | { uri: string };

function joinPaths(paths: Path[]) {
  return paths.map((path) => (typeof path === 'string' ? path : path.uri)).join('/');
}

/** The part of expo-file-system that the adapters use, on a map from URI to text. */
export function createFakeFileSystem() {
  const contents = new Map<string, string>();

  class File {
    uri: string;
    constructor(...paths: Path[]) {
      this.uri = joinPaths(paths);
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get size() {
      return contents.get(this.uri)?.length;
    }
    text() {
      return Promise.resolve(contents.get(this.uri));
    }
    write(text: string) {
      contents.set(this.uri, text);
    }
    delete() {
      contents.delete(this.uri);
    }
    move(destination: File) {
      destination.write(contents.get(this.uri)!);
      this.delete();
      return Promise.resolve();
    }
  }

  class Directory {
    uri: string;
    constructor(...paths: Path[]) {
      this.uri = joinPaths(paths);
    }
    create() {}
    list() {
      const uris = [...contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => new File(uri));
    }
  }

  const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///files') };
  return { contents, fileSystem: { File, Directory, Paths } as unknown as typeof FileSystem };
}
