/** The part of pdf.js that reading a ticket needs. Each app loads the library its own way, and hands it over. */
export interface PdfJs {
  getDocument(options: { data: Uint8Array; useWasm: boolean; disableFontFace: boolean; verbosity: number }): PdfTask;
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
