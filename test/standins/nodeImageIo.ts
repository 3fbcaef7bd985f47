/** `ImageIo` on this computer's files. It serves the dev entry, `probe`, the tests and the benchmarks. */
import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { appendFile, lstat, mkdir, readdir, rmdir, stat, unlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { Batch, Comparison, ImageIo, Place, TaskProgress } from '../../src/core/ports/imageIo';
import { BatchWriter } from './io/batchWriter';
import { at, errnoOf, failureOf, ioError, outcomeOf } from './io/failure';
import { folderFactsOf } from './io/folderFacts';
import { ImageReader, type ReadOptions } from './io/imageReader';
import { alignedBuffer, ReadBack } from './io/readBack';
import { Task } from './io/task';
import { createListeners } from './listeners';

export const placeAt = (path: string): Place => ({ uri: pathToFileURL(path).href });
export const pathOf = (place: Place) => fileURLToPath(place.uri);

async function fileFactsOf(path: string) {
  const facts = await stat(path);
  if (facts.isDirectory()) throw ioError({ side: 'image', operation: 'open' }, 'EISDIR');
  return { sizeBytes: facts.size, modifiedMs: facts.mtimeMs, canSeek: facts.isFile() };
}

async function entriesOf(folder: string) {
  const describe = async (name: string) => {
    const facts = await lstat(join(folder, name));
    return { name, isFolder: facts.isDirectory(), sizeBytes: facts.isDirectory() ? 0 : facts.size };
  };
  return Promise.all((await readdir(folder)).map(describe));
}

async function removeAll(root: string, paths: string[]) {
  for (const path of paths) {
    const full = join(root, path);
    try {
      await ((await lstat(full)).isDirectory() ? rmdir(full) : unlink(full));
    } catch (error) {
      if (errnoOf(error) !== 'ENOENT')
        throw ioError({ side: 'destination', operation: 'remove', path }, errnoOf(error));
    }
  }
}

async function spool(source: string, target: string, task: Task) {
  const writing = { side: 'destination', operation: 'write' } as const;
  await at(writing, () => mkdir(dirname(target), { recursive: true }).then(() => writeFile(target, '')));
  await at({ side: 'image', operation: 'read' }, async () => {
    for await (const chunk of createReadStream(source, { highWaterMark: 1 << 20 }) as AsyncIterable<Buffer>) {
      task.throwIfCancelled();
      await at(writing, () => appendFile(target, chunk));
      task.advance(chunk.length);
    }
  });
}

export function createNodeImageIo(options: ReadOptions = {}): ImageIo {
  const reader = new ImageReader(options);
  const { emit, addListener } = createListeners<TaskProgress>();
  const tasks = new Map<string, Task>();
  const digests = new Map<string, Hash>();
  const spareBuffers: Buffer[] = [];

  function taskFor(id: string): Task {
    const task = tasks.get(id) ?? new Task(id, emit);
    tasks.set(id, task);
    return task;
  }

  function digestFor(id: string | undefined): Hash | undefined {
    if (id !== undefined && !digests.has(id)) digests.set(id, createHash('sha256'));
    return digests.get(id ?? '');
  }

  const withTask = (id: string, work: (task: Task) => Promise<void>) =>
    failureOf(work(taskFor(id))).finally(() => tasks.delete(id));

  const forEachSlice = (
    batch: Batch,
    literals: Uint8Array,
    use: (file: number, bytes: Uint8Array, isLast: boolean) => Promise<void>,
  ) =>
    withTask(batch.taskId, (task) =>
      reader.forEachStep(batch, { task, literals, digest: digestFor(batch.digestId) }, async (step, bytes) => {
        for (const { file, start, length, isLast } of step.slices) {
          task.throwIfCancelled();
          await use(file, bytes.subarray(start, start + length), isLast);
          task.advance(length, file);
        }
      }),
    );

  return {
    addListener,
    keep: (place) => Promise.resolve({ value: place }),
    release: () => Promise.resolve(),
    fileFacts: (file) => outcomeOf(at({ side: 'image', operation: 'open' }, () => fileFactsOf(pathOf(file)))),
    read: ({ image, offset, length }) => outcomeOf(reader.read(image, offset, length)),
    spool: ({ taskId, image, target }) => withTask(taskId, (task) => spool(pathOf(image), pathOf(target), task)),
    folderFacts: (folder) =>
      outcomeOf(at({ side: 'destination', operation: 'open' }, () => folderFactsOf(pathOf(folder)))),
    remove: ({ folder, paths }) => failureOf(removeAll(pathOf(folder), paths)),
    list: ({ folder, paths }) =>
      outcomeOf(
        Promise.all(
          paths.map((path) =>
            at({ side: 'destination', operation: 'list', path }, () => entriesOf(join(pathOf(folder), path))),
          ),
        ),
      ),

    hash: (pass) =>
      withTask(pass.taskId, (task) =>
        reader.forEachStep(pass, { task, digest: digestFor(pass.digestId) }, (step) => task.advance(step.length)),
      ),

    finishDigest(id) {
      const digest = digests.get(id) ?? createHash('sha256');
      digests.delete(id);
      return Promise.resolve(digest.digest('hex'));
    },

    cancel(id) {
      taskFor(id).isCancelled = true;
      return Promise.resolve();
    },

    async copy(batch, literals) {
      const writer = new BatchWriter(pathOf(batch.folder), batch.files);
      const made = await failureOf(writer.makeFolders(batch.folders));
      const written = made.failure ? made : await forEachSlice(batch, literals, (...slice) => writer.append(...slice));
      const flushed = await failureOf(writer.finish(batch.folders));
      return { ...flushed, ...written, filesBegun: writer.filesBegun, filesFlushed: writer.filesFlushed };
    },

    async compare(batch, literals) {
      const result: Comparison = { differing: [], bypassedCache: true };
      const buffer = spareBuffers.pop() ?? alignedBuffer();
      let open: ReadBack | undefined;
      const close = async () => {
        await open?.close();
        open = undefined;
      };
      const isEqual = async (file: number, bytes: Uint8Array, isLast: boolean) => {
        const readBack = (open ??= new ReadBack(join(pathOf(batch.folder), batch.files[file] ?? ''), buffer));
        result.bypassedCache &&= readBack.bypassesCache;
        return (await readBack.continuesWith(bytes)) && (!isLast || readBack.isAtEnd);
      };
      const done = await forEachSlice(batch, literals, async (file, bytes, isLast) => {
        if (result.differing.at(-1) !== file && !(await isEqual(file, bytes, isLast).catch(() => false)))
          result.differing.push(file);
        if (isLast) await close();
      }).finally(close);
      spareBuffers.push(buffer);
      return { ...result, ...done };
    },
  };
}
