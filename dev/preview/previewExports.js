// PDF rendering and sharing in the browser. Sharing downloads the file.
import { downloadBlob, getFileName } from './previewFileStore';

const cacheDirectoryName = 'Print';
const CHROMIUM_MISSING_STATUS = 501;

/** The browser's print dialog can save the document as a PDF. */
function openPrintDialog(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.addEventListener('load', () => frame.contentWindow.print());
  document.body.append(frame);
}

export function createPreviewExports(fileStore) {
  return {
    pdfRenderer: {
      cacheDirectoryName,

      /** Stores the HTML itself when the dev server has no Chromium to print it with. */
      async renderPdf(html) {
        const response = await fetch('/preview-pdf', { method: 'POST', body: html });
        if (!response.ok && response.status !== CHROMIUM_MISSING_STATUS) {
          throw new Error(await response.text());
        }
        const blob = response.ok ? await response.blob() : new Blob([html], { type: 'text/html' });
        const uri = `${fileStore.cacheDirectoryUri}/${cacheDirectoryName}/${crypto.randomUUID()}`;
        await fileStore.writeBlob(uri, blob);
        return uri;
      },
    },

    shareSheet: {
      async shareFile(uri) {
        const blob = await fileStore.readBlob(uri);
        if (blob.type === 'text/html') openPrintDialog(await blob.text());
        else downloadBlob(blob, getFileName(uri));
      },
    },
  };
}
