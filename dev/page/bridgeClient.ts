import { decode, encode } from '@msgpack/msgpack';
import { type Call, ENCODING, type Message, type Services } from '../protocol';

type Remote<Service> = {
  [Name in keyof Service]: Service[Name] extends (...args: infer Args) => infer Result
    ? Name extends 'addListener'
      ? Service[Name]
      : (...args: Args) => Promise<Awaited<Result>>
    : never;
};

export type Desk = Remote<Services['desk']>;

/** Connects to the Node process, and returns a way to call each of its services. */
export async function connect() {
  const { url } = (await (await fetch('/bridge.json', { cache: 'no-store' })).json()) as { url: string };
  const socket = Object.assign(new WebSocket(url), { binaryType: 'arraybuffer' });
  await new Promise((onopen, onerror) => Object.assign(socket, { onopen, onerror }));

  const listeners = new Set<(message: Message) => void>();
  socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) => {
    const message = decode(data) as Message;
    for (const listener of listeners) listener(message);
  };

  let lastId = 0;
  const call = (request: Omit<Call, 'id'>) =>
    new Promise((resolve, reject) => {
      const id = ++lastId;
      listeners.add(function onAnswer(message) {
        if (!('id' in message) || message.id !== id) return;
        listeners.delete(onAnswer);
        if (message.error) reject(new Error(message.error));
        else resolve(message.result);
      });
      socket.send(encode({ id, ...request }, ENCODING).slice());
    });

  function addListener(event: string, listener: (payload: unknown) => void) {
    const onEvent = (message: Message) => 'event' in message && message.event === event && listener(message.payload);
    listeners.add(onEvent);
    return { remove: () => listeners.delete(onEvent) };
  }

  return <Name extends keyof Services>(service: Name) =>
    new Proxy({} as Remote<Services[Name]>, {
      get: (_, method: string) =>
        method === 'addListener' ? addListener : (...args: unknown[]) => call({ service, method, args }),
    });
}
