export { PostcardEditorScreen as default } from '../../src/screens/postcard-editor/PostcardEditorScreen';
