/** `npm run fuzz [-- COUNT [FIRST_SEED]]` */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { range } from '../images/tools';
import { fuzz } from './targets';

const SLICE = 25_000;
const HANG_MS = 300_000;
const [count = 1_000_000, firstSeed = 0] = process.argv.slice(2).map(Number);

async function runAll() {
  const endings = {};
  let next = 0;
  async function work() {
    while (next < count) {
      const args = [Math.min(SLICE, count - next), firstSeed + next].map(String);
      next += SLICE;
      const child = fork(process.argv[1], args, {
        timeout: HANG_MS,
        execArgv: [...process.execArgv, '--max-old-space-size=256'],
      });
      child.on('message', (found) =>
        Object.entries(found).forEach(([ending, times]) => (endings[ending] = (endings[ending] ?? 0) + times)),
      );
      const [code] = await once(child, 'close');
      if (code !== 0) throw new Error(`A failure or a hang in: npm run fuzz -- ${args.join(' ')}`);
    }
  }
  await Promise.all(range(availableParallelism()).map(work));
  console.table(endings);
  console.log(`${count} passed, 0 failed`);
}

if (process.send) fuzz(firstSeed, count).then((endings) => process.send(endings, () => process.exit()));
else runAll();
