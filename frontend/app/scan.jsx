export { ScannerScreen as default } from '../src/screens/scanner/ScannerScreen';
