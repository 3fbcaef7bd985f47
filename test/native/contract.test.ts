import { beforeAll, describe } from 'vitest';
import { startNode } from '../contract/implementation';
import { mountsContract } from '../contract/mounts';
import { readingContract } from '../contract/reading';
import { contractSubject } from '../contract/subject';
import { resumingContract, transferContract } from '../contract/transfer';
import { writingContract } from '../contract/writing';
import { startHost } from './hosts/host';
import { buildHosts } from './hosts/toolchains';

const EVERYWHERE = [readingContract, writingContract, transferContract, mountsContract];

beforeAll(buildHosts);

describe.each([
  ['the Node stand-in', startNode, [...EVERYWHERE, resumingContract]],
  ['the Kotlin core', (options) => startHost('Kotlin', options), [...EVERYWHERE, resumingContract]],
  ['the Swift core, which cannot resume on Linux', (options) => startHost('Swift', options), EVERYWHERE],
])('%s', (_, start, contracts) => {
  const subject = contractSubject(start);
  for (const contract of contracts) contract(subject);
});
