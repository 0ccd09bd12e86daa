// npm runs this when it packs the repository or installs it from git. pnpm runs it after each install of the workspace.
import { runInWorkspace } from './workspace.js';

if (!/pnpm/.test(process.env.npm_execpath ?? '')) {
  // The output of `npm pack` is the tarball's name alone.
  runInWorkspace('scripts/build-package.ts', [], { stdio: ['ignore', 2, 2] });
}
