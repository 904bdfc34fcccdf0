import { EventEmitter } from 'node:events';
import { File } from 'expo-file-system';
import { device } from './device';

type Headers = Record<string, string>;
type Part = { headers: Headers } & ({ string: string } | { uri: string });
type Body = string | null | { getParts: () => Part[] };

const BOUNDARY = 'phone-boundary';
const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

function encodePart(part: Part): Uint8Array[] {
  const lines = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = 'uri' in part ? new File(part.uri).bytesSync() : part.string;
  return [`--${BOUNDARY}\r\n${lines.join('')}\r\n`, content, '\r\n'].map((piece) =>
    Buffer.from(piece),
  );
}

function encode(body: Body, headers: Headers): RequestInit {
  if (body === null || typeof body === 'string') return { body, headers };
  // Like Android, it builds on the type that it is given, and fails if that is not multipart.
  const type = `${headers['content-type'] ?? 'multipart/form-data'}; boundary=${BOUNDARY}`;
  return {
    body: Buffer.concat([...body.getParts().flatMap(encodePart), Buffer.from(`--${BOUNDARY}--`)]),
    headers: { ...headers, 'content-type': type },
  };
}

async function exchange(id: number, url: string, init: RequestInit, as: string): Promise<void> {
  if (!device.isConnected) throw new Error('No connection');
  device.sent.push({ url, headers: init.headers as Headers });
  const reply = await fetch(url, init);
  const bytes = Buffer.from(await reply.arrayBuffer());
  if (device.losesNextReply && 'idempotency-key' in (init.headers as Headers)) {
    device.losesNextReply = false;
    throw new Error('Connection reset');
  }
  events.emit('didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers)]);
  events.emit('didReceiveNetworkData', [id, bytes.toString(as === 'base64' ? as : 'utf8')]);
}

type Request = [
  method: string,
  trackingName: unknown,
  url: string,
  headers: Headers,
  body: Body,
  responseType: string,
  incremental: boolean,
  timeout: number,
  onCreated: (id: number) => void,
];

/** The native side of React Native's XMLHttpRequest, over Node's sockets. */
export const phoneNetwork = {
  addListener(name: string, listener: (values: unknown[]) => void): { remove: () => void } {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  sendRequest(...[method, , url, headers, body, responseType, , , onCreated]: Request): void {
    const id = ++lastId;
    onCreated(id);
    if (device.isSilent) return;
    device.callsUnderWay += 1;
    void exchange(id, url, { method, ...encode(body, headers) }, responseType)
      .catch((error: Error) => error.message)
      .then((fault) => {
        device.callsUnderWay -= 1;
        events.emit('didCompleteNetworkResponse', [id, fault]);
      });
  },
  abortRequest: (): void => undefined,
};
