import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { IMPORT_PROCESS, SOURCE_WORKER } from '../apps/api/installation.ts';
import manifest from '../package.json' with { type: 'json' };
import { buildPreview } from './build-preview.ts';
import { librariesOf, licenceTexts, readManifest } from './libraries.ts';
import { PREVIEW, ROOT, TJT } from './paths.ts';

/** The bundled CommonJS libraries call `require` for Node's own modules. */
const REQUIRE = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

function licenceNotice(folder: string): string {
  const { name, version, license, licenses } = readManifest(folder);
  return [`${name} ${version} (${license ?? licenses?.[0].type})`, ...licenceTexts(folder)].join('\n\n');
}

function licenceNotices(bundledFiles: string[]): string {
  return librariesOf(bundledFiles)
    .map(licenceNotice)
    .join(`\n\n${'-'.repeat(80)}\n\n`);
}

/** Fills a folder with what is installed: the server as JavaScript, its libraries' licences and the preview. */
export async function buildPackage(folder: string): Promise<void> {
  await buildPreview();
  rmSync(folder, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: { main: TJT, 'source-worker': SOURCE_WORKER, 'import-process': IMPORT_PROCESS },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
    external: Object.keys(manifest.dependencies),
    banner: { js: REQUIRE },
    metafile: true,
  });
  writeFileSync(path.join(folder, 'THIRD-PARTY-LICENSES.txt'), licenceNotices(Object.keys(metafile.inputs)));
  cpSync(PREVIEW, path.join(folder, 'preview'), { recursive: true });
}

if (import.meta.main) await buildPackage(path.join(ROOT, 'dist'));
