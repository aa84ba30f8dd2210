export { LinkScreen as default } from '../src/screens/scanner/LinkScreen';
