import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { afterCommit, type Work } from './context';

export function writeDurably(file: string, bytes: Uint8Array | string): Promise<void> {
  return fs.writeFile(file, bytes, { flush: true, mode: 0o600 });
}

export async function copyStoredFile(key: string, from: string, to: string): Promise<void> {
  await writeDurably(path.join(to, key), await fs.readFile(path.join(from, key)));
}

/**
 * Writes a file to disk and gives its key. It is removed again if the transaction rolls back.
 * Keep the key in a column named `…file_key` or `…thumbnail_key`, where backups look for it.
 */
export async function storeFile(work: Work, bytes: Uint8Array): Promise<string> {
  const key = randomUUID();
  const file = path.join(work.filesFolder, key);
  work.effects?.onRollback.push(() => fs.rm(file, { force: true }));
  await writeDurably(file, bytes);
  return key;
}

export function readStoredFile(work: Work, key: string): Promise<Buffer> {
  return fs.readFile(path.join(work.filesFolder, key));
}

/** Removes files once the transaction that dropped their rows has committed. */
export function discardFiles(work: Work, keys: readonly string[]): Promise<void> {
  return afterCommit(work, async () => {
    await Promise.all(keys.map((key) => fs.rm(path.join(work.filesFolder, key), { force: true })));
  });
}
