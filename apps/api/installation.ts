import path from 'node:path';

// All that differs between a checkout and the installed package, where this file is bundled into one flat folder.
const isInstalled = import.meta.filename.endsWith('.js');
const here = (file: string): string => path.resolve(import.meta.dirname, file);

const installedCommand = process.env.npm_command === 'exec' ? 'npx tjt' : 'tjt';

/** What the operator types to run us, for messages that suggest a command. */
export const COMMAND = isInstalled ? installedCommand : 'npm run -s tjt --';

export const PREVIEW_DIR = process.env.TJT_PREVIEW_DIR || here(isInstalled ? 'preview' : '../mobile/dist/web');

export const SOURCE_WORKER = here(isInstalled ? 'source-worker.js' : 'realtime/source-worker.ts');

export const IMPORT_PROCESS = here(isInstalled ? 'import-process.js' : 'sources/import-process.ts');

export const EXAMPLE_SOURCES = here(isInstalled ? '../sources.example.json' : '../../sources.example.json');
