import { onTestFinished } from 'vitest';
import type { Message } from '../platform/senders/sender';
import { createService, type Service, type ServiceOptions } from '../runtime/createService';
import { Client } from './client';
import type { TestServer } from './testServer';

export interface OtherService extends Service {
  visitor: Client;
  /** Sends what is due, and gives every message sent so far. */
  outbox: () => Promise<Message[]>;
}

/** For one test, a real-data server with other settings on the test server's database and clock. */
export async function otherService(
  server: TestServer,
  settings: Partial<ServiceOptions>,
): Promise<OtherService> {
  const sent: Message[] = [];
  const service = await createService({
    database: server.database,
    filesFolder: server.filesFolder,
    clock: { now: () => server.work().now },
    sender: { send: async (message) => void sent.push(message) },
    sampleData: false,
    ...settings,
  });
  const url = await service.http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => service.http.close());
  const outbox = (): Promise<Message[]> => service.courier.deliver().then(() => sent);
  return { ...service, visitor: new Client(url), outbox };
}
