/** Compiles each core with its test host. `.ci/run` installs the toolchains. */
import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const TOOLCHAINS = process.env.NATIVE_TOOLCHAINS ?? join(homedir(), '.cache/os-image-checker');
const GSON = '/usr/share/java/gson.jar';
const KOTLIN_HOST = resolve('.build/native/host.jar');
const SWIFT_HOST = resolve('.build/native/swift-host');

export const KOTLIN_MODULE = 'modules/image-io/android/src/main/java/imagechecker/imageio';
export const SWIFT_MODULE = 'modules/image-io/ios';

export function withKotlin(...command: string[]): string[] {
  const prefix = join(TOOLCHAINS, 'kotlin');
  return [
    'env',
    `PATH=${prefix}/bin:${process.env.PATH}`,
    `CONDA_PREFIX=${prefix}`,
    `JAVA_HOME=${prefix}/lib/jvm`,
    'LC_ALL=C.UTF-8',
    ...command,
  ];
}

export const withSwift = (...command: string[]) => [
  'test/native/hosts/in-swift-root',
  join(TOOLCHAINS, 'swift'),
  ...command,
];

export const sourcesIn = (folder: string) =>
  readdirSync(folder)
    .filter((name) => /\.(kt|swift)$/.test(name))
    .map((name) => join(folder, name));

export async function execute([program = '', ...args]: string[]): Promise<string> {
  const { stdout, stderr } = await promisify(execFile)(program, args).catch((error: Error & { stdout?: string }) => {
    throw new Error(`${error.message}${error.stdout}`);
  });
  return stdout + stderr;
}

async function buildIfStale(output: string, sources: string[], command: string[]): Promise<void> {
  if (existsSync(output) && sources.every((source) => statSync(source).mtimeMs < statSync(output).mtimeMs)) return;
  mkdirSync('.build/native', { recursive: true });
  await execute([...command, ...sources]);
}

export async function buildHosts(): Promise<void> {
  await Promise.all([
    buildIfStale(
      KOTLIN_HOST,
      [`${KOTLIN_MODULE}/core`, 'test/native/hosts/kotlin'].flatMap(sourcesIn),
      withKotlin('kotlinc', '-Werror', '-include-runtime', '-cp', GSON, '-d', KOTLIN_HOST),
    ),
    buildIfStale(
      SWIFT_HOST,
      [`${SWIFT_MODULE}/Core`, 'test/native/hosts/swift'].flatMap(sourcesIn),
      withSwift(
        'swiftc',
        '-O',
        '-wmo',
        '-swift-version',
        '5',
        '-warnings-as-errors',
        '-I',
        'test/native/hosts/swift/openssl',
        '-o',
        SWIFT_HOST,
      ),
    ),
  ]);
}

/** The command that starts a host which trusts only the given certificate. */
export const HOST_COMMANDS = {
  Swift: (certificateFile = '') =>
    Promise.resolve(['env', `TRUSTED_CERTIFICATE=${certificateFile}`, ...withSwift(SWIFT_HOST)]),

  async Kotlin(certificateFile?: string) {
    const store = `${certificateFile}.p12`;
    if (certificateFile && !existsSync(store)) {
      await execute(
        withKotlin(
          'keytool',
          '-importcert',
          '-noprompt',
          '-file',
          certificateFile,
          '-keystore',
          store,
          '-storepass',
          'fixture',
        ),
      );
    }
    const trust = certificateFile
      ? [`-Djavax.net.ssl.trustStore=${store}`, '-Djavax.net.ssl.trustStorePassword=fixture']
      : [];
    // A heap as small as a phone's, so that garbage is collected as early as it is there.
    return withKotlin(
      'java',
      '-Xmx64m',
      '-Xmn8m',
      '-XX:+UseSerialGC',
      ...trust,
      '-cp',
      `${KOTLIN_HOST}:${GSON}`,
      'imagechecker.host.MainKt',
    );
  },
};
