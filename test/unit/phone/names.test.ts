/** The glue cannot be compiled here, so this holds its names to the ones that TypeScript calls. */
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import config from '../../../modules/image-io/expo-module.config.json';
import { imageFetcherOver, imageIoOver } from '../../../modules/image-io/wire';
import { KOTLIN_MODULE, sourcesIn, SWIFT_MODULE } from '../../native/hosts/toolchains';

const read = (path) => readFileSync(path, 'utf8');

/** Each native function that an adapter calls, with the number of arguments that it passes. */
function callsOf(adapt) {
  const calls = {};
  const port = adapt(
    new Proxy(
      {},
      {
        get:
          (_, name) =>
          (...args) =>
            (calls[name] = args.length),
      },
    ),
  );
  for (const [name, call] of Object.entries(port)) if (name !== 'addListener') call({});
  return calls;
}

describe.each([
  ['ImageIo', callsOf(imageIoOver), 'imageIo'],
  ['ImageFetcher', { ...callsOf(imageFetcherOver), storageUri: 0 }, 'imageFetcher'],
])('%s', (name, calls, port) => {
  test.each([`${KOTLIN_MODULE}/${name}Module.kt`, `${SWIFT_MODULE}/${name}Module.swift`])(
    '%s has the same names',
    (path) => {
      const source = read(path);
      const functions = [...source.matchAll(/Function(?:<\w+>)?\("(\w+)"\) \{(.*)/g)];
      expect(
        Object.fromEntries(
          functions.map(([, called, head]) => [called, head.match(/: (String|ByteArray|Data)\b/g)?.length ?? 0]),
        ),
      ).toEqual(calls);

      const [, event] = /addListener\(event: '(\w+)'/.exec(read(`src/core/ports/${port}.ts`));
      for (const text of [`Name("${name}")`, `Events("${event}")`, `sendEvent("${event}"`])
        expect(source).toContain(text);
    },
  );

  test('is registered and required under its name', () => {
    expect(read('modules/image-io/index.ts')).toContain(`('${name}')`);
    expect([config.apple.modules, config.android.modules]).toEqual([
      expect.arrayContaining([`${name}Module`]),
      expect.arrayContaining([`imagechecker.imageio.${name}Module`]),
    ]);
  });
});

test('the cores import nothing of a phone SDK or of Expo', () => {
  const imports = [`${KOTLIN_MODULE}/core`, `${SWIFT_MODULE}/Core`]
    .flatMap(sourcesIn)
    .flatMap((path) => read(path).match(/(?<=^\s*import )\w+/gm) ?? []);
  expect(new Set(imports)).toEqual(new Set(['java', 'javax', 'kotlin', 'Foundation', 'FoundationNetworking']));
});
