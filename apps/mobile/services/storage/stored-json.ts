/** Null if the text is damaged: one bad value must not keep the app from opening. */
export function parseStored<Value>(text: string): Value | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
