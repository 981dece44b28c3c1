// A file store on real temporary files. Like the device's, its calls block JavaScript.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath as toPath, pathToFileURL } from 'node:url';

const temporaryDirectories = [];

export function createTemporaryDirectoryUri() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tallytag-'));
  temporaryDirectories.push(directory);
  return pathToFileURL(directory).href;
}

export function deleteTemporaryDirectories() {
  for (const directory of temporaryDirectories.splice(0)) {
    fs.rmSync(directory, { recursive: true, force: true });
  }
}

export function readFileText(uri) {
  return fs.readFileSync(toPath(uri), 'utf8');
}

export function writeFileContent(uri, content) {
  fs.mkdirSync(path.dirname(toPath(uri)), { recursive: true });
  fs.writeFileSync(toPath(uri), content);
}

/** Returns the relative paths of all files below directoryUri. */
export function listFilePaths(directoryUri) {
  const directory = toPath(directoryUri);
  const paths = fs.existsSync(directory) ? fs.readdirSync(directory, { recursive: true }) : [];
  return paths.filter((filePath) => fs.statSync(path.join(directory, filePath)).isFile()).sort();
}

export function createNodeFileStore() {
  const rootUri = createTemporaryDirectoryUri();
  const copyPath = (source, target) => fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL);
  const fileStore = {
    documentDirectoryUri: `${rootUri}/documents`,
    cacheDirectoryUri: `${rootUri}/cache`,
    getAvailableByteCount: async () => Number.MAX_SAFE_INTEGER,
    createDirectory: async (uri) => fs.mkdirSync(toPath(uri), { recursive: true }),
    deleteDirectory: async (uri) => fs.rmSync(toPath(uri), { recursive: true, force: true }),
    listFileNames: async (uri) => (fs.existsSync(toPath(uri)) ? fs.readdirSync(toPath(uri)) : []),
    getByteCount: async (uri) => fs.statSync(toPath(uri), { throwIfNoEntry: false })?.size ?? 0,
    getMd5: async (uri) =>
      createHash('md5')
        .update(fs.readFileSync(toPath(uri)))
        .digest('hex'),
    readBase64: async (uri) => fs.readFileSync(toPath(uri), 'base64'),
    writeBase64: async (uri, base64) => fs.writeFileSync(toPath(uri), base64, 'base64'),
    writeText: async (uri, text) => fs.writeFileSync(toPath(uri), text),
    copyFile: async (sourceUri, targetUri) => copyPath(toPath(sourceUri), toPath(targetUri)),
    moveFile: async (sourceUri, targetUri) => fs.renameSync(toPath(sourceUri), toPath(targetUri)),
    copyToDirectory: async (uri, directoryUri) =>
      copyPath(toPath(uri), path.join(toPath(directoryUri), path.basename(toPath(uri)))),
    deleteFile: async (uri) => fs.rmSync(toPath(uri), { force: true }),

    // Tests lower this to split multi-byte characters across chunks.
    maxReadByteCount: Infinity,

    async openReader(uri) {
      const descriptor = fs.openSync(toPath(uri), 'r');
      return {
        async readBytes(byteCount) {
          const bytes = new Uint8Array(Math.min(byteCount, fileStore.maxReadByteCount));
          return bytes.subarray(0, fs.readSync(descriptor, bytes));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openWriter(uri) {
      const descriptor = fs.openSync(toPath(uri), 'wx');
      return {
        writeText: async (text) => fs.writeFileSync(descriptor, text),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
  return fileStore;
}
