import * as Clipboard from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Device } from '../core/ports';
import { pickers } from './pickers';

const AWAKE_TAG = 'image-work';
const FIRST_ANDROID_THAT_ASKS = 33;

export const device: Device = {
  ...pickers,
  // No type is given: iOS would add that type's extension to the name.
  share: ({ uri }) => shareAsync(uri),
  openPage: async (url) => void (await Linking.openURL(url)),
  readClipboard: () => Clipboard.getStringAsync(),
  writeClipboard: async (text) => void (await Clipboard.setStringAsync(text)),
  setKeepAwake: (isOn) => (isOn ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG)),

  async askToNotify() {
    if (Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS) {
      await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
    }
  },

  watchOnScreen(listener) {
    // "inactive" is iOS with a system sheet over the app, which goes on running.
    listener(AppState.currentState !== 'background');
    AppState.addEventListener('change', (state) => listener(state !== 'background'));
  },

  watchOnline(listener) {
    addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
  },
};
