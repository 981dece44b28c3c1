// Reads PDFs with poppler.
import { execFileSync } from 'node:child_process';

/** Returns the text of each page, in its printed layout. */
export function readPdfPages(pdfBytes) {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdfBytes,
    encoding: 'utf8',
  });
  return text.normalize('NFKC').split('\f').slice(0, -1);
}

export function readPdfInfo(pdfBytes) {
  return execFileSync('pdfinfo', ['-'], { input: pdfBytes, encoding: 'utf8' });
}
