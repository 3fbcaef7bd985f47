export { ExtractionScreen as default } from '../screens/extraction/ExtractionScreen';
