export interface Library {
  name: string;
  version: string;
  licence: string;
  /** Its copyright and licence text, as places in `paragraphs`. */
  text: number[];
}

/** What `scripts/build-licences.ts` writes. Most libraries share most paragraphs, so each is kept once. */
export interface LibraryList {
  libraries: Library[];
  paragraphs: string[];
}
