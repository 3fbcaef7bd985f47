import { mkdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { autorun } from 'mobx';
import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import { launchStores } from '../../src/stores/appStores';
import { NodeFetcher } from '../standins/nodeFetcher';
import { createNodeImageIo, pathOf, placeAt } from '../standins/nodeImageIo';
import { createNodeStorage } from '../standins/nodeStorage';
import { scratchFolder } from './scratch';

const WIRING = ['addListener', 'placeOf', 'watchOnScreen', 'watchOnline'];
const never = () => new Promise(() => undefined);

/** A phone on which the app can be launched, used, failed at any call to a port, killed, and launched again. */
export class World {
  home = scratchFolder();
  storageFolder = join(this.home, 'images');
  drive = join(this.home, 'drive');
  keyValues = new Map();
  grants = new Set();
  digests = new Set();
  isAwake = false;
  agrees = true;
  notices = [];

  constructor(server) {
    this.server = server;
    mkdirSync(this.drive);
  }

  /** `fault`: `{ at, kind }`, where `at` counts calls to ports and `kind` is "fail" or "kill". */
  async launch(fault = undefined) {
    await this.kill();
    const io = createNodeImageIo();
    const fetcher = new NodeFetcher({
      storageFolder: this.storageFolder,
      statusFile: join(this.home, 'transfer.json'),
      loopbackCertificate: this.server.certificate,
    });
    const run = (this.run = { io, fetcher, fault, calls: [], pending: new Set(), tasks: [], isDead: false });
    run.died = new Promise((resolve) => (run.die = () => resolve((run.isDead = true) && undefined)));

    const ports = {
      io: this.trackingGrants(io),
      fetcher,
      storage: createNodeStorage(this.storageFolder),
      keyValues: this.keyValues,
      device: this.device(),
    };
    const watched = Object.fromEntries(
      Object.entries(ports).map(([name, port]) => [name, this.watch(run, name, port)]),
    );
    this.app = await this.unlessKilled(
      launchStores({ ...watched, catalog: bundledCatalog, loadOpenPgp: () => import('openpgp') }),
    );
    const { messages } = this.app ?? {};
    if (!messages) return undefined;
    autorun(() => messages.question && queueMicrotask(() => messages.answer(this.agrees)));
    autorun(() => messages.notice && this.notices.push(messages.notice.reason?.code ?? messages.notice.kind));
    return this.app;
  }

  unlessKilled = (work) => Promise.race([work, this.run.died]);

  async kill() {
    if (!this.run) return;
    const { die, io, tasks, pending, fetcher } = this.run;
    die();
    await Promise.all(tasks.map(io.cancel));
    await Promise.allSettled(pending);
    await fetcher.pause();
  }

  /** Waits until the app is doing nothing. Throws if it claims to be working while nothing is. */
  async settle() {
    for (let idleTurns = 0; !this.run.isDead; await sleep(1)) {
      const isMoving = this.run.pending.size > 0 || (await this.run.fetcher.status()).transfer?.phase === 'running';
      idleTurns = isMoving ? 0 : idleTurns + 1;
      const { shelf, download, extraction } = this.app;
      const claimsWork = [
        shelf.isPicking,
        shelf.inUse,
        shelf.kept?.fingerprint.hashing,
        shelf.picked?.fingerprint.hashing,
        download.work,
        extraction.work,
        extraction.preflight?.isChecking,
        [download, extraction].some(({ job }) => job?.state === 'running'),
      ].some(Boolean);
      if (idleTurns > 2 && !claimsWork) return;
      if (idleTurns > 2000) throw new Error('The app is stuck');
    }
  }

  pick(path) {
    this.nextFile = path;
    return this.app.shelf.pick();
  }

  async download(url, vendor = undefined) {
    const offers = this.app.offerFor();
    offers.setLinkText(url);
    await offers.checkLink();
    if (offers.attempt?.offer) await this.app.download.start({ ...offers.attempt.offer, vendor });
  }

  async preflight(image, folder = this.drive) {
    const { extraction } = this.app;
    this.nextFolder = folder;
    await extraction.openPreflight(image);
    extraction.preflight?.choose({ isDrivePrepared: true });
    await extraction.preflight?.chooseFolder();
    return extraction.preflight;
  }

  async extract(image, folder = this.drive) {
    await this.preflight(image, folder);
    return this.app.extraction.start();
  }

  contentOf = (image) => readFileSync(pathOf(image.place));

  device() {
    return {
      pickImage: async () => ({ place: placeAt(this.nextFile), fileName: basename(this.nextFile) }),
      pickFolder: async () => placeAt(this.nextFolder),
      setKeepAwake: async (isOn) => void (this.isAwake = isOn),
      askToNotify: async () => undefined,
      watchOnScreen: (listener) => (this.setOnScreen = listener)(true),
      watchOnline: (listener) =>
        (this.setOnline = (isOnline) => [this.run.fetcher.setOnline(isOnline), listener(isOnline)]),
    };
  }

  trackingGrants(io) {
    return {
      ...io,
      keep: (place) => (this.grants.add(place.uri), io.keep(place)),
      release: async (place) => void this.grants.delete(place.uri),
      finishDigest: (id) => (this.digests.delete(id), io.finishDigest(id)),
    };
  }

  watch(run, name, port) {
    const isSync = name === 'keyValues';
    const call = (method, args) => {
      const isFault = !run.isDead && run.calls.push(`${name}.${method}`) - 1 === run.fault?.at;
      if (isFault && run.fault.kind === 'kill') run.die();
      if (run.isDead) return isSync ? undefined : never();
      if (isFault && isSync) throw new Error('An injected failure');
      if (isFault) return Promise.reject(new Error('An injected failure'));

      if (args[0]?.taskId) run.tasks.push(args[0].taskId);
      if (args[0]?.digestId) this.digests.add(args[0].digestId);
      const result = port[method](...args);
      if (isSync) return result;
      run.pending.add(result);
      return result.finally(() => (run.pending.delete(result) && run.isDead ? never() : undefined));
    };
    return new Proxy(
      {},
      {
        get:
          (_, method) =>
          (...args) =>
            WIRING.includes(method) ? port[method](...args) : call(method, args),
      },
    );
  }
}
