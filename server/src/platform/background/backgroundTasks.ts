import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import workerpool from 'workerpool';
import type { Tasks } from './serveTasks';

interface Settings {
  /** The task file without its extension: `new URL('./roster.task', import.meta.url)`. */
  entry: URL;
  /** Of the whole child process, native memory included. */
  maxMegabytes: number;
  maxSeconds: number;
}

interface BackgroundTasks<Served extends Tasks> {
  run<Name extends keyof Served & string>(
    name: Name,
    ...values: Parameters<Served[Name]>
  ): Promise<Awaited<ReturnType<Served[Name]>>>;
  /** Starts a child ahead of the first task, which then does not wait for one. */
  warmUp(): Promise<void>;
}

/** The task passed its memory or time cap, or too many others were waiting. */
export class TaskStopped extends Error {
  constructor(readonly reason: 'overLimit' | 'queueFull') {
    super(`A background task was stopped: ${reason}`);
  }
}

const PROCESSES_PER_FILE = 2;
export const MAX_WAITING_TASKS = 20;
const KILL_AFTER_MS = 50;

const runsFromSource = import.meta.url.endsWith('.ts');
const pools = new Map<Settings, workerpool.Pool>();

function sourceLoader(): string[] {
  return ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];
}

function poolFor(settings: Settings): workerpool.Pool {
  const { entry, maxMegabytes } = settings;
  const pool =
    pools.get(settings) ??
    workerpool.pool(`${fileURLToPath(entry)}.${runsFromSource ? 'ts' : 'js'}`, {
      workerType: 'process',
      maxWorkers: PROCESSES_PER_FILE,
      workerTerminateTimeout: KILL_AFTER_MS,
      forkArgs: [String(maxMegabytes)],
      forkOpts: {
        serialization: 'advanced',
        execArgv: [
          `--max-old-space-size=${maxMegabytes}`,
          ...(runsFromSource ? sourceLoader() : []),
        ],
      },
    });
  pools.set(settings, pool);
  return pool;
}

function passedLimit(error: unknown): boolean {
  const wasKilled =
    error instanceof workerpool.TerminateError && /`SIG(KILL|ABRT)`/.test(error.message);
  return wasKilled || error instanceof workerpool.Promise.TimeoutError;
}

async function execute(settings: Settings, name: string, values: unknown[]): Promise<never> {
  const pool = poolFor(settings);
  if (pool.stats().pendingTasks >= MAX_WAITING_TASKS) throw new TaskStopped('queueFull');
  try {
    return (await pool.exec(name, values).timeout(settings.maxSeconds * 1000)) as never;
  } catch (error) {
    throw passedLimit(error) ? new TaskStopped('overLimit') : error;
  }
}

/** Runs the functions that a `*.task.ts` file gives to `serveTasks`, in child processes. */
export function backgroundTasks<Served extends Tasks>(settings: Settings): BackgroundTasks<Served> {
  return {
    run: (name, ...values) => execute(settings, name, values),
    warmUp: () => execute(settings, 'methods', []),
  };
}

/** Ends every child, which would keep this process alive. A later task starts a new one. */
export async function stopBackgroundTasks(): Promise<void> {
  const stopping = [...pools.values()].map((pool) => pool.terminate(true));
  pools.clear();
  await Promise.all(stopping);
}
