import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { afterEach, describe, expect, test } from 'vitest';
import { backgroundTasks, MAX_WAITING_TASKS, stopBackgroundTasks } from './backgroundTasks';
import type { TrialTasks } from './fixtures/trial';

const entry = new URL('./fixtures/trial', import.meta.url);
const settings = { entry, maxMegabytes: 300, maxSeconds: 30 };
const trial = backgroundTasks<TrialTasks>(settings);

function isRunning(pid: number) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** The child shares the parent's output, so `close` comes only once both have ended. */
async function startParent() {
  const script = fileURLToPath(new URL('./fixtures/parent.ts', import.meta.url));
  const parent = spawn(process.execPath, ['--import', 'tsx', script]);
  const closed = once(parent, 'close');
  await once(parent.stdout, 'data');
  return { parent, closed };
}

afterEach(stopBackgroundTasks);

describe('background tasks', { timeout: 60_000 }, () => {
  test('run in one warm child of low priority, which ends on shutdown', async () => {
    await trial.warmUp();
    const { pid, priority } = await trial.run('identify');
    expect(await trial.run('reverse', Uint8Array.of(1, 2))).toEqual(Uint8Array.of(2, 1));
    await expect(trial.run('fail')).rejects.toThrow('on purpose');
    expect((await trial.run('identify')).pid).toBe(pid);
    expect(pid).not.toBe(process.pid);
    expect(priority).toBeGreaterThan(0);
    await stopBackgroundTasks();
    expect(isRunning(pid)).toBe(false);
  });

  test('stop at the memory cap, and the next one runs', async () => {
    await expect(trial.run('hoard')).rejects.toMatchObject({ reason: 'overLimit' });
    expect((await trial.run('identify')).pid).toBeGreaterThan(0);
  });

  test('are killed at the time cap', async () => {
    const limits = { ...settings };
    const hurried = backgroundTasks<TrialTasks>(limits);
    const { pid } = await hurried.run('identify');
    limits.maxSeconds = 0.2;
    await expect(hurried.run('spin')).rejects.toMatchObject({ reason: 'overLimit' });
    await expect.poll(() => isRunning(pid), { timeout: 10_000 }).toBe(false);
  });

  test('are refused once the queue is full', async () => {
    const tasks = Array.from({ length: MAX_WAITING_TASKS + 5 }, () => trial.run('identify'));
    const refused = (await Promise.allSettled(tasks)).filter((task) => task.status === 'rejected');
    expect(refused.map((task) => task.reason.reason)).toEqual(Array(3).fill('queueFull'));
  });

  test('die with a killed parent, even while busy', async () => {
    const { parent, closed } = await startParent();
    parent.kill('SIGKILL');
    expect(await closed).toEqual([null, 'SIGKILL']);
  });
});
