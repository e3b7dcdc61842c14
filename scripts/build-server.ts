// Bundles the server and its admin command. Usage: tsx scripts/build-server.ts [output directory]
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const projectDirectory = path.resolve(__dirname, '..');
const outputDirectory = path.resolve(projectDirectory, process.argv[2] ?? 'dist/server');
const migrationsDirectory = path.join(outputDirectory, 'migrations');

buildSync({
  absWorkingDir: projectDirectory,
  entryPoints: ['server/main.ts', 'server/admin.ts', 'server/files/file-worker.ts'],
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  logLevel: 'warning',
});

rmSync(migrationsDirectory, { recursive: true, force: true });
cpSync(path.join(projectDirectory, 'server/database/migrations'), migrationsDirectory, { recursive: true });
