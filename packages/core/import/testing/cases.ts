import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(import.meta.dirname, 'cases');

export const casePath = (name: string) => path.join(FOLDER, name);
export const caseText = (name: string) => readFileSync(casePath(name), 'utf8');

/** Invented trips and people in the real layouts, with model-labelled results. */
export function cases(extension: '.pdf' | '.txt') {
  return readdirSync(FOLDER)
    .filter(name => name.endsWith(extension))
    .map(name => ({ name, expected: JSON.parse(caseText(name.replace(extension, '.expected.json'))) }));
}
