import { fromBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import type { OutputFile } from '@/services/device-services';

const FILE_SCHEME = 'file://';

// On Android, react-native-share's FileProvider serves files under CachesDirectoryPath.
const CACHE_DIRECTORY = `${RNFS.CachesDirectoryPath}/transfers`;
const STAGING_PATH = `${CACHE_DIRECTORY}/staging`;

export async function deleteCachedFiles(): Promise<void> {
  // unlink rejects when its path does not exist.
  if (await RNFS.exists(CACHE_DIRECTORY)) await RNFS.unlink(CACHE_DIRECTORY);
}

async function resetCacheDirectory(): Promise<void> {
  await deleteCachedFiles();
  await RNFS.mkdir(CACHE_DIRECTORY);
}

/** Replaces the cache's contents with `file`, and resolves to its percent-encoded `file://` URL. */
export async function writeCachedFile(file: OutputFile): Promise<string> {
  await resetCacheDirectory();
  // On Android, writeFile parses its path as a URI, which corrupts a name containing "%", "#" or "?". moveFile does not.
  await RNFS.writeFile(STAGING_PATH, file.content, file.encoding);
  await RNFS.moveFile(STAGING_PATH, `${CACHE_DIRECTORY}/${file.name}`);
  return `${FILE_SCHEME}${CACHE_DIRECTORY}/${encodeURIComponent(file.name)}`;
}

/** Replaces the cache's contents with the file at `uri`. A `file://` source is moved, a `content://` source copied. */
export async function importCachedFile(uri: string): Promise<{ path: string; sizeBytes: number }> {
  await resetCacheDirectory();
  if (uri.startsWith(FILE_SCHEME)) {
    await RNFS.moveFile(decodeURIComponent(uri.slice(FILE_SCHEME.length)), STAGING_PATH);
  } else {
    await RNFS.copyFile(uri, STAGING_PATH);
  }
  const { size } = await RNFS.stat(STAGING_PATH);
  return { path: STAGING_PATH, sizeBytes: size };
}

export async function readFileBytes(pathOrContentUri: string): Promise<Uint8Array> {
  return fromBase64(await RNFS.readFile(pathOrContentUri, 'base64'));
}
