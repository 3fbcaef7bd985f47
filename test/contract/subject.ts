import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { startFixtureServer } from '../server/fixtureServer';

/** An implementation under test, with short reads, its own storage and a fixture server that it trusts. */
export function contractSubject(start) {
  const subject = {};
  let home;

  beforeAll(async () => {
    home = mkdtempSync(join(tmpdir(), 'contract-'));
    const options = {
      storageFolder: join(home, 'images'),
      statusFile: join(home, 'transfer'),
      certificateFile: join(home, 'certificate.pem'),
      maxReadBytes: 100_003,
    };
    mkdirSync(options.storageFolder);
    subject.server = await startFixtureServer();
    writeFileSync(options.certificateFile, subject.server.certificate);
    subject.relaunch = async (changes = {}) => {
      await subject.kill?.();
      Object.assign(subject, options, changes, await start({ ...options, ...changes }));
    };
    await subject.relaunch();
  });

  afterAll(async () => {
    await subject.kill?.();
    await subject.server.close();
    rmSync(home, { recursive: true });
  });
  return subject;
}
