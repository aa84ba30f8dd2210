import { randomUUID } from 'node:crypto';
import { createFakeImagePicker } from '../../dev/fakes/imagePicker';

const SOURCE_SIZE = { width: 1500, height: 1000 };

/** An image is a data URI of text that says how it was made. */
const createImage = (description, size) => ({
  uri: `data:image/jpeg;base64,${Buffer.from(description).toString('base64')}`,
  ...size,
});

export function createFakePostcardAdapters({ controls }) {
  const sharedUris = [];
  return {
    sharedUris,
    imagePicker: createFakeImagePicker({
      controls,
      chooseImage: async (source) => `file:///picked-from-${source}.jpg`,
    }),
    imageEditor: {
      normalize: async (uri) => createImage(`normalized ${uri}`, SOURCE_SIZE),
      crop: async (uri, rectangle, size) => createImage(`cropped ${JSON.stringify(rectangle)}`, size),
      removeTemporaryFile: () => {},
    },
    viewCapture: {
      getLayoutWidth: (pixelWidth) => pixelWidth / 3,
      capture: async (view, size) => createImage('captured', size).uri,
    },
    shareImage: async (uri) => sharedUris.push(uri),
    createUuid: randomUUID,
  };
}
