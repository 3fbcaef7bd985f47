/** No Hermes can run here. This runs the phone's build of OpenPGP.js with only the globals that a phone has. */
import { webcrypto } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { createContext, runInContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { expect, test } from 'vitest';
import { checkSignature } from '../../src/core/fingerprint/signature';
import { createSigner } from '../server/sampleVendor';

const { code } = transformFileSync('node_modules/openpgp/dist/openpgp.min.mjs', {
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
  compact: true,
});

function loadAsOnAPhone() {
  const subtleCalls = new Set();
  const subtle = new Proxy(webcrypto.subtle, { get: (real, name) => (subtleCalls.add(name), real[name].bind(real)) });
  const crypto = { subtle, getRandomValues: (bytes) => webcrypto.getRandomValues(bytes) };
  // Hermes has the text and base64 functions, and Expo's bundler adds the streams.
  const globals = {
    crypto,
    TextDecoder,
    TextEncoder,
    atob,
    btoa,
    ReadableStream,
    WritableStream,
    TransformStream,
    setTimeout,
    navigator: {},
  };
  const phone = createContext({ ...globals, Uint8Array, Date, exports: {}, require: createRequire(import.meta.url) });
  runInContext(
    'globalThis.window = globalThis; delete globalThis.WebAssembly; delete Object.getPrototypeOf([]).toSorted;',
    phone,
  );
  runInContext(`(() => { ${code} \n})()`, phone);
  return { pgp: phone.exports, subtleCalls };
}

test.each(['rsa', 'ecc'])('checks an %s signature with only what the WebCrypto provider implements', async (type) => {
  const signer = await createSigner({ type, rsaBits: 2048 });
  const { pgp, subtleCalls } = loadAsOnAPhone();
  const check = async (list, signature) =>
    (
      await checkSignature(async () => pgp, {
        list: Buffer.from(list),
        signature: signature && Buffer.from(signature),
        key: Buffer.from(signer.armoredKey),
        pinnedFingerprint: signer.fingerprint,
      })
    ).result;
  const detached = await signer.detach('list');
  expect([
    await check('list', detached),
    await check(await signer.clearSign('list')),
    await check('lost', detached),
  ]).toEqual(['signed', 'signed', 'bad']);

  expect([...subtleCalls].sort()).toEqual(['digest', 'importKey', 'verify']);
  const provider = readFileSync('node_modules/react-native-quick-crypto/src/subtle.ts', 'utf8');
  for (const name of subtleCalls) expect(provider).toContain(`async ${name}(`);
});
