import { reaction } from 'mobx';
import { bundledCatalog } from '../../src/core/catalog/bundledCatalog';
import type { Ports } from '../../src/core/ports';
import type { Place } from '../../src/core/ports/imageIo';
import { assign, makeStore } from '../../src/stores/observable';
import type { Conditions } from '../protocol';
import { connect, type Desk } from './bridgeClient';

const SAMPLE_LIBRARY_KEY = 'dev.sample-library';

export interface PickRequest {
  kind: 'file' | 'folder';
  resolve: (picked?: { place: Place; name: string }) => void;
}

/** The state of the pretended phone, which the dev bar and the picker show and change. */
export class StandInPhone {
  picking?: PickRequest = undefined;
  isInBackground = false;
  conditions: Conditions;
  readonly usesSampleLibrary = localStorage.getItem(SAMPLE_LIBRARY_KEY) === 'true';

  constructor(
    readonly desk: () => Desk,
    readonly setup: Awaited<ReturnType<Desk['setup']>>,
  ) {
    this.conditions = setup.conditions;
    makeStore(this);
  }

  async toggle(name: keyof Conditions): Promise<void> {
    const conditions = { ...this.conditions, [name]: !this.conditions[name] };
    await this.desk().setConditions(conditions);
    assign<StandInPhone>(this, { conditions });
  }

  toggleBackground(): void {
    this.isInBackground = !this.isInBackground;
  }

  toggleSampleLibrary(): void {
    localStorage.setItem(SAMPLE_LIBRARY_KEY, String(!this.usesSampleLibrary));
    location.reload();
  }

  pick(kind: PickRequest['kind']) {
    const picked = new Promise<Parameters<PickRequest['resolve']>[0]>((resolve) => (this.picking = { kind, resolve }));
    return picked.finally(() => assign<StandInPhone>(this, { picking: undefined }));
  }
}

export async function createStandIns(): Promise<{ phone: StandInPhone; ports: Ports }> {
  const remote = await connect();
  const [desk, storage] = [remote('desk'), remote('storage')];
  const phone = new StandInPhone(() => desk, await desk.setup());

  async function saveCopy(file: Place, fileName: string): Promise<boolean> {
    const folder = await phone.pick('folder');
    if (folder) await desk.saveCopy(file, folder.place, fileName);
    return folder !== undefined;
  }

  const ports: Ports = {
    io: remote('io'),
    fetcher: remote('fetcher'),
    catalog: phone.usesSampleLibrary ? { entries: await desk.sampleLibrary() } : bundledCatalog,
    loadOpenPgp: () => import('openpgp'),
    keyValues: {
      get: (key) => localStorage.getItem(key) ?? undefined,
      set: (key, value) => localStorage.setItem(key, value),
    },
    storage: {
      placeOf: (id, fileName) => ({ uri: `${phone.setup.storageUri}/${id}/${encodeURIComponent(fileName)}` }),
      list: storage.list,
      remove: storage.remove,
      freeBytes: storage.freeBytes,
    },
    device: {
      pickImage: () => phone.pick('file').then((file) => file && { place: file.place, fileName: file.name }),
      pickFolder: () => phone.pick('folder').then((folder) => folder?.place),
      saveCopy,
      share: async (file) => void (await saveCopy(file, decodeURIComponent(file.uri))),
      openPage: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
      readClipboard: () => navigator.clipboard.readText(),
      writeClipboard: (text) => navigator.clipboard.writeText(text),
      setKeepAwake: () => Promise.resolve(),
      askToNotify: () => Promise.resolve(),
      watchOnScreen: (listener) => void reaction(() => !phone.isInBackground, listener, { fireImmediately: true }),
      watchOnline: (listener) =>
        void reaction(() => !phone.conditions.isAirplaneMode, listener, { fireImmediately: true }),
    },
  };
  return { phone, ports };
}
