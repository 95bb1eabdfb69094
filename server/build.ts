import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist/server');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
  entryPoints: [path.join(__dirname, 'src/main.ts')],
  // One directory deep, like `src/main.ts`, so that both find `../migrations`.
  outfile: path.join(OUTPUT_DIRECTORY, 'bin/main.cjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Copies the Argon2 addon that npm installed for this platform.
  loader: { '.node': 'copy' },
  logLevel: 'info',
});
cpSync(path.join(__dirname, 'migrations'), path.join(OUTPUT_DIRECTORY, 'migrations'), {
  recursive: true,
});
