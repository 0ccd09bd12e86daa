import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './paths.ts';

const LICENCE_FILE = /^(licen[cs]e|copying|notice)/i;
/** The innermost package of a path. */
const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

interface Manifest {
  name: string;
  version: string;
  license: string;
  /** The older form of `license`. */
  licenses?: { type: string }[];
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

export function readManifest(folder: string): Manifest {
  return JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));
}

/** The folders of the libraries that a bundle's files come from. The files' paths start at the repository's root. */
export function librariesOf(bundledFiles: string[]): string[] {
  const folders = new Set(bundledFiles.flatMap(file => PACKAGE_FOLDER.exec(file)?.[0] ?? []));
  return [...folders].sort().map(folder => path.join(ROOT, folder));
}

export function licenceTexts(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(file => file.isFile() && LICENCE_FILE.test(file.name))
    .map(file => readFileSync(path.join(folder, file.name), 'utf8').trim());
}
