/* eslint-disable @typescript-eslint/no-require-imports -- A phone has one bundle, whose modules run when required. */
import type { PdfJs } from '@tjt/core/import/ticket/pdfjs';

export async function pdfJsModules(): Promise<[library: PdfJs, worker: unknown]> {
  // Running them blocks the thread, so the progress indicator gets its turn first.
  await new Promise(resolve => setTimeout(resolve));
  return [require('pdfjs-dist/legacy/build/pdf.mjs'), require('pdfjs-dist/legacy/build/pdf.worker.mjs')];
}
