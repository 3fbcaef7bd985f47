import { execFileSync } from 'node:child_process';
import { createCipheriv, createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Runs a program and returns what it printed. Throws if it fails. */
export function run(program: string, args: string[], options: { cwd?: string; input?: string } = {}): string {
  const env = { ...process.env, LC_ALL: 'C.UTF-8', MTOOLS_SKIP_CHECK: '1' };
  return execFileSync(program, args, { ...options, env, encoding: 'utf8', stdio: 'pipe', maxBuffer: 1 << 28 });
}

/** The same incompressible bytes for the same seed. */
export function noise(seed: string, length: number): Buffer {
  const key = createHash('sha256').update(seed).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(length));
}

/** Bytes that name their file and compress well, for fixtures that are stored. */
export const filler = (path: string, length: number): Buffer => Buffer.alloc(length, `${path}\n`);

export function put(root: string, path: string, content: Uint8Array | string): string {
  const full = join(root, path);
  mkdirSync(dirname(full), { recursive: true });
  writeFileSync(full, content);
  return full;
}

export const range = (count: number) => Array.from({ length: count }, (_, index) => index);
