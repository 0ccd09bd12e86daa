/** A phone's database opens at once, and its libraries are compiled in advance. */
export function prepareStart(): void {}
