import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Ports } from './core/ports';
import { StoresContext } from './screens/shell/stores';
import { type AppStores, launchStores } from './stores/appStores';
import { FONTS } from './ui/fonts';

const routes = require.context('./app');

/** The whole app, on the ports that an entry point hands in. */
export function createApp(ports: Ports) {
  // Once for the process: Android may mount the app again while its work goes on.
  const launching = launchStores(ports);

  return function App() {
    const [hasFonts, fontError] = useFonts(FONTS);
    const [stores, setStores] = useState<AppStores>();
    useEffect(() => void launching.then(setStores), []);
    if (!stores || !(hasFonts || fontError)) return null;
    return (
      <StoresContext value={stores}>
        <ExpoRoot context={routes} />
      </StoresContext>
    );
  };
}
