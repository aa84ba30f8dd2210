import { imageEditor } from '@meandros/frontend/src/adapters/imageEditor';
import { imagePicker } from '@meandros/frontend/src/adapters/imagePicker';
import { createViewCapture } from '@meandros/frontend/src/adapters/viewCapture';
import { randomUUID } from 'expo-crypto';
import { createFakeImagePicker } from './imagePicker';

/** The browser's download stands in for the share sheet. */
async function downloadImage(uri) {
  Object.assign(document.createElement('a'), { href: uri, download: 'postcard.jpg' }).click();
}

export function createBrowserPostcardAdapters({ controls }) {
  // The file dialog stands in for both the gallery and the camera.
  const chooseImage = async () => (await imagePicker.pickImage('gallery')).uri;
  return {
    imagePicker: createFakeImagePicker({ controls, chooseImage }),
    imageEditor: { ...imageEditor, removeTemporaryFile: (uri) => URL.revokeObjectURL(uri) },
    viewCapture: createViewCapture({ imageEditor }),
    shareImage: downloadImage,
    createUuid: randomUUID,
  };
}
