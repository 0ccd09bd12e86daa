/** The part of pdf.js that reading a ticket needs. Each app loads the library its own way, and hands it over. */
export interface PdfJs {
  getDocument(options: PdfOptions): PdfTask;
}

interface PdfOptions {
  data: Uint8Array;
  useWasm: boolean;
  disableFontFace: boolean;
  maxImageSize: number;
  verbosity: number;
}

export interface PdfTask {
  promise: Promise<PdfDocument>;
  destroy(): Promise<void>;
}

export interface PdfDocument {
  numPages: number;
  getPage(number: number): Promise<PdfPage>;
}

export interface PdfPage {
  getViewport(options: { scale: number }): { height: number; transform: number[] };
  streamTextContent(): { getReader(): { read(): Promise<{ value?: { items: PdfTextItem[] } }> } };
}

export interface PdfTextItem {
  str: string;
  width: number;
  transform: number[];
}

/**
 * Limits the memory that pdf.js may take to unpack what it reads from now on, through a hook that patches/ adds.
 * pdf.js swallows errors and reads on, so the promise is what tells that the limit was passed.
 */
export function limitUnpacking(maxBytes: number): Promise<void> {
  return new Promise(resolve => {
    let remaining = maxBytes;
    const pdfjsReserveMemory = (bytes: number): void => {
      remaining -= bytes;
      if (remaining >= 0) return;
      resolve();
      throw new RangeError('The PDF unpacks to too much');
    };
    Object.assign(globalThis, { pdfjsReserveMemory });
  });
}
