import { execFileSync } from 'node:child_process';

/** Extracts the text of a PDF with Poppler's pdftotext, keeping each table row on one line. */
export function readPdfText(pdf: Uint8Array): string {
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8' });
}
