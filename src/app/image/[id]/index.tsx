export { ImageScreen as default } from '../../../screens/image/ImageScreen';
