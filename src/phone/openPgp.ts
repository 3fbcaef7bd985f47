import type { LoadOpenPgp } from '../core/fingerprint/signature';

/** OpenPGP.js throws on import where there is no WebCrypto, and React Native has none. */
export const loadOpenPgp: LoadOpenPgp = async () => {
  (await import('react-native-quick-crypto')).install();
  return import('openpgp');
};
