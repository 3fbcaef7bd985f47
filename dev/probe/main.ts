/** Runs the app's own logic without its screens, and prints one JSON value. See docs/testing.md. */
import { parseArgs } from 'node:util';
import { Problem, reasonOf } from '../../src/core/problem';

export interface Options {
  'split-wim'?: boolean;
  'skip-read-back'?: boolean;
  sha256?: string;
}

interface Command {
  usage: string;
  /** Each is loaded only when it is run. */
  run(args: [string, string, string, string?], options: Options): Promise<object>;
}

const COMMANDS: Partial<Record<string, Command>> = {
  inspect: { usage: 'IMAGE', run: async ([image]) => (await import('./image')).inspect(image) },
  list: { usage: 'IMAGE', run: async ([image]) => (await import('./image')).list(image) },
  hash: { usage: 'IMAGE', run: async ([image]) => (await import('./hash')).hash(image) },
  compare: {
    usage: 'FILE_NAME SHA256',
    run: async ([name, sha256]) => (await import('./fingerprint')).compare(name, sha256),
  },
  signature: {
    usage: 'SOURCE_ID KEY LIST [SIGNATURE]',
    run: async (args) => (await import('./fingerprint')).signature(...args),
  },
  extract: {
    usage: 'IMAGE FOLDER [--split-wim] [--sha256 HEX] [--skip-read-back]',
    run: async ([image, folder], options) => (await import('./extract')).extract(image, folder, options),
  },
  download: { usage: 'URL FOLDER', run: async ([url, folder]) => (await import('./download')).download(url, folder) },
};

function readCommandLine() {
  try {
    const options = {
      'split-wim': { type: 'boolean' },
      'skip-read-back': { type: 'boolean' },
      sha256: { type: 'string' },
    } as const;
    const {
      positionals: [name = '', ...args],
      values,
    } = parseArgs({ options, allowPositionals: true });
    const command = COMMANDS[name];
    const required = command?.usage.replace(/ \[.*/, '').split(' ') ?? [];
    if (command && args.length >= required.length) return () => command.run(args as [string, string, string], values);
  } catch {
    // An unknown option gets the same answer as an unknown command.
  }
  for (const [name, command] of Object.entries(COMMANDS))
    console.error(`npm run -s probe -- ${name} ${command?.usage}`);
  return process.exit(2);
}

void readCommandLine()()
  .catch((error: unknown) => {
    if (!(error instanceof Problem)) console.error(String(error));
    const { code, ...details } = reasonOf(error);
    return { error: code, ...details };
  })
  .then((answer) => {
    console.log(JSON.stringify(answer));
    process.exitCode = ('state' in answer ? answer.state !== 'completed' : 'error' in answer) ? 1 : 0;
  });
