export { KeypadScreen as default } from '../../../src/screens/keypad/KeypadScreen';
