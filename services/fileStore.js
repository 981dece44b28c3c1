// File access by URI. Every method is asynchronous, though several native calls block JavaScript.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

function removeTrailingSlash(uri) {
  return uri.replace(/\/$/, '');
}

export function createFileStore() {
  return {
    documentDirectoryUri: removeTrailingSlash(Paths.document.uri),
    cacheDirectoryUri: removeTrailingSlash(Paths.cache.uri),

    getAvailableByteCount: async () => Paths.availableDiskSpace,

    async createDirectory(uri) {
      new Directory(uri).create({ intermediates: true, idempotent: true });
    },

    async deleteDirectory(uri) {
      const directory = new Directory(uri);
      if (directory.exists) directory.delete();
    },

    // Directory.list() and info() inspect every file while they block JavaScript.
    listFileNames: async (uri) => (new Directory(uri).exists ? readDirectoryAsync(uri) : []),

    /** Returns 0 for a missing file. */
    async getByteCount(uri) {
      const file = new File(uri);
      return file.exists ? file.size : 0;
    },

    getMd5: async (uri) => new File(uri).md5,
    readBase64: (uri) => new File(uri).base64(),
    writeBase64: async (uri, base64) => new File(uri).write(base64, { encoding: 'base64' }),
    writeText: async (uri, text) => new File(uri).write(text),
    copyFile: (sourceUri, targetUri) => new File(sourceUri).copy(new File(targetUri)),
    moveFile: (sourceUri, targetUri) => new File(sourceUri).move(new File(targetUri)),

    /** Keeps the file name. Android's picked directories have no URIs for files not yet created. */
    copyToDirectory: (sourceUri, directoryUri) =>
      new File(sourceUri).copy(new Directory(directoryUri)),

    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },

    /** readBytes returns an empty array at the end of the file. */
    async openReader(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        readBytes: async (byteCount) => handle.readBytes(byteCount),
        close: async () => handle.close(),
      };
    },

    async openWriter(uri) {
      const file = new File(uri);
      file.create();
      const handle = file.open(FileMode.Truncate);
      return {
        writeText: async (text) => handle.writeBytes(new TextEncoder().encode(text)),
        close: async () => handle.close(),
      };
    },
  };
}
