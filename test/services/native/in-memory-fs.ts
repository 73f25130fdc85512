/** File contents by path or `content://` URI. */
export const files = new Map();
const directories = new Set();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

function getFile(path) {
  if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
  return files.get(path);
}

function setFile(path, buffer) {
  if (!directories.has(path.slice(0, path.lastIndexOf('/')))) throw new Error(`ENOENT: ${path}`);
  files.set(path, buffer);
}

/** The subset of react-native-fs that the adapters call. */
export const inMemoryFs = {
  CachesDirectoryPath: '/cache',
  exists: async (path) => directories.has(path) || files.has(path),
  mkdir: async (path) => directories.add(path),
  stat: async (path) => ({ size: getFile(path).length }),
  readFile: jest.fn(async (path, encoding) => getFile(path).toString(encoding)),
  // The Android implementation parses path as a URI, so it drops a query or a fragment.
  writeFile: async (path, content, encoding) => setFile(path.split(/[?#]/)[0], Buffer.from(content, encoding)),
  copyFile: async (source, destination) => setFile(destination, getFile(source)),
  async moveFile(source, destination) {
    setFile(destination, getFile(source));
    files.delete(source);
  },
  async unlink(directory) {
    if (!directories.delete(directory)) throw new Error(`ENOENT: ${directory}`);
    for (const path of files.keys()) {
      if (path.startsWith(`${directory}/`)) files.delete(path);
    }
  },
};
