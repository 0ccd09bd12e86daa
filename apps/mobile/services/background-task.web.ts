import type { Services } from './services';

/** A closed page runs nothing. Events wait on the server until it is opened again. */
export function startBackgroundTask(
  _openServices: () => Promise<Services>,
  _updateGlances: (services: Services) => Promise<void>
): void {}
