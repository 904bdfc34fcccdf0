// Makes dist/: the command, one file per background task, and the web app if it has been built.
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';

const WEB_BUILD = 'app/dist/web';

const filesUnder = (folder) =>
  fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name));

function copyWebApp() {
  fs.cpSync(WEB_BUILD, 'dist/web', { recursive: true });
  for (const file of filesUnder('dist/web').filter((name) => /\.(js|ttf)$/.test(name))) {
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), { level: 9 }));
  }
}

export default async function buildServer() {
  const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  const tasks = filesUnder('server/src')
    .filter((file) => file.endsWith('.task.ts'))
    .map((file) => ({ in: file, out: path.basename(file, '.ts') }));

  fs.rmSync('dist', { recursive: true, force: true });
  if (fs.existsSync(WEB_BUILD)) copyWebApp();
  await build({
    entryPoints: [{ in: 'server/src/cli/main.ts', out: 'worker-housing' }, ...tasks],
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    define: {
      'process.env.EXPO_PUBLIC_SENTRY_DSN': JSON.stringify(
        process.env.EXPO_PUBLIC_SENTRY_DSN ?? '',
      ),
    },
    logLevel: 'warning',
  });
}

if (process.argv[1] === import.meta.filename) await buildServer();
