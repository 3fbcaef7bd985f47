import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { decode, encode } from '@msgpack/msgpack';
import { type WebSocket, WebSocketServer } from 'ws';
import { type Call, ENCODING, type Message } from '../protocol';
import type { Computer } from './computer';

type Service = Partial<Record<string, (...args: unknown[]) => unknown>>;

function serve(socket: WebSocket, { services }: Computer): void {
  const send = (message: Message) => socket.send(encode(message, ENCODING));
  const subscriptions = [
    services.io.addListener('onProgress', (payload) => send({ event: 'onProgress', payload })),
    services.fetcher.addListener('onTransfer', (payload) => send({ event: 'onTransfer', payload })),
  ];
  const tasks = new Set<string | undefined>();

  async function answer({ id, service, method, args }: Call): Promise<void> {
    const taskId = (args[0] as { taskId?: string } | undefined)?.taskId;
    tasks.add(taskId);
    try {
      send({ id, result: await (services[service] as unknown as Service)[method]?.(...args) });
    } catch (error) {
      send({ id, error: String(error) });
    }
    tasks.delete(taskId);
  }

  socket.on('message', (data: Buffer) => void answer(decode(data) as Call));
  // A closed page is a killed app: its copying stops, and its download goes on as the system's would.
  socket.on('close', () => {
    for (const subscription of subscriptions) subscription.remove();
    for (const taskId of tasks) if (taskId) void services.io.cancel(taskId);
  });
}

/** It can read and write the developer's files, so it listens on loopback and answers only the dev page. */
export async function startBridge(computer: Computer, pageOrigins: string[]) {
  const path = `/${randomBytes(24).toString('hex')}`;
  const host = (): string => `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const verifyClient = ({ req }: { req: IncomingMessage }) =>
    req.url === path && req.headers.host === host() && pageOrigins.includes(req.headers.origin ?? '');
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, verifyClient });
  server.on('connection', (socket) => serve(socket, computer));
  await once(server, 'listening');
  return {
    url: `ws://${host()}${path}`,
    close() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
