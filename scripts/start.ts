import { pathToFileURL } from 'node:url';
import { buildPreview } from './build-preview.ts';
import { TJT } from './paths.ts';

// Leaving by `exit` ends the build too.
const leave = (): never => process.exit(1);
process.on('SIGTERM', leave);
await buildPreview();
process.off('SIGTERM', leave);

// The server runs in this process, with any options that were given to `npm start`.
process.argv.splice(1, 1, TJT, 'serve');
await import(pathToFileURL(TJT).href);
