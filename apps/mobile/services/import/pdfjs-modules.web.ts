import type { PdfJs } from '@tjt/core/import/ticket/pdfjs';

/** Each becomes a chunk of its own, which the preview's start does not wait for. */
export function pdfJsModules(): Promise<[library: PdfJs, worker: unknown]> {
  return Promise.all([import('pdfjs-dist/legacy/build/pdf.mjs'), import('pdfjs-dist/legacy/build/pdf.worker.mjs')]);
}
