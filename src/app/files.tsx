export { FilesScreen as default } from '../screens/extraction/FilesScreen';
