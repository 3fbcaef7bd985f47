export { SourceScreen as default } from '../../screens/library/SourceScreen';
