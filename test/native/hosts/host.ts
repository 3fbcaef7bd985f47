import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import {
  imageFetcherOver,
  imageIoOver,
  type NativeImageFetcher,
  type NativeImageIo,
} from '../../../modules/image-io/wire';
import type { Implementation, ImplementationOptions } from '../../contract/implementation';
import { HOST_COMMANDS } from './toolchains';

export type Language = keyof typeof HOST_COMMANDS;

interface Message {
  id?: number;
  result?: unknown;
  error?: string;
  event?: string;
  payload?: unknown;
}

const reviveBytes = (_: string, value: { base64?: string } | null) =>
  value?.base64 === undefined ? value : new Uint8Array(Buffer.from(value.base64, 'base64'));

/** A compiled core in its own process, behind the same adapter that the phone uses. */
export async function startHost(language: Language, options: ImplementationOptions) {
  const [program = '', ...args] = await HOST_COMMANDS[language](options.certificateFile);
  const settings = [options.storageFolder, options.statusFile, String(options.maxReadBytes ?? 2 ** 31 - 1)];
  const child = spawn(program, [...args, ...settings], { stdio: ['pipe', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const messages = new EventEmitter();
  createInterface({ input: child.stdout }).on('line', (line) => {
    const message = JSON.parse(line, reviveBytes) as Message;
    messages.emit(message.event ?? String(message.id), message.event ? message.payload : message);
  });

  let lastId = 0;
  async function call(method: string, request = '', literals: Uint8Array = new Uint8Array()) {
    const id = ++lastId;
    child.stdin.write(
      `${JSON.stringify({ id, method, request, literals: Buffer.from(literals).toString('base64') })}\n`,
    );
    const died = exited.then(() => [{ error: `The ${language} host died` }]);
    const [{ result, error }] = (await Promise.race([once(messages, String(id)), died])) as [Message];
    if (error) throw new Error(error);
    return result ?? undefined;
  }

  const addListener = (event: string, listener: () => void) => {
    messages.on(event, listener);
    return { remove: () => messages.off(event, listener) };
  };
  const native = new Proxy({} as NativeImageIo & NativeImageFetcher, {
    get: (_, method: string) => (method === 'addListener' ? addListener : call.bind(null, method)),
  });
  await call('status');

  const implementation: Implementation = {
    io: imageIoOver(native),
    fetcher: imageFetcherOver(native),
    pid: child.pid ?? 0,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
  return { ...implementation, call };
}
