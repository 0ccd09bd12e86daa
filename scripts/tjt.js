#!/usr/bin/env node
// The command of the installed package.
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { handOver, nodeBinaryIn } from './hand-over.js';

const main = fileURLToPath(new URL('../dist/main.js', import.meta.url));
const node = nodeBinaryIn(path.dirname(createRequire(import.meta.url).resolve('node/package.json')));

if (!existsSync(main) || !existsSync(node)) {
  const lack = existsSync(main) ? 'its Node 24 was not fetched' : 'it was not built';
  console.error(`error: tjt was installed without its install scripts, so ${lack}.`);
  console.error('Install it again, allowing the scripts of "train-journey-tracker" and "node" (no --ignore-scripts).');
  process.exit(1);
}

handOver(node, [main, ...process.argv.slice(2)]);
