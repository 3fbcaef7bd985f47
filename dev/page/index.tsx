/** The dev entry: the same app in a browser, handed stand-ins for the phone. */
import '@expo/metro-runtime';
import './dev.css';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { createApp } from '../../src/createApp';
import { DevBar } from './DevBar';
import { createStandIns } from './standInPhone';

/** What the app's configuration does on a phone. */
const RIGHT_TO_LEFT = { dir: 'rtl' };
Object.assign(document.documentElement, RIGHT_TO_LEFT);

void createStandIns().then(({ phone, ports }) => {
  const App = createApp(ports);
  registerRootComponent(() => (
    <>
      <DevBar phone={phone} />
      <View {...RIGHT_TO_LEFT} style={{ flex: 1 }}>
        <App />
      </View>
    </>
  ));
});
