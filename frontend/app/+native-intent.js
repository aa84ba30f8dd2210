export { redirectSystemPath } from '../src/screens/scanner/redirectSystemPath';
