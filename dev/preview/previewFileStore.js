// A file store on the browser's Cache Storage. URIs are URLs that previewFileWorker.js serves.
import SparkMD5 from 'spark-md5';

async function startFileWorker() {
  await navigator.serviceWorker.register('/previewFileWorker.js');
  const registration = await navigator.serviceWorker.ready;
  if (navigator.serviceWorker.controller) return;
  // A first visit and a forced reload both load the page outside the worker's control.
  registration.active.postMessage('claim');
  await new Promise((resolve) => {
    navigator.serviceWorker.addEventListener('controllerchange', resolve, { once: true });
  });
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function getFileName(uri) {
  return decodeURIComponent(uri.split('/').pop());
}

export function downloadBlob(blob, fileName) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export async function createPreviewFileStore() {
  await startFileWorker();
  const cache = await caches.open('preview-files');
  const rootUri = `${location.origin}/preview-files`;

  const writeBlob = (uri, blob) => cache.put(uri, new Response(blob));
  const deleteFile = (uri) => cache.delete(uri);

  async function readBlob(uri) {
    const response = await cache.match(uri);
    if (!response) throw new Error(`No such file: ${uri}`);
    return response.blob();
  }

  async function listUris(directoryUri) {
    const requests = await cache.keys();
    return requests.map(({ url }) => url).filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  const copyFile = async (sourceUri, targetUri) => writeBlob(targetUri, await readBlob(sourceUri));

  return {
    documentDirectoryUri: `${rootUri}/documents`,
    cacheDirectoryUri: `${rootUri}/cache`,
    readBlob,
    writeBlob,
    copyFile,
    deleteFile,

    async getAvailableByteCount() {
      const { quota, usage } = await navigator.storage.estimate();
      return quota - usage;
    },

    // A directory exists only as the prefix of its files' URLs.
    createDirectory: async () => {},
    deleteDirectory: async (uri) => Promise.all((await listUris(uri)).map(deleteFile)),
    listFileNames: async (uri) => (await listUris(uri)).map(getFileName),

    getByteCount: async (uri) => ((await cache.match(uri)) ? (await readBlob(uri)).size : 0),
    getMd5: async (uri) => SparkMD5.ArrayBuffer.hash(await (await readBlob(uri)).arrayBuffer()),
    readBase64: async (uri) => (await readDataUrl(await readBlob(uri))).split(',')[1],
    writeBase64: async (uri, base64) =>
      writeBlob(uri, await (await fetch(`data:application/octet-stream;base64,${base64}`)).blob()),
    writeText: (uri, text) => writeBlob(uri, new Blob([text])),

    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await deleteFile(sourceUri);
    },

    // The only directory that the preview can pick is the browser's downloads.
    copyToDirectory: async (uri) => downloadBlob(await readBlob(uri), getFileName(uri)),

    async openReader(uri) {
      const blob = await readBlob(uri);
      let offset = 0;
      return {
        async readBytes(byteCount) {
          offset += byteCount;
          return new Uint8Array(await blob.slice(offset - byteCount, offset).arrayBuffer());
        },
        close: async () => {},
      };
    },

    async openWriter(uri) {
      const parts = [];
      return {
        writeText: async (text) => parts.push(new Blob([text])),
        close: () => writeBlob(uri, new Blob(parts)),
      };
    },
  };
}
