import type { PdfJs } from '@tjt/core/import/ticket/pdfjs';
import { pdfJsModules } from './pdfjs-modules';

let loading: Promise<PdfJs> | undefined;

/** pdf.js is large, so it is loaded on first use. A failed load is tried again the next time. */
export function loadPdfJs(): Promise<PdfJs> {
  return (loading ??= load().catch(error => {
    loading = undefined;
    throw error;
  }));
}

async function load(): Promise<PdfJs> {
  const { parse, stringify } = JSON;
  try {
    const [pdfjs, worker] = await pdfJsModules();
    // A phone has no web workers. Finding this, pdf.js runs its worker's code on the app's own thread.
    Object.assign(globalThis, { pdfjsWorker: worker });
    acceptNullCloneOptions();
    return pdfjs;
  } finally {
    // The library's polyfills replace both with far slower versions, for the whole app.
    Object.assign(JSON, { parse, stringify });
  }
}

/** pdf.js passes null for no options. Expo's structuredClone throws on that, and reading then hangs without a word. */
function acceptNullCloneOptions(): void {
  const clone = globalThis.structuredClone;
  globalThis.structuredClone = (value, options) => clone(value, options ?? undefined);
}
