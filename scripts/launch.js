import { runInWorkspace } from './workspace.js';

const [script, ...args] = process.argv.slice(2);
// npm moves to the package's root, but paths in the arguments are relative to where the user typed them.
runInWorkspace(script, args, { cwd: process.env.INIT_CWD });
