export { PostcardScreen as default } from '../../src/screens/postcard/PostcardScreen';
