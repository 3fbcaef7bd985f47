/** The phone's adapters against mocks of the libraries. It shows what they ask for, not what a phone answers. */
import * as picker from '@react-native-documents/picker';
import * as keepAwake from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { beforeEach, expect, test, vi } from 'vitest';
import { createPhonePorts } from '../../../src/phone/ports';

const { native, disk } = vi.hoisted(() => ({
  native: { storageUri: () => 'file:///app/Application%20Support/own/images/', fileFacts: vi.fn() },
  disk: new Map(),
}));

vi.mock('expo', () => ({ requireNativeModule: () => native }));
vi.mock('expo-clipboard', () => ({}));
vi.mock('expo-sharing', () => ({}));
vi.mock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));
vi.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: vi.fn(), deactivateKeepAwake: vi.fn() }));
vi.mock('react-native', () => ({
  Platform: {},
  AppState: { currentState: 'active', addEventListener: vi.fn() },
  PermissionsAndroid: { request: vi.fn() },
}));
vi.mock('react-native-mmkv', () => ({
  createMMKV: vi.fn(() => Object.assign(new Map(), { getString: Map.prototype.get })),
}));
vi.mock('@react-native-documents/picker', () => ({
  ...Object.fromEntries(
    ['pick', 'pickDirectory', 'releaseSecureAccess', 'saveDocuments'].map((name) => [name, vi.fn()]),
  ),
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
vi.mock('expo-file-system', () => {
  class File {}
  class Directory {
    constructor(_, name) {
      Object.assign(this, { name, exists: disk.has(name) });
    }
    list = () =>
      this.name
        ? disk.get(this.name).map((file) => Object.assign(new File(), file))
        : [...disk.keys()].map((id) => new Directory(this, id));
    delete = () => disk.delete(this.name);
  }
  return { File, Directory, Paths: { availableDiskSpace: 5e9 } };
});

let ports;
beforeEach(() => {
  vi.clearAllMocks();
  ports = createPhonePorts();
});

test('iOS picks any file in place with a bookmark, and ends the access that the picker opened', async () => {
  Platform.OS = 'ios';
  picker.pick.mockResolvedValue([{ uri: 'file:///a.iso', name: 'a.iso', bookmark: 'mark' }]);
  expect(await ports.device.pickImage()).toEqual({
    place: { uri: 'file:///a.iso', bookmark: 'mark' },
    fileName: 'a.iso',
  });
  expect(picker.pick).toHaveBeenCalledWith({ mode: 'open', type: ['*/*'], requestLongTermAccess: true });
  expect(picker.releaseSecureAccess).toHaveBeenCalledWith(['file:///a.iso']);
});

test('backing out of a picker is no error, and any other failure is', async () => {
  picker.pickDirectory
    .mockRejectedValueOnce({ code: 'OPERATION_CANCELED' })
    .mockRejectedValueOnce({ code: 'NULL_PRESENTER' });
  expect(await ports.device.pickFolder()).toBeUndefined();
  await expect(ports.device.pickFolder()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('saving to Files copies the image, and a failed save is a problem', async () => {
  picker.saveDocuments.mockResolvedValueOnce([{ error: null }]).mockResolvedValueOnce([{ error: 'full' }]);
  expect(await ports.device.saveCopy({ uri: 'file:///a.iso' }, 'a.iso')).toBe(true);
  expect(picker.saveDocuments).toHaveBeenCalledWith(expect.objectContaining({ copy: true }));
  await expect(ports.device.saveCopy({ uri: 'file:///a.iso' }, 'a.iso')).rejects.toMatchObject({
    code: 'write-failed',
  });
});

test('no undefined crosses to native code', () => {
  ports.io.fileFacts({ uri: 'content://a', bookmark: undefined });
  expect(native.fileFacts).toHaveBeenCalledWith('{"uri":"content://a"}');
});

test('the screen is let go under the tag that held it', async () => {
  for (const isOn of [true, false]) await ports.device.setKeepAwake(isOn);
  expect([keepAwake.activateKeepAwakeAsync.mock.calls, keepAwake.deactivateKeepAwake.mock.calls]).toEqual([
    [['image-work']],
    [['image-work']],
  ]);
});

test('only leaving the app counts as off screen, and only a known lack of network as offline', () => {
  const seen = [];
  ports.device.watchOnScreen((isOnScreen) => seen.push(isOnScreen));
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  ports.device.watchOnline((isOnline) => seen.push(isOnline));
  [{}, { isConnected: false }].forEach(addNetworkStateListener.mock.lastCall[0]);
  expect(seen).toEqual([true, true, false, true, true, false]);
});

test.each([
  ['android', 33, 1],
  ['android', 32, 0],
  ['ios', '18.0', 0],
])('%s %s is asked about notifications %i times', async (OS, Version, times) => {
  Object.assign(Platform, { OS, Version });
  await ports.device.askToNotify();
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(times);
});

test('storage keeps names as text, and lists and removes by id', async () => {
  disk.set('one', [{ name: 'a.iso', size: 5e9 }]).set('two', []);
  expect(ports.storage.placeOf('one', 'a%3a #.iso').uri).toBe(
    'file:///app/Application%20Support/own/images/one/a%253a%20%23.iso',
  );
  expect(await ports.storage.list()).toEqual([
    { id: 'one', fileName: 'a.iso', sizeBytes: 5e9 },
    { id: 'two', sizeBytes: 0 },
  ]);
  await Promise.all(['two', 'never-there'].map(ports.storage.remove));
  expect([...disk.keys()]).toEqual(['one']);
});

test('saved state lies beside the images, outside backups', () => {
  ports.keyValues.set('kept', 'text');
  expect([ports.keyValues.get('kept'), createMMKV.mock.lastCall[0].path]).toEqual([
    'text',
    '/app/Application Support/own/state',
  ]);
});
