import { constants, getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';
import workerpool from 'workerpool';

/** Values and results cross by structured clone, so bytes, maps and dates are fine. */
export type Tasks = Record<string, (...values: never[]) => unknown>;

/** A thread of its own still runs while a task blocks the main one, even inside native code. */
const WATCHDOG = `
  const { parentPid, maxBytes } = require('node:worker_threads').workerData;
  const die = () => process.kill(process.pid, 'SIGKILL');
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes) die();
    try { process.kill(parentPid, 0); } catch { die(); }
  }, 100);
`;

/** The last statement of a `*.task.ts` file. The server imports only that file's type. */
export function serveTasks(tasks: Tasks): void {
  const workerData = { parentPid: process.ppid, maxBytes: Number(process.argv[2]) * 2 ** 20 };
  new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  workerpool.worker(tasks);
}
