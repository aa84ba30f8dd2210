export { PostcardsScreen as default } from '../../src/screens/postcards/PostcardsScreen';
