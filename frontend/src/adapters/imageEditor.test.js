import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { imageEditor } from './imageEditor';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

let unreleasedObjects;
let decodedSize;
let operations;
let saveAsync;

function createSharedObject(fields) {
  const object = { ...fields, release: () => unreleasedObjects.delete(object) };
  unreleasedObjects.add(object);
  return object;
}

function mockLoadedSize(size) {
  decodedSize = size;
}

beforeEach(() => {
  unreleasedObjects = new Set();
  operations = [];
  Image.loadAsync.mockReset().mockImplementation(async () => createSharedObject(decodedSize));
  saveAsync = jest.fn(async ({ format }) => ({ uri: `file:///cache/result.${format}` }));
  ImageManipulator.manipulate.mockImplementation(() => {
    const addOperation = (operation) => {
      operations.push(operation);
      return context;
    };
    const context = createSharedObject({
      crop: (rectangle) => addOperation({ crop: rectangle }),
      resize: (size) => addOperation({ resize: size }),
      renderAsync: async () => createSharedObject({ ...decodedSize, saveAsync }),
    });
    return context;
  });
});

test('downsamples a remote image while decoding it', async () => {
  const uri = 'https://content.example/parthenon.webp';
  mockLoadedSize({ width: 3000, height: 2000 });

  await imageEditor.normalize(uri, 3000);

  expect(Image.loadAsync).toHaveBeenCalledWith({ uri }, { maxWidth: 3000, maxHeight: 3000 });
});

test("keeps a local photo out of expo-image's disk cache", async () => {
  mockLoadedSize({ width: 3000, height: 2000 });

  await imageEditor.normalize('file:///photo.heic', 3000);

  expect(Image.loadAsync).not.toHaveBeenCalled();
});

test('encodes a HEIC photo as JPEG', async () => {
  mockLoadedSize({ width: 800, height: 600 });

  expect(await imageEditor.normalize('file:///photo.heic', 3000)).toEqual({ uri: 'file:///cache/result.jpeg' });
});

test.each([
  [{ width: 8000, height: 6000 }, [{ resize: { width: 3000 } }]],
  [{ width: 3024, height: 4032 }, [{ resize: { height: 3000 } }]],
  [{ width: 800, height: 600 }, []],
])('limits a decoded image of %j with %j', async (size, expectedOperations) => {
  mockLoadedSize(size);

  await imageEditor.normalize('file:///photo.jpg', 3000);

  expect(operations).toEqual(expectedOperations);
});

test('crops before it resizes', async () => {
  const rectangle = { originX: 10, originY: 20, width: 900, height: 600 };

  await imageEditor.crop('file:///photo.jpg', rectangle, { width: 1800, height: 1200 });

  expect(operations).toEqual([{ crop: rectangle }, { resize: { width: 1800, height: 1200 } }]);
});

test('releases every native image when saving fails', async () => {
  mockLoadedSize({ width: 800, height: 600 });
  saveAsync.mockRejectedValue(new Error('No space left on device'));

  await expect(imageEditor.normalize('file:///photo.jpg', 3000)).rejects.toThrow('No space left');

  expect(unreleasedObjects.size).toBe(0);
});
