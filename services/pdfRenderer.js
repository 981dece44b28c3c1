// Renders HTML to a PDF file.
import { printToFileAsync } from 'expo-print';

export const pdfRenderer = {
  cacheDirectoryName: 'Print',

  /** Returns the URI of a randomly named file. iOS reads `margins`, and Android the CSS @page. */
  async renderPdf(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return (await printToFileAsync({ html, width, height, margins })).uri;
  },
};
