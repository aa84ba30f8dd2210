import { PixelRatio } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createViewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const SIZE = { width: 1800, height: 1200 };
const IOS_CAPTURE_PATH = '/tmp/ReactNative/capture.png';

const imageEditor = { resize: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })) };
const viewCapture = createViewCapture({ imageEditor });

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(IOS_CAPTURE_PATH);
});

test.each([
  [2, 900],
  [2.625, 685.714],
  [3, 600],
])('at pixel ratio %d, lays 1800 pixels out as %d points', (pixelRatio, expectedWidth) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  expect(viewCapture.getLayoutWidth(1800)).toBeCloseTo(expectedWidth);
});

test('captures without a size, which iOS would multiply by the pixel ratio', async () => {
  await viewCapture.capture('view', SIZE);

  expect(captureRef).toHaveBeenCalledWith('view', { format: 'png', useRenderInContext: true });
});

test('returns the capture resized to the exact size', async () => {
  const uri = await viewCapture.capture('view', SIZE);

  expect([uri, imageEditor.resize.mock.lastCall[1]]).toEqual(['file:///cache/resized.jpg', SIZE]);
});

test.each([
  [IOS_CAPTURE_PATH, `file://${IOS_CAPTURE_PATH}`],
  ['file:///cache/capture.png', 'file:///cache/capture.png'],
])('reads the capture %s as %s', async (capturedUri, expectedUri) => {
  captureRef.mockResolvedValue(capturedUri);

  await viewCapture.capture('view', SIZE);

  expect(imageEditor.resize.mock.lastCall[0]).toBe(expectedUri);
});

test('releases the capture by its original path when the resize fails', async () => {
  imageEditor.resize.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(viewCapture.capture('view', SIZE)).rejects.toThrow('No space left');

  expect(releaseCapture).toHaveBeenCalledWith(IOS_CAPTURE_PATH);
});
