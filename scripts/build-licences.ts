// Writes the list of libraries that About shows. Run it after changing the app's dependencies.
import { existsSync, globSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Library, LibraryList } from '../apps/mobile/components/about/library-list.ts';
import { librariesOf, licenceTexts, readManifest } from './libraries.ts';
import { MOBILE, ROOT } from './paths.ts';
import { EXPO_ENV, run } from './run.ts';

export const LIST_FILE = path.join(MOBILE, 'components', 'about', 'libraries.generated.json');

const NOT_SHIPPED = ['@tjt/core', 'expo-dev-client'];

/** Some of them are native code alone, and so in no bundle. */
export function directLibraries(): string[] {
  const names = Object.keys(readManifest(MOBILE).dependencies ?? {}).filter(name => !NOT_SHIPPED.includes(name));
  return names.map(name => [MOBILE, ROOT].map(base => path.join(base, 'node_modules', name)).find(existsSync)!);
}

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function sourcesOf({ sources, sections = [] }: SourceMap): string[] {
  return sources ?? sections.flatMap(({ map }) => sourcesOf(map));
}

/** The dependency tree would add hundreds of build tools, so the bundles' source maps are asked. */
async function bundledLibraries(): Promise<string[]> {
  const output = mkdtempSync(path.join(tmpdir(), 'tjt-licences-'));
  // Only a build with a DSN holds Sentry.
  const env = { ...EXPO_ENV, EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.invalid/1' };
  const args = ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', output];
  try {
    await run('expo', args, { cwd: MOBILE, env });
    const maps = globSync(path.join(output, '**/*.map')).map(file => JSON.parse(readFileSync(file, 'utf8')));
    return librariesOf(maps.flatMap(sourcesOf));
  } finally {
    rmSync(output, { recursive: true });
  }
}

function licenceText(folder: string): string {
  const texts = licenceTexts(folder);
  if (texts.length > 0) return texts.join('\n\n');
  const { name, author, license } = readManifest(folder);
  // These are published without the licence file that Meta's and Expo's other packages have.
  if (/^(@react-native\/|metro-)/.test(name)) return licenceText(path.join(ROOT, 'node_modules', 'react-native'));
  if (name.startsWith('@expo/')) return licenceText(path.join(ROOT, 'node_modules', 'expo'));

  const holder = typeof author === 'object' ? author.name : author;
  if (!holder) throw new Error(`${name} holds no licence text and names no author`);
  return `© ${holder}\n\nPublished under ${license}. The package holds no licence text.`;
}

function listOf(folders: string[]): LibraryList {
  const paragraphs: string[] = [];
  const indexOf = (text: string): number =>
    paragraphs.includes(text) ? paragraphs.indexOf(text) : paragraphs.push(text) - 1;

  const libraries = new Map<string, Library>();
  for (const folder of folders.toSorted()) {
    const { name, version, license } = readManifest(folder);
    const texts = licenceText(folder)
      .split(/\n\s*\n/)
      .map(text => text.replace(/\s+/g, ' ').trim());
    libraries.set(`${name} ${version}`, { name, version, licence: license, text: texts.filter(Boolean).map(indexOf) });
  }
  return { libraries: [...libraries.keys()].sort().map(key => libraries.get(key)!), paragraphs };
}

if (import.meta.main) {
  const list = listOf([...new Set([...directLibraries(), ...(await bundledLibraries())])]);
  writeFileSync(LIST_FILE, `${JSON.stringify(list).replaceAll('{"name"', '\n{"name"')}\n`);
  console.log(`Listed ${list.libraries.length} libraries.`);
}
