import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const MOBILE = path.join(ROOT, 'apps', 'mobile');
export const TJT = path.join(ROOT, 'apps', 'api', 'cli', 'main.ts');
export const PREVIEW = process.env.TJT_PREVIEW_DIR ?? path.join(MOBILE, 'dist', 'web');
