// Runs a command with TEST_DATABASE_URL, starting a throwaway PostgreSQL server if it names none.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgresServer';

const [command = '', ...args] = process.argv.slice(2);
const postgres = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
try {
  const env = { ...process.env, ...(postgres && { TEST_DATABASE_URL: postgres.url }) };
  const child = spawn(command, args, { stdio: 'inherit', env });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
} finally {
  await postgres?.remove();
}
