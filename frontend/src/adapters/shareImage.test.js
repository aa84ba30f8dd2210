import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';
import { shareImage } from './shareImage';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

test('shares the file as a JPEG', async () => {
  await shareImage('file:///postcard.jpg');

  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///postcard.jpg',
    expect.objectContaining({ mimeType: 'image/jpeg', UTI: 'public.jpeg' }),
  );
});

test('anchors the iPad popover at the bottom centre of the window', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 820, height: 1180 });

  await shareImage('file:///postcard.jpg');

  expect(shareAsync.mock.lastCall[1].anchor).toMatchObject({ x: 410, y: 1180 });
});
