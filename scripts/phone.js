// A sample server on throwaway data and Expo's dev server, both reachable from the local network.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const networkAddress = Object.values(os.networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
const { HOST = networkAddress, PORT = '4000' } = process.env;
if (!HOST) throw new Error('This computer is on no network. Join one, or set HOST.');

const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'worker-housing-'));
const children = [
  spawn(process.execPath, ['--import', 'tsx', 'server/src/cli/main.ts', 'demo'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST, PORT, DATA_DIR, DATABASE_URL: undefined },
  }),
  spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start', '--dev-client'], {
    cwd: 'app',
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}` },
  }),
];
const stop = () => children.forEach((child) => child.kill());
process.on('SIGINT', stop).on('SIGTERM', stop);
await Promise.all(children.map((child) => once(child, 'exit').then(stop)));
fs.rmSync(DATA_DIR, { recursive: true, force: true });
