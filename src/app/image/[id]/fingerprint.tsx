export { FingerprintScreen as default } from '../../../screens/fingerprint/FingerprintScreen';
