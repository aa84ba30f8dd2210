import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.92;

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Re-encoding drops all metadata. The result, { uri, width, height }, is a temporary file. */
async function saveAsJpeg(context) {
  const image = await renderImage(context);
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image.release();
  }
}

/** Both decoders apply the EXIF orientation. */
function decodeImage(uri, maxSide) {
  // Image.loadAsync always writes to the disk cache, where a visitor's photo would outlive its postcard.
  if (uri.startsWith('file:')) return renderImage(ImageManipulator.manipulate(uri));
  return Image.loadAsync({ uri }, { maxWidth: maxSide, maxHeight: maxSide });
}

/** An upright copy of a local or remote image, at most maxSide pixels on its longer side. */
async function normalize(uri, maxSide) {
  const image = await decodeImage(uri, maxSide);
  try {
    const context = ImageManipulator.manipulate(image);
    const longerSide = image.width > image.height ? 'width' : 'height';
    return await saveAsJpeg(image[longerSide] > maxSide ? context.resize({ [longerSide]: maxSide }) : context);
  } finally {
    image.release();
  }
}

export const imageEditor = {
  normalize,
  crop: (uri, rectangle, size) => saveAsJpeg(ImageManipulator.manipulate(uri).crop(rectangle).resize(size)),
  resize: (uri, size) => saveAsJpeg(ImageManipulator.manipulate(uri).resize(size)),
  removeTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
