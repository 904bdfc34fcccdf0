import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import { dependencies } from '../../../package.json';

const CACHE = fileURLToPath(new URL('../../../node_modules/.cache', import.meta.url));
const archive = path.join(CACHE, `pglite-${dependencies['@electric-sql/pglite']}.tar`);

/** A new PGlite folder, made once per install: loading it takes a quarter of the time of making it. */
export async function blankDataFolder(): Promise<Blob> {
  if (!fs.existsSync(archive)) {
    const engine = await PGlite.create();
    const dump = await engine.dumpDataDir('none');
    await engine.close();
    // Renamed into place, since other test processes may be reading or making it too.
    const unfinished = `${archive}.${process.pid}`;
    fs.mkdirSync(CACHE, { recursive: true });
    fs.writeFileSync(unfinished, Buffer.from(await dump.arrayBuffer()));
    fs.renameSync(unfinished, archive);
  }
  return new Blob([fs.readFileSync(archive)]);
}
